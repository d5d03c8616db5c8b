import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, describe, it} from 'node:test';
import {promisify} from 'node:util';
import {gunzipSync} from 'node:zlib';
import {readTour} from '../../../dev/describeData';
import {CONTEXT_FILES} from '../../../dev/sources/contextFiles';
import {
  startSources,
  type StandInSources,
} from '../../../dev/sources/startSources';
import {ensureSampleTown} from '../../../dev/town/ensureSampleTown';
import {contextChecks} from '../../../server/commands/sourceChecks/contextChecks';
import {coreChecks} from '../../../server/commands/sourceChecks/coreChecks';
import type {Landmarks} from '../../../server/commands/sourceChecks/landmarks';
import {runChecks} from '../../../server/commands/sourceChecks/runChecks';
import {innerPoint} from '../../../server/geometry/outline';
import {SOURCE_NAMES, sourceVariable} from '../../../server/sources/baseUrls';
import {createContextSources} from '../../../server/sources/contextSources';
import {createCoreSources} from '../../../server/sources/coreSources';

const landmarksIn = (dataDir: string): Landmarks => {
  const {stops} = readTour(dataDir)!;
  const stop = (id: string) => stops.find(one => one.id === id)!;
  const {address, cadastralRef, point} = stop('block');
  const communeCode = cadastralRef.slice(0, 5);
  const clayFile = readFileSync(join(dataDir, CONTEXT_FILES.clay));
  const [outcrop] = JSON.parse(String(gunzipSync(clayFile))).features;
  return {
    home: {address: address!, cadastralRef, communeCode, point},
    townWithPools: communeCode,
    townAtRisk: communeCode,
    clay: {communeCode, point: innerPoint(outcrop.geometry)},
    floodPlain: stop('riverside').point,
    nearCavities: stop('riverside').point,
    nearIndustry: point,
    runway: stop('airfield').point,
  };
};

describe('sources:check', () => {
  let dataDir: string;
  let standIns: StandInSources;
  before(async () => {
    dataDir = await ensureSampleTown();
    standIns = await startSources(dataDir);
  });
  after(() => standIns.close());

  it('covers every source, and on the sample town notices only that it is fictional', async () => {
    const landmarks = landmarksIn(dataDir);
    const outcomes = await Promise.all(
      runChecks({
        ...coreChecks(createCoreSources(standIns.urls), landmarks, new Date()),
        ...contextChecks(createContextSources(standIns.urls), landmarks),
      }),
    );
    assert.deepEqual(
      new Set(outcomes.map(({source}) => source)),
      new Set(SOURCE_NAMES),
    );
    assert.deepEqual(
      outcomes
        .filter(({verdict}) => verdict !== 'ok')
        .map(({verdict, claim}) => `${verdict}: ${claim}`),
      ['differs: the packaged list of municipalities knows every code'],
    );
  });

  it('names each source that answers a web page, and exits with 1', async () => {
    const env = {...process.env};
    for (const source of SOURCE_NAMES) {
      env[sourceVariable(source)] = standIns.urls[source];
      standIns.faults.add({source, kind: 'html'});
    }
    const {code, stdout} = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'server/commands/checkSources.ts'],
      {env},
    ).catch(error => error);
    assert.equal(code, 1);
    assert.doesNotMatch(stdout, /^ok /m);
    for (const source of SOURCE_NAMES) {
      assert.match(stdout, new RegExp(`^failed +${source} `, 'm'));
    }
  });
});
