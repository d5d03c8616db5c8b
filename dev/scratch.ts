import {fileURLToPath} from 'node:url';

/** The ignored folder for generated data and development databases. */
export const SCRATCH_DIR = fileURLToPath(new URL('../.lopin', import.meta.url));
