import type {Runtime} from '../runtime';

export const openAccounts = (_runtime: Runtime) => ({close: () => {}});
