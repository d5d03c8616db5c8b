import {SCRATCH_DIR} from '../scratch';

export const ensureSampleTown = async (): Promise<string> => SCRATCH_DIR;
