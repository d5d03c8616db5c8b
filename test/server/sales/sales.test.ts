import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {rmSync} from 'node:fs';
import {join} from 'node:path';
import {describe, it, type TestContext} from 'node:test';
import {startSources} from '../../../dev/sources/startSources';
import {openSales} from '../../../server/sales/openSales';
import {SOURCE_NAMES, sourceVariable} from '../../../server/sources/baseUrls';
import {createCoreSources} from '../../../server/sources/coreSources';
import {at, refOf, TOWN} from '../../support/dataFolder';
import {writeSalesFile, type SaleCells} from '../../support/salesFile';
import {eventually, tempDir} from '../../support/stack';

const IN_SECTION_B = `${TOWN}0000B0001`;
const quiet = () => {};

const plot = (cadastralRef = refOf(1), centroid = at(10, 10)) => ({
  cadastralRef,
  communeCode: cadastralRef.slice(0, 5),
  centroid,
});

const soldOn = (date: string, cells?: SaleCells) => ({
  id_mutation: date,
  date_mutation: date,
  ...cells,
});

const setUp = async (t: TestContext, files: Record<string, SaleCells[]>) => {
  const [dataDir, stateDir] = [tempDir(), tempDir()];
  for (const [period, rows] of Object.entries(files)) {
    writeSalesFile(dataDir, period, rows);
  }
  const {urls, faults, close} = await startSources(dataDir);
  const warnings: unknown[] = [];
  const open = () => {
    const opened = openSales({
      stateDir,
      sourceUrls: urls,
      sources: createCoreSources(urls),
      clock: {now: () => new Date('2027-01-07T12:00:00Z')},
      log: {
        info: quiet,
        warn: (line: unknown) => warnings.push(line),
        error: quiet,
      },
    });
    t.after(opened.close);
    return opened;
  };
  const sales = open();
  t.after(close);
  return {
    dataDir,
    stateDir,
    urls,
    faults,
    warnings,
    open,
    sales,
    dataOf: async (...where: Parameters<typeof plot>) =>
      (await sales.ofPlot(plot(...where))).data!,
    callsTo: (part: string) =>
      faults.calls.filter(({url}) => url.includes(part)).length,
  };
};

describe('a plot’s sales', () => {
  it('from the national files', async t => {
    const house = (n: number, x: number, cells?: SaleCells) => ({
      id_mutation: `near-${n}`,
      id_parcelle: refOf(100 + n),
      valeur_fonciere: 100_000 * n,
      latitude: at(x, 9000).lat,
      longitude: at(x, 9000).lon,
      ...cells,
    });
    const {sales, dataOf} = await setUp(t, {
      2022: [
        soldOn('2022-01-06'),
        soldOn('2022-01-07'),
        soldOn('2022-08-01'),
        soldOn('soon'),
      ],
      2023: [soldOn('2023-02-01', {id_parcelle: refOf(9)})],
      2024: [soldOn('2024-02-01', {id_parcelle: refOf(9)})],
      2025: [
        {id_mutation: 'wide', id_parcelle: refOf(2)},
        {
          id_mutation: 'moved',
          id_parcelle: refOf(3),
          ancien_id_parcelle: refOf(4),
        },
        {id_mutation: 'wide', id_parcelle: IN_SECTION_B},
        house(9, 20),
        ...[1, 2, 3, 4, 5].map(n => house(n, 80 * n)),
        house(9, 20, {surface_reelle_bati: 60}),
        house(6, 2100),
        house(7, 10, {nature_mutation: 'Echange'}),
        house(8, 10, {code_type_local: 2}),
      ],
      '2025-s1': [{id_mutation: 'superseded'}],
      '2026-s1': [soldOn('2026-02-01', {id_parcelle: refOf(9)})],
    });
    const {isNew, rows, skipped} = await sales.refresh();

    await t.test(
      'skip and count a bad row, and a half-year listed beside its year',
      () => {
        assert.deepEqual(
          {isNew, rows, skipped},
          {isNew: true, rows: 19, skipped: 1},
        );
      },
    );

    await t.test(
      'go back five years to the day, newest first, and say the period',
      async () => {
        const {items, period, isProvisional} = await dataOf();
        assert.deepEqual(
          items.map(({date}) => date),
          ['2022-08-01', '2022-01-07'],
        );
        assert.deepEqual(
          [period, isProvisional],
          [{from: '2022-01-07', to: '2026-06-30'}, false],
        );
      },
    );

    await t.test(
      'show a deed over two sections on both plots, even when its rows are apart',
      async () => {
        for (const ref of [refOf(2), IN_SECTION_B]) {
          const {items} = await dataOf(ref);
          assert.deepEqual(
            items.map(({plotRef, plotCount, price, pricePerM2}) => [
              plotRef,
              plotCount,
              price,
              pricePerM2,
            ]),
            [[ref, 2, 200_000, null]],
          );
        }
      },
    );

    await t.test(
      'are found under the deed’s former reference too',
      async () => {
        assert.equal((await dataOf(refOf(4))).items[0]!.plotCount, 1);
      },
    );

    await t.test(
      'give the quartiles of homes sold alone on the market nearby',
      async () => {
        const {status, data} = await sales.ofPlot(plot(refOf(50), at(0, 9000)));
        assert.equal(status, 'empty');
        assert.deepEqual(data!.neighbourhood, [
          {
            propertyType: 'house',
            count: 5,
            radiusM: 500,
            period: data!.period,
            lowerQuartile: 2000,
            median: 3000,
            upperQuartile: 4000,
          },
        ]);
      },
    );

    await t.test('give no neighbourhood under five sales', async () => {
      assert.deepEqual(
        (await dataOf(refOf(50), at(-1650, 9000))).neighbourhood,
        [],
      );
    });
  });

  it('claim no cover for a year whose file is missing', async t => {
    const {sales, dataOf} = await setUp(t, {
      2023: [soldOn('2023-05-01')],
      2025: [soldOn('2025-05-01')],
    });
    await sales.refresh();
    const {items, period} = await dataOf();
    assert.equal(items.length, 2);
    assert.deepEqual(period, {from: '2025-01-01', to: '2025-12-31'});
  });

  it('are not covered in Alsace, Moselle and Mayotte, and no source is asked', async t => {
    const {sales, faults} = await setUp(t, {});
    for (const code of ['57463', '67482', '68224', '97611']) {
      const {status, reason} = await sales.ofPlot(plot(refOf(1, code)));
      assert.deepEqual([status, reason], ['notCovered', 'salesNotPublished']);
    }
    assert.deepEqual(faults.calls, []);
    assert.equal((await sales.ofPlot(plot(refOf(1, '97411')))).status, 'empty');
  });

  it('come from the section API meanwhile, with no price per m², and no failure is kept', async t => {
    const {faults, dataOf, callsTo} = await setUp(t, {
      2021: [soldOn('2021-05-01')],
      2025: [{}],
    });
    faults.add({source: 'salesApi', kind: 'html', times: 1});
    await assert.rejects(dataOf(), {source: 'salesApi'});

    const [{items, isProvisional, period}] = await Promise.all([
      dataOf(),
      dataOf(refOf(2)),
    ]);
    assert.deepEqual(
      items.map(({price, pricePerM2}) => [price, pricePerM2]),
      [[200_000, null]],
    );
    assert.deepEqual([isProvisional, period], [true, null]);
    await dataOf(refOf(3));
    assert.equal(callsTo('/mutations/'), 2);
  });
});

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
