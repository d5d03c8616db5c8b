import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {SECTION_NAMES, sheetSchema} from '@lopin/domain/sheet';
import {eventually, startTestStack} from '../../support/stack';

const stack = await startTestStack({preload: ['sales']});
const {accessToken: pro} = await stack.signInWithPass('agent@example.org');
after(stack.close);
afterEach(() => stack.faults.clear());

const pathOf = (stop: string) =>
  `/plots/${stack.stop(stop).cadastralRef}/sheet`;
const sheetOf = async (stop: string, token?: string) =>
  (await stack.get(pathOf(stop), token)).body;
const sectionOf = async (stop: string, name: string) =>
  (await stack.get(`${pathOf(stop)}/${name}`, pro)).body;

/** The calls that the sources get from now on. */
const watchCalls = () => {
  const from = stack.faults.calls.length;
  return (pattern = /./) =>
    stack.faults.calls.slice(from).filter(({url}) => pattern.test(url));
};

test('a sheet answers at once with its identity, and settles by itself', async () => {
  const {sections} = sheetSchema.parse(await sheetOf('house'));
  assert.equal(sections.identity.status, 'ok');
  assert.equal(sections.risks.status, 'loading');
  assert.equal(sections.risks.source.date, null);

  await eventually(async () => {
    const sheet = await sheetOf('house');
    assert.deepEqual(Object.keys(sheet.sections), SECTION_NAMES);
    assert.deepEqual(
      SECTION_NAMES.map(name => sheet.sections[name].status),
      ['ok', 'ok', 'ok', 'ok', 'ok', 'ok', 'locked', 'locked'],
    );
  });
});

test('a locked section asks nothing', async () => {
  const calls = watchCalls();
  await stack.services.sheets.settled(stack.stop('block').cadastralRef, {
    isPro: false,
  });
  const {body} = await stack.get(`${pathOf('block')}/geohazard`);
  assert.equal(body.status, 'locked');
  assert.deepEqual(
    calls(
      /georisques\/(?!resultats)|prescription|assiette|info_(surf|lin|pct)/,
    ),
    [],
  );
});

test('every section names its source, with a link and a date', async () => {
  const {cadastralRef} = stack.stop('house');
  const {sections} = sheetSchema.parse(
    await stack.services.sheets.settled(cadastralRef, {isPro: true}),
  );
  for (const {status, source} of Object.values(sections)) {
    assert.equal(status, 'ok');
    assert.match(
      `${source.name}|${source.url}|${source.date}`,
      /^.+\|https:.+\|\d{4}/,
    );
  }
  assert.ok(sections.identity.source.url.includes(cadastralRef));
  assert.ok(
    sections.energy.source.url.endsWith(sections.energy.data!.items[0]!.id),
  );
  assert.equal(sections.risks.source.dateKind, 'retrieved');
  assert.equal(sections.planning.source.dateKind, 'edition');
});

test('a warm sheet is whole at once, and asks nothing', async () => {
  await stack.services.sheets.settled(stack.stop('house').cadastralRef, {
    isPro: true,
  });
  const calls = watchCalls();
  const {sections} = await sheetOf('house', pro);
  assert.deepEqual(
    SECTION_NAMES.filter(name => sections[name].status !== 'ok'),
    [],
  );
  assert.deepEqual(calls(/georisques|noise|planning/), []);
});

test('no answer to a free user holds Pro data, even once it is cached', async () => {
  const {accessToken: free} = await stack.signIn('buyer@example.org');
  const {accessToken: ended} = await stack.signInWithPass(
    'late@example.org',
    1,
  );
  assert.equal((await sectionOf('house', 'geohazard')).status, 'ok');
  assert.equal((await sheetOf('house', ended)).sections.geohazard.status, 'ok');
  stack.clock.advance(120_000);

  for (const token of [undefined, free, ended]) {
    for (const name of ['geohazard', 'planningDetail']) {
      const inSheet = (await sheetOf('house', token)).sections[name];
      const alone = await stack.get(`${pathOf('house')}/${name}`, token);
      assert.deepEqual([inSheet.status, inSheet.data], ['locked', null]);
      assert.deepEqual(alone.body, inSheet);
    }
  }
});

test('the identity route waits for the addresses', async () => {
  const {data} = await sectionOf('rnu', 'identity');
  assert.ok(Array.isArray(data.addresses));
});

test('a municipality under the RNU has one row, with no zone type', async () => {
  const {items} = (await sectionOf('rnu', 'planning')).data;
  assert.deepEqual(
    items.map((zone: any) => [zone.documentType, zone.zoneType, zone.share]),
    [['RNU', null, 1]],
  );
});

