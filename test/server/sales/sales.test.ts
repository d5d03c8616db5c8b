import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {at, refOf, TOWN} from '../../support/dataFolder';
import {type SaleCells} from '../../support/salesFile';
import {plot, setUp, soldOn} from './setUp';

const IN_SECTION_B = `${TOWN}0000B0001`;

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
