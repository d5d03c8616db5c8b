import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  addressIdOf,
  at,
  box,
  refOf,
  TOWN,
  writeDataFolder,
  type HandMadeTown,
} from '../../support/dataFolder';
import {serve, startAtlasStack} from './support';

const OVERSEAS = '97490';
const ATLANTIC = '45.1,-20.3';
const house = (numero_dpe: string, date_etablissement_dpe: string) => ({
  numero_dpe,
  date_etablissement_dpe,
  type_batiment: 'maison',
});

/** Plot n spans x from 100 n to 100 n + 20. Plots 9 and 10 are bare strips in front of 3 and 4. */
const town: HandMadeTown = {
  plots: [
    ...[1, 2, 3, 4, 5, 6, 7, 8].map(n => box(100 * n, 0, 20)),
    box(300, -8, 20, 8),
    box(400, -8, 20, 8),
  ].map(outline => ({outline})),
  buildings: [1, 2, 3, 4, 5, 6, 7, 8].map(n => box(100 * n + 5, 5, 10)),
  addresses: [
    {number: 1, point: at(210, 10), declares: [refOf(1)]},
    {number: 2, point: at(212, 10), declares: [refOf(999)]},
    {number: 3, point: at(310, -12)},
    {number: 4, point: at(410, -4), declares: [refOf(10), refOf(4)]},
    {number: 5, point: at(510, 10)},
    {number: 6, point: at(610, 10)},
    {number: 7, point: at(710, -16)},
  ],
  certificates: [
    {
      numero_dpe: 'declared',
      number: 1,
      etiquette_dpe: 'F',
      etiquette_ges: 'F',
      conso_5_usages_par_m2_ep: 300,
      emission_ges_5_usages_par_m2: 80,
    },
    {numero_dpe: 'point', number: 2},
    {numero_dpe: 'nearest', number: 3},
    {numero_dpe: 'garden gate', number: 4},
    {number: 5, ...house('older house', '2022-05-01')},
    {number: 5, ...house('newer house', '2024-05-01')},
    {numero_dpe: 'older flat', number: 6, date_etablissement_dpe: '2022-01-01'},
    {numero_dpe: 'older flat', number: 6, date_etablissement_dpe: '2022-01-01'},
    {numero_dpe: 'expired', number: 6, date_fin_validite_dpe: '2024-12-31'},
    {numero_dpe: 'replaced', number: 6},
    {numero_dpe: 'replacement', number: 6, numero_dpe_remplace: 'replaced'},
    {numero_dpe: 'too far', number: 7},
    {numero_dpe: 'town centre', point: at(710, 10), identifiant_ban: TOWN},
    {point: at(710, 10), ...house('hamlet 1', '2022-05-01')},
    {point: at(710, 10), ...house('hamlet 2', '2023-05-01')},
    {adresse_brut: '5, r. Haute', ...house('mistyped', '2025-05-01')},
    {numero_dpe: 'unlisted number', number: 8, point: at(810, 10)},
  ],
};

const stack = await startAtlasStack({
  dataDir: writeDataFolder([
    town,
    {
      code: OVERSEAS,
      outline: box(5000, 0, 500),
      plots: [{outline: box(5000, 0, 20)}],
      addresses: [{number: 1, point: at(5010, 10)}],
      certificates: [
        {numero_dpe: 'overseas', number: 1, _geopoint: ATLANTIC},
        {numero_dpe: 'overseas, unlisted', number: 3, point: at(5010, 10)},
      ],
    },
  ]),
});
after(stack.close);

const linksOf = async (number: number) =>
  (await stack.section(refOf(number), 'energy')).data.items.map(
    ({id, linkMethod}: any) => [id, linkMethod],
  );

test('a declared plot wins over the plot under the point, unless it is no longer on the plan', async () => {
  assert.deepEqual(await linksOf(1), [['declared', 'declared']]);
  assert.deepEqual(await linksOf(2), [['point', 'point']]);
});

test('a point on the road goes to the nearest built plot, flagged approximate', async () => {
  assert.deepEqual(await linksOf(3), [['nearest', 'nearest']]);
  assert.deepEqual(await linksOf(9), []);
});

test('of several declared plots, the built one gets the certificate', async () => {
  assert.deepEqual(await linksOf(4), [['garden gate', 'declared']]);
});

test('a house number that the address file lacks is placed by its own point', async () => {
  assert.deepEqual(await linksOf(8), [['unlisted number', 'point']]);
});

test('a street’s point, a town’s, and one over 15 m away link to nothing', async () => {
  assert.equal((await stack.section(refOf(7), 'energy')).status, 'empty');
  for (const id of ['too far', 'town centre', 'hamlet 1']) {
    assert.equal(stack.atlas.certificate(id)!.plotRef, null);
  }
});

test('a house shows only its newest certificate, and the older stays on record', async () => {
  assert.deepEqual(await stack.certificateIdsOf(refOf(5)), ['newer house']);
  const superseded = stack.atlas
    .certificatesIn(TOWN)
    .filter(({isSuperseded}) => isSuperseded);
  assert.deepEqual(
    superseded.map(({id}) => id),
    ['replaced', 'older house'],
  );
});

test('a block shows each flat once, newest first, but no expired or replaced certificate', async () => {
  assert.deepEqual(await stack.certificateIdsOf(refOf(6)), [
    'replacement',
    'older flat',
  ]);
});

test('the class is the published one, though the kWh alone would say E', async () => {
  assert.equal(
    (await stack.section(refOf(1), 'energy')).data.items[0].energyClass,
    'F',
  );
});

test('an overseas certificate is placed by its address id, never by its point', async () => {
  assert.deepEqual(await stack.certificateIdsOf(refOf(1, OVERSEAS)), [
    'overseas',
  ]);
});

test('while a city’s certificates load, a sheet shows the same from those around its plot', async t => {
  const loading = await serve(t, [town]);
  loading.faults.add({
    source: 'certificates',
    kind: 'slow',
    matching: 'code_insee_ban_eq',
    delayMs: 600_000,
  });
  await Promise.all(
    town.plots!.map(async (_, index) =>
      assert.deepEqual(
        (await loading.section(refOf(index + 1), 'energy')).data,
        (await stack.section(refOf(index + 1), 'energy')).data,
      ),
    ),
  );
  assert.equal(loading.atlas.state(TOWN, 'certificates').status, 'loading');
});

test('a geocoded address links its certificate, supersedes that house’s older one, and outlives reloads', async t => {
  const {atlas, certificateIdsOf} = await serve(t, [town]);
  await atlas.ensure(TOWN, ['certificates'], 'tap');
  await atlas.placeCertificates(TOWN, [
    {
      addressKey: atlas.certificate('mistyped')!.addressKey,
      match: {addressId: addressIdOf(5), point: at(510, 10)},
    },
    {addressKey: atlas.certificate('hamlet 1')!.addressKey, match: null},
  ]);
  assert.deepEqual(await certificateIdsOf(refOf(5)), ['mistyped']);
  for (const part of ['certificates', 'addresses', 'plots'] as const) {
    await atlas.refresh(TOWN, part, true);
    assert.deepEqual(await certificateIdsOf(refOf(5)), ['mistyped'], part);
  }
  assert.equal(atlas.certificate('hamlet 1')!.plotRef, null);
});
