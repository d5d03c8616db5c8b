import type {Runtime} from '../runtime';

export const openAtlas = (_runtime: Runtime) => ({close: () => {}});
