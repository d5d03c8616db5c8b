import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  needsRealData,
  openDataDir,
  REAL_DATA_DAY,
} from '../../support/realData';
import {stackForSuite} from '../../support/stack';

const SAINT_OUEN = '75118000AO0018';

describe('listings on real data', needsRealData, () => {
  const stack = stackForSuite({
    dataDir: openDataDir,
    now: REAL_DATA_DAY,
    preload: [],
  });
  const resolve = async (text: string) =>
    (await stack.post('/share/resolve', {text})).body;

  // The first is asked before anything is loaded.
  for (const [text, ref] of Object.entries({
    '2575E0735390H': SAINT_OUEN,
    '8 av. de St-Ouen, 75018 Paris': SAINT_OUEN,
    '8 avenue Saint Ouen, Paris': SAINT_OUEN,
    '8 avenue de saint ouen paris': SAINT_OUEN,
    'Immeuble à Paris 18e, cadastré section AO n° 18': SAINT_OUEN,
    'Studio 30 m² Paris 18ème. DPE F, GES B, diagnostic du 3 mars 2025.':
      SAINT_OUEN,
    'Terrain à Athis-Mons, section A numéro 251': '910270000A0251',
  })) {
    it(`opens the plot of "${text}"`, async () => {
      const {outcome, candidates} = await resolve(text);
      assert.deepEqual([outcome, candidates[0]?.cadastralRef], ['match', ref]);
    });
  }
});
