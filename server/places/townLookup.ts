import type {Atlas} from '../atlas/openAtlas';
import {createGazetteer, type Gazetteer} from './gazetteer';

/** The gazetteer, with any municipality that only the atlas's boundaries know. */
export const createTownLookup = (atlas: Atlas) => {
  const gazetteer = createGazetteer();
  let learntAt: number | undefined;

  return async (): Promise<Gazetteer> => {
    // Without boundaries, the official list still answers.
    const boundaries = await atlas.ensureMunicipalities().catch(() => null);
    if (boundaries && boundaries.loadedAt !== learntAt) {
      gazetteer.learn(atlas.municipalities());
      learntAt = boundaries.loadedAt;
    }
    return gazetteer;
  };
};
