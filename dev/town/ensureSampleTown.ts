import {ensureGenerated} from './ensureGenerated';

/** The folder of today's sample town. The generator is loaded only if it must run. */
export const ensureSampleTown = () =>
  ensureGenerated('sample', async (dir, today) => {
    const {writeSampleTown} = await import('./sample/writeSampleTown');
    await writeSampleTown(dir, today);
  });
