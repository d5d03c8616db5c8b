import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {boundsOf, toPosition} from '@lopin/domain/geo';
import {planningFile} from '../../../dev/sources/contextFiles';
import {
  adaptersAnswered,
  adaptersOver,
  featuresOf,
  recordedJson,
} from '../../support/contextData';
import {at, box, TOWN} from '../../support/dataFolder';
import {needsRealData} from '../../support/realData';

const AREA = box(0, 0, 100);
const BOUNDS = boundsOf(AREA);
const PORTAL = 'https://www.geoportail-urbanisme.gouv.fr';

describe('recorded planning replies', needsRealData, () => {
  /** The recordings lost their outlines. */
  const zoningFrom = async (t: any, code: string, layers: any) => {
    const {planning} = await adaptersAnswered(t, ({TYPENAMES}) => {
      const reply =
        layers[TYPENAMES!.replace('wfs_du:', '')] ??
        recordedJson('gpu/apicarto-empty.json');
      const features = reply.features.map((f: any) => ({...f, geometry: AREA}));
      return {...reply, features};
    });
    return planning.zoningOf(code, BOUNDS);
  };

  test('a PLUi zone has its type, date and regulation', async t => {
    const zone_urba = recordedJson('gpu/edited-zone-urba-plui.json');
    assert.deepEqual((await zoningFrom(t, '91161', {zone_urba})).zones, [
      {
        zoneCode: 'UP21',
        zoneType: 'U',
        sourceType: 'U',
        description: 'UP21 : Projet',
        documentType: 'PLUi',
        documentDate: '2025-12-16',
        regulationUrl: `${PORTAL}/api/document/2e018aad7e25effb980f4d34d2d7829c/files/200058014_reglement_20251216.pdf`,
        outline: AREA,
      },
    ]);
  });

  test('a carte communale sector has no zone type, and links to its document', async t => {
    const both = recordedJson('gpu/edited-carte-communale-48004.json');
    const layers = {document: both.document, secteur_cc: both['secteur-cc']};
    const [zone] = (await zoningFrom(t, '48004', layers)).zones;
    assert.deepEqual(
      [
        zone!.zoneType,
        zone!.sourceType,
        zone!.documentType,
        zone!.documentDate,
      ],
      [null, '01', 'carte', '2026-04-27'],
    );
    assert.match(zone!.regulationUrl!, /document\/by-id\/cd8226f5/);
  });

  test('no zone with is_rnu false is not the RNU', async t => {
    const zoning = await zoningFrom(t, '29072', {
      municipality: recordedJson('gpu/apicarto-municipality-6b88d0.json'),
      document: recordedJson('gpu/apicarto-document-aed1a5.json'),
    });
    assert.deepEqual(zoning, {isRnu: false, zones: []});
  });
});

const zoningOver = async (
  t: any,
  layers: Record<string, object[]>,
  code = TOWN,
) => {
  const files = Object.entries(layers).map(([layer, rows]) => [
    planningFile(layer as any),
    featuresOf(...rows.map((row): [object, object] => [AREA, row])),
  ]);
  const {planning} = await adaptersOver(t, Object.fromEntries(files));
  return planning.zoningOf(code, BOUNDS);
};

test('a zone’s type comes from its type field, never from its code', async t => {
  const zone_urba = ['AUc', 'AUs', 'Ah', 'Nh', 'u', ''].map(typezone => ({
    libelle: 'NA',
    typezone,
  }));
  const {zones} = await zoningOver(t, {zone_urba});
  assert.deepEqual(
    zones.map(zone => zone.zoneType),
    ['AU', 'AU', 'A', 'N', 'U', null],
  );
});

test('a neighbour’s plan and RNU do not apply, but a merged municipality’s plan does', async t => {
  const {isRnu, zones} = await zoningOver(t, {
    municipality: [
      {insee: '03902', is_rnu: true, is_deleted: false},
      {insee: '03903', is_rnu: false, is_deleted: true},
      {insee: TOWN, is_rnu: false, is_deleted: false},
    ],
    zone_urba: ['03902', '03903', TOWN].map(code => ({
      partition: `DU_${code}`,
      libelle: code,
    })),
  });
  assert.equal(isRnu, false);
  assert.deepEqual(
    zones.map(zone => zone.zoneCode),
    ['03903', TOWN],
  );
});

test('an arrondissement has its city’s plan', async t => {
  const layers = {
    municipality: [{insee: '75056', is_rnu: false, is_deleted: false}],
    document: [
      {partition: 'DU_75056', name: '75056_PLU_20241120', du_type: 'PLU'},
    ],
    zone_urba: [{partition: 'DU_75056', libelle: 'UG', typezone: 'U'}],
  };
  const [zone] = (await zoningOver(t, layers, '75118')).zones;
  assert.deepEqual(
    [zone?.documentType, zone?.documentDate],
    ['PLU', '2024-11-20'],
  );
});

test('zones are read past the first page', async t => {
  const zone_urba = Array.from({length: 2001}, (_, gid) => ({
    libelle: `U${gid}`,
  }));
  const {zones} = await zoningOver(t, {zone_urba});
  assert.equal(new Set(zones.map(zone => zone.zoneCode)).size, 2001);
});

test('a regulation link is a web address, and keeps its page', async t => {
  const zone_urba = [
    {urlfic: 'https://example.org/plu.pdf', nomfic: 'a.pdf'},
    {urlfic: 'file:///C:/plu.pdf', nomfic: 'règlement 1.pdf#page=12'},
  ].map(row => ({...row, libelle: 'UA', gpu_doc_id: 'abc'}));
  const {zones} = await zoningOver(t, {zone_urba});
  assert.deepEqual(
    zones.map(zone => zone.regulationUrl),
    [
      'https://example.org/plu.pdf',
      `${PORTAL}/api/document/abc/files/r%C3%A8glement%201.pdf#page=12`,
    ],
  );
});

test('an area next door or in a hole is not on the plot, but a line along its edge is', async t => {
  const hole = box(40, 40, 20);
  const plot = {
    ...AREA,
    coordinates: [...AREA.coordinates, ...hole.coordinates],
  };
  const frontage = [at(0, 0), at(100, 0)].map(toPosition);
  const {planning} = await adaptersOver(t, {
    [planningFile('prescription_surf')]: featuresOf(
      [box(100, 0, 50), {typepsc: '01', libelle: 'Next door'}],
      [hole, {typepsc: '01', libelle: 'Enclosed'}],
      [box(98, 0, 50), {typepsc: '5', libelle: 'Widening'}],
      [box(98, 50, 50), {typepsc: '05', libelle: 'Widening'}],
    ),
    [planningFile('prescription_lin')]: featuresOf([
      {type: 'LineString', coordinates: frontage},
      {typepsc: '22', libelle: 'Shopfront'},
    ]),
  });
  const rulesOn = async (outline: typeof plot) =>
    (await planning.rulesOn('prescription', outline)).map(
      ({code, label}) => `${code} ${label}`,
    );
  assert.deepEqual(await rulesOn(plot), ['05 Widening', '22 Shopfront']);
  assert.deepEqual(await rulesOn(box(45, 45, 0.4, 10)), ['01 Enclosed']);
});