test('without the report, risks are the municipality’s, until a retry gets it', async () => {
  stack.faults.add({source: 'georisques', kind: 'html', matching: 'rapport'});
  const fallback = (await sectionOf('riverside', 'risks')).data;
  assert.equal(fallback.isMunicipalityOnly, true);
  assert.deepEqual(
    new Set(fallback.items.map((risk: any) => `${risk.scope} ${risk.level}`)),
    new Set(['municipality unknown']),
  );

  stack.faults.clear();
  const {items, isMunicipalityOnly} = (await sectionOf('riverside', 'risks'))
    .data;
  assert.equal(isMunicipalityOnly, false);
  assert.match(
    items.map((risk: any) => risk.scope).join(''),
    /^(plot)+(municipality)+$/,
  );
});

test('a failing call costs one geohazard line, and a retry asks only for that', async () => {
  stack.faults.add({source: 'georisques', kind: 'html', matching: 'rga'});
  const {status, data} = await sectionOf('riverside', 'geohazard');
  assert.deepEqual(
    [
      status,
      data.failed,
      data.clayShrinkSwell,
      data.floodZone,
      data.cavityNearby,
    ],
    ['ok', ['clay'], null, true, true],
  );

  stack.faults.clear();
  const calls = watchCalls();
  const retried = (await sectionOf('riverside', 'geohazard')).data;
  assert.deepEqual(retried.failed, []);
  assert.notEqual(retried.clayShrinkSwell, null);
  assert.equal(calls(/georisques/).length, 1);
});

for (const [stop, matching] of [
  ['field', 'rapport'],
  ['airfield', 'tri_zonage'],
] as const) {
  test(`"no mapped flood zone" is not said while ${matching} fails`, async () => {
    stack.faults.add({source: 'georisques', kind: 'html', matching});
    const {data} = await sectionOf(stop, 'geohazard');
    assert.deepEqual([data.floodZone, data.failed], [null, ['flood']]);
    stack.faults.clear();
    assert.equal((await sectionOf(stop, 'geohazard')).data.floodZone, false);
  });
}

test('planning detail keeps the kinds that answered, and is never empty by failure', async () => {
  const kindsOf = ({data}: any) => [
    ...new Set(data.items.map((rule: any) => rule.kind)),
  ];
  stack.faults.add({source: 'planning', kind: 'html', matching: 'assiette'});
  const partial = await sectionOf('split', 'planningDetail');
  assert.deepEqual(partial.data.failed, ['easement']);
  assert.deepEqual(kindsOf(partial), ['prescription', 'notice']);
  assert.equal(
    (await sectionOf('field', 'planningDetail')).status,
    'unavailable',
  );

  stack.faults.clear();
  const whole = await sectionOf('split', 'planningDetail');
  assert.deepEqual(kindsOf(whole), ['prescription', 'easement', 'notice']);
  assert.equal((await sectionOf('field', 'planningDetail')).status, 'empty');
});

test('a client that only polls the sheet learns that a source is down, then that it is back', async () => {
  const noiseIs = (status: string) =>
    eventually(async () =>
      assert.equal((await sheetOf('airfield')).sections.noise.status, status),
    );
  stack.faults.add({source: 'noise', kind: 'html'});
  await noiseIs('unavailable');
  stack.faults.clear();
  await noiseIs('ok');
});

test('a reference that is not on the plan may have been divided or renumbered', async () => {
  const inTown = `${stack.stop('house').cadastralRef.slice(0, 10)}9999`;
  for (const path of [
    `${inTown}/sheet`,
    `${inTown}/sheet/noise`,
    '01001000AA0001/sheet',
  ]) {
    const {status, body} = await stack.get(`/plots/${path}`);
    assert.deepEqual([status, body.error.code], [404, 'no_plot']);
    assert.match(body.error.message, /divided or renumbered/);
  }
});

test('a bad reference or section is refused by name', async () => {
  assert.equal((await stack.get('/plots/12/sheet')).body.error.field, 'ref');
  const {status, body} = await stack.get(`${pathOf('house')}/owner`);
  assert.deepEqual([status, body.error.field], [400, 'section']);
});

test('a stale section is served with its date while its source is down, then refreshed', async () => {
  const before = await sectionOf('house', 'risks');
  stack.clock.advance(40 * 86_400_000);
  stack.faults.add({source: 'georisques', kind: 'html'});
  assert.deepEqual((await sheetOf('house')).sections.risks, before);
  stack.faults.clear();
  await eventually(async () => {
    const {source} = (await sheetOf('house')).sections.risks;
    assert.ok(source.date > before.source.date);
  });
});
