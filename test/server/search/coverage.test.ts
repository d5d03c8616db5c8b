import assert from 'node:assert/strict';
import {test} from 'node:test';
import {at, box, writeDataFolder} from '../../support/dataFolder';
import {
  inMunicipalities,
  searchToTheEnd,
  writeStreetGrid,
} from '../../support/search';
import {eventually, startTestStack} from '../../support/stack';

const SIDE = 7;
const MIDDLE = '03925';
const codeOf = (index: number) => `03${901 + index}`;

/** Seven by seven municipalities of one plot, but for the middle one, which has 520. */
const towns = () =>
  Array.from({length: SIDE ** 2}, (_, index) => {
    const [x, y] = [
      (index % SIDE) * 1000 - 3000,
      Math.floor(index / SIDE) * 1000 - 3000,
    ];
    const code = codeOf(index);
    return {
      code,
      name: `Town ${index}`,
      outline: box(x - 500, y - 500, 1000),
      plots: Array.from({length: code === MIDDLE ? 520 : 1}, (__, rank) => ({
        outline: box(x + (rank % 23) * 4, y + Math.floor(rank / 23) * 4, 4),
      })),
      addresses: [{number: 1, point: at(x + 1, y + 1)}],
      certificates: [{number: 1, etiquette_dpe: 'D'}],
    };
  });

const drive = {areaMode: 'isodistance', origin: at(0, 0), distanceKm: 20};

const start = async (t, preload: 'roads'[] = []) => {
  const dataDir = writeDataFolder(towns());
  writeStreetGrid(dataDir, 3200);
  const stack = await startTestStack({dataDir, preload});
  t.after(stack.close);
  const {accessToken} = await stack.signInWithPass('pro@example.com');
  const search = (request: object) =>
    searchToTheEnd(stack, request, accessToken);
  return {stack, search};
};

test('loading stops once the answer can no longer change', async t => {
  const {search} = await start(t, ['roads']);
  const {count, truncated, coverage} = await search(drive);
  assert.deepEqual([count, truncated], [500, true]);
  assert.deepEqual(
    [coverage.ready, coverage.total, coverage.complete],
    [1, 49, true],
  );
});

test('a search loads the 40 nearest municipalities, and more when asked again', async t => {
  const {search} = await start(t, ['roads']);
  const request = {...drive, filters: {areaMin: 1}, sort: 'area'};
  const first = await search(request);
  assert.deepEqual(
    [first.coverage.ready, first.coverage.complete],
    [40, false],
  );
  assert.notEqual(first.items[0].communeCode, codeOf(0));

  const further = await search(request);
  assert.deepEqual(
    [further.coverage.ready, further.coverage.complete],
    [49, true],
  );
  assert.equal(further.items[0].communeCode, codeOf(0));
});

test('a search loads only what its filters need, unless details are asked for', async t => {
  const {stack} = await start(t);
  const request = inMunicipalities([codeOf(0)]);
  const bare = await searchToTheEnd(stack, request);
  assert.deepEqual(
    [bare.items[0].address, bare.coverage.detailed],
    [null, false],
  );
  assert.ok(
    !stack.faults.calls.some(({source}) =>
      /addresses|certificates|planning/.test(source),
    ),
  );

  const full = await searchToTheEnd(stack, request, undefined, '?load=details');
  assert.deepEqual(
    [
      full.items[0].address,
      full.items[0].certificate?.energyClass,
      full.coverage.detailed,
    ],
    ['1 Rue Haute', 'D', true],
  );
});

test('while a municipality loads, the rows so far are not final', async t => {
  const {stack, search} = await start(t);
  await search(inMunicipalities([codeOf(0)]));
  stack.faults.add({
    source: 'cadastre',
    kind: 'slow',
    matching: codeOf(1),
    delayMs: 60_000,
  });
  const {accessToken} = await stack.signInWithPass('other@example.com');
  const {body} = await stack.post(
    '/search',
    inMunicipalities([codeOf(0), codeOf(1)]),
    accessToken,
  );
  assert.deepEqual(
    [body.count, body.coverage.ready, body.coverage.final],
    [1, 1, false],
  );
});

test('a municipality that fails is named, and joins a later search', async t => {
  const {stack, search} = await start(t);
  const request = inMunicipalities([codeOf(0), codeOf(1)]);
  stack.faults.add({source: 'cadastre', kind: 'down', matching: codeOf(0)});
  const {count, coverage} = await search(request);
  assert.deepEqual([count, coverage.complete], [1, false]);
  assert.deepEqual(coverage.failed, [{communeCode: codeOf(0), name: 'Town 0'}]);

  stack.faults.clear();
  stack.clock.advance(60_000);
  assert.equal((await search(request)).count, 2);
});

test('old certificates are searched with their date, and refreshed', async t => {
  const {stack} = await start(t);
  const search = () =>
    searchToTheEnd(stack, inMunicipalities([codeOf(0)], {energyMin: 'F'}));
  const before = await search();
  const published = towns();
  published[0].certificates.push({number: 1, etiquette_dpe: 'G'});
  writeDataFolder(published, stack.dataDir);
  stack.clock.advance(8 * 86_400_000);

  assert.deepEqual(await search(), before);
  await eventually(async () => {
    const {count, dataDate} = await search();
    assert.ok(count === 1 && dataDate > before.dataDate);
  });
});
