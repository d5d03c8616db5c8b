import assert from 'node:assert/strict';
import {test} from 'node:test';
import {at, box, refOf, TOWN, writeDataFolder} from '../../support/dataFolder';
import {inMunicipalities, refsOf, searchToTheEnd} from '../../support/search';
import {startTestStack} from '../../support/stack';

/** A street of 60 houses, with a pool at each even number. Certificates know only the street. */
const start = async (t, typedAddresses: string[]) => {
  const numbers = Array.from({length: 60}, (_, index) => index + 1);
  const dataDir = writeDataFolder([
    {
      plots: numbers.map(number => ({outline: box(number * 10, 0, 10)})),
      pools: numbers
        .filter(number => number % 2 === 0)
        .map(number => box(number * 10, 0, 3)),
      addresses: numbers.map(number => ({
        number,
        point: at(number * 10 + 5, 5),
      })),
      certificates: typedAddresses.map(typed => ({
        etiquette_dpe: 'G',
        adresse_brut: typed,
      })),
    },
  ]);
  const stack = await startTestStack({dataDir, preload: []});
  t.after(stack.close);
  return {
    stack,
    search: (filters = {}) =>
      searchToTheEnd(
        stack,
        inMunicipalities([TOWN], {energyMin: 'F', ...filters}),
      ),
    geocoderCalls: () =>
      stack.faults.calls.filter(({source}) => source === 'geocoder').length,
  };
};

test('an address that fails once is resolved by the retry, and its plot gains the certificate', async t => {
  const {stack, search, geocoderCalls} = await start(t, ['7 rue haute']);
  stack.faults.add({source: 'geocoder', kind: 'down', times: 1});
  assert.deepEqual(refsOf(await search()), [refOf(7)]);
  assert.equal(geocoderCalls(), 2);
  const {body} = await stack.get(`/plots/${refOf(7)}/sheet/energy`);
  assert.equal(body.data.items[0].energyClass, 'G');
});

test('an address that fails twice is counted as unresolved, and the failure is not stored', async t => {
  const {stack, search, geocoderCalls} = await start(t, [
    '7 rue haute',
    '7, Rue HAUTE',
  ]);
  stack.faults.add({source: 'geocoder', kind: 'down'});
  const {items} = await search({areaMin: 50, hasPool: false});
  assert.deepEqual(
    items.map((row: any) => [row.status, row.uncheckedFilters]),
    [['unresolved', ['area', 'pool']]],
  );
  assert.equal(geocoderCalls(), 2);

  stack.faults.clear();
  assert.deepEqual(refsOf(await search()), [refOf(7)]);
});

test('a street, an unknown number or another street links no plot, and is not asked again', async t => {
  const typed = [
    'Rue Haute',
    '999 rue Haute',
    '7 bis rue Haute',
    '7 D rue Haute',
    'n 7, 99 rue Haute',
    '7 impasse des Hautes Vignes',
  ];
  const {search, geocoderCalls} = await start(t, typed);
  await search();
  assert.deepEqual(
    refsOf(await search()),
    typed.map(() => null),
  );
  assert.equal(geocoderCalls(), typed.length);
});

test('only listed rows are resolved, and one that drops out makes room for the next', async t => {
  const typed = Array.from(
    {length: 60},
    (_, index) => `${index + 1} rue Haute`,
  );
  const {stack, search, geocoderCalls} = await start(t, typed);
  stack.faults.add({source: 'geocoder', kind: 'down'});
  assert.equal((await search()).truncated, true);
  assert.equal(geocoderCalls(), 2 * 50);

  stack.faults.clear();
  const answer = await search({hasPool: true});
  assert.deepEqual(
    refsOf(answer),
    Array.from({length: 30}, (_, index) => refOf(2 * index + 2)),
  );
  assert.equal(answer.truncated, false);
});
