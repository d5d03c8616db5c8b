import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {rmSync} from 'node:fs';
import {join} from 'node:path';
import {describe, it} from 'node:test';
import {SOURCE_NAMES, sourceVariable} from '../../../server/sources/baseUrls';
import {writeSalesFile} from '../../support/salesFile';
import {eventually} from '../../support/stack';
import {setUp, soldOn} from './setUp';

describe('loading the national sales', () => {
  const TWO_YEARS = {
    2024: [soldOn('2024-05-01')],
    2025: [soldOn('2025-05-01')],
  };

  it('starts by itself, and goes on from the file where it was cut off', async t => {
    const {sales, faults, dataOf, callsTo} = await setUp(t, TWO_YEARS);
    faults.add({
      source: 'salesFiles',
      kind: 'cutOff',
      matching: 'full-2025',
      times: 1,
    });
    sales.keepFresh();
    await eventually(async () =>
      assert.equal((await dataOf()).isProvisional, false),
    );
    assert.equal((await dataOf()).items.length, 2);
    assert.deepEqual([callsTo('full-2024'), callsTo('full-2025')], [1, 2]);
  });

  describe(
    'recovers by itself from a source that was',
    {concurrency: true},
    () => {
      for (const kind of ['down', 'rateLimited', 'html'] as const) {
        it(kind, async t => {
          const {sales, faults, warnings, dataOf} = await setUp(t, TWO_YEARS);
          faults.add({source: 'salesFiles', kind});
          sales.keepFresh();
          await eventually(() => assert.notEqual(warnings.length, 0));
          assert.equal((await dataOf()).isProvisional, true);

          faults.clear();
          await eventually(async () => {
            const {isProvisional, items} = await dataOf();
            assert.deepEqual([isProvisional, items.length], [false, 2]);
          });
        });
      }
    },
  );

  it('keeps the old release until the new one is whole, whoever builds it', async t => {
    const {sales, open, faults, dataDir, dataOf, callsTo} = await setUp(
      t,
      TWO_YEARS,
    );
    const other = open();
    const outcomes = await Promise.all([sales.refresh(), other.refresh()]);
    assert.deepEqual(
      outcomes.map(({isNew}) => isNew),
      [true, false],
    );
    assert.equal(callsTo('full-2024'), 1);

    writeSalesFile(dataDir, '2026-s1', [soldOn('2026-05-01')]);
    faults.add({
      source: 'salesFiles',
      kind: 'html',
      matching: 'full-2026',
      times: 1,
    });
    await assert.rejects(other.refresh(), {source: 'salesFiles'});
    assert.equal((await dataOf()).items.length, 2);
    await other.refresh();
    assert.equal((await dataOf()).items.length, 3);

    rmSync(join(dataDir, 'sales'), {recursive: true});
    assert.equal((await sales.refresh()).isNew, false);
    assert.equal((await dataOf()).items.length, 3);
  });

  it('refuses a file in which many prices are unreadable', async t => {
    const {sales} = await setUp(t, {
      2025: [{}, ...Array(101).fill({valeur_fonciere: '200000,50'})],
    });
    await assert.rejects(sales.refresh(), /101 rows of full-2025/);
  });

  it('shows nothing half-loaded after a kill, and then resumes', async t => {
    const {sales, faults, stateDir, urls, dataOf, callsTo} = await setUp(
      t,
      TWO_YEARS,
    );
    faults.add({
      source: 'salesFiles',
      kind: 'slow',
      matching: 'full-2025',
      times: 1,
      delayMs: 600_000,
    });
    const command = spawn(
      process.execPath,
      ['--import', 'tsx', 'server/commands/load.ts', '--sales'],
      {
        stdio: 'ignore',
        env: {
          ...process.env,
          LOPIN_STATE_DIR: stateDir,
          ...Object.fromEntries(
            SOURCE_NAMES.map(name => [sourceVariable(name), urls[name]]),
          ),
        },
      },
    );
    t.after(() => command.kill());
    await eventually(() => assert.equal(callsTo('full-2025'), 1));
    command.kill('SIGKILL');
    await once(command, 'exit');
    assert.equal((await dataOf()).isProvisional, true);

    const reported: string[] = [];
    const {rows} = await sales.refresh(({file}) => reported.push(file));
    assert.deepEqual([rows, reported], [2, ['full-2025.csv.gz']]);
  });

  it('stops when the server closes', async t => {
    const {sales, faults, callsTo} = await setUp(t, TWO_YEARS);
    faults.add({
      source: 'salesFiles',
      kind: 'slow',
      matching: 'full-',
      delayMs: 600_000,
    });
    const refused = assert.rejects(sales.refresh(), /abort/i);
    await eventually(() => assert.equal(callsTo('full-'), 1));
    await sales.close();
    await refused;
  });
});
