import type {Runtime} from '../runtime';

export const openCache = (_runtime: Runtime) => ({close: () => {}});
