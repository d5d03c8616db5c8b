import type {Runtime} from '../runtime';

export const openSales = (_runtime: Runtime) => ({
  refresh: async () => {},
  close: () => {},
});
