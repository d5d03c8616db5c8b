import assert from 'node:assert/strict';
import {test, type TestContext} from 'node:test';
import {createAtlasFile, openForWriting} from '../../../server/atlas/database';
import {createJob} from '../../../server/atlas/load/job';
import {createReader} from '../../../server/atlas/reader';
import {TOWN} from '../../support/dataFolder';
import {tempDir} from '../../support/stack';

const edition = (rowCount: number) => ({editionDate: null, rowCount});

/** Each on its own connection, as in two processes. */
const twoJobs = (t: TestContext) => {
  const stateDir = tempDir();
  createAtlasFile(stateDir);
  const start = () => {
    const atlas = createReader(openForWriting(stateDir));
    t.after(() => atlas.db.close());
    return createJob(
      {atlas, sources: {} as any},
      {communeCode: TOWN, priority: 'tap', sentAt: new Date()},
    );
  };
  return [start(), start()] as const;
};

test('a join is done again when what it read was replaced before it could write', async t => {
  const [job, rival] = twoJobs(t);
  let joins = 0;
  await job.commit(['plots'], async () => {
    const attempt = ++joins;
    rival.markLoaded(attempt === 1 ? 'plots' : 'zoning', edition(0));
    return () => job.markLoaded('addresses', edition(attempt));
  });
  assert.equal(job.atlas.storedPart(TOWN, 'addresses')!.rowCount, 2);
});

test('a write is unseen until it ends, and leaves nothing if it fails', async t => {
  const [job, rival] = twoJobs(t);
  const failing = job.commit([], async () => () => {
    job.markLoaded('plots', edition(1));
    assert.equal(rival.atlas.storedPart(TOWN, 'plots'), null);
    throw new Error('disk full');
  });
  await assert.rejects(failing, /disk full/);
  assert.equal(job.atlas.storedPart(TOWN, 'plots'), null);
});
