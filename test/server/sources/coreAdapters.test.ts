import assert from 'node:assert/strict';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, afterEach, before, describe, it} from 'node:test';
import {gzipSync} from 'node:zlib';
import {
  startSources,
  type StandInSources,
} from '../../../dev/sources/startSources';
import {collect} from '../../../server/sources/batches';
import {readCertificate} from '../../../server/sources/certificateRow';
import {
  createCoreSources,
  type CoreSources,
} from '../../../server/sources/coreSources';
import {at, box, refOf, TOWN, writeDataFolder} from '../../support/dataFolder';
import {writeSalesFile} from '../../support/salesFile';

const EDITION = '2026-09-01';
const [CITY, OTHER] = ['03902', '03903'];

describe('core adapters', () => {
  let dataDir: string;
  let standIns: StandInSources;
  let sources: CoreSources;

  before(async () => {
    dataDir = writeDataFolder([
      {
        plots: [{outline: box(0, 0, 20)}],
        addresses: [{number: 1, point: at(5, 5)}],
        certificates: [{number: 1}, {point: at(500, 500)}],
      },
      {code: CITY, certificates: Array(10_000).fill({point: at(900, 900)})},
      {
        code: '75118',
        certificates: [{}, {code_insee_ban: '75056'}].map(row => ({
          ...row,
          point: at(900, 0),
        })),
      },
      {
        code: '75103',
        certificates: [{code_insee_ban: '75056', point: at(900, 0)}],
      },
    ]);
    writeSalesFile(dataDir, '2025', [{}]);
    standIns = await startSources(dataDir);
    sources = createCoreSources(standIns.urls);
  });
  afterEach(() => standIns.faults.clear());
  after(() => standIns.close());

  const plotsIn = (gzip: Buffer) => {
    writeFileSync(
      join(dataDir, `cadastre/cadastre-${OTHER}-parcelles.json.gz`),
      gzip,
    );
    return collect(sources.cadastre.plots(OTHER, EDITION));
  };
  const plotLine = (
    id: string,
    geometry: object = box(0, 0, 9),
    contenance = 81,
  ) =>
    JSON.stringify({type: 'Feature', geometry, properties: {id, contenance}});
  const plotsFile = (lines: string[], end = ']}') =>
    gzipSync(
      `{"type":"FeatureCollection","features":[\n${lines.join(',\n')}${end}`,
    );

  it('steps back a year while the boundaries are late', async () => {
    assert.equal(
      (await sources.boundaries.latest(new Date('2027-01-07'))).year,
      2026,
    );
  });

  it('reads the registry’s edition from the redirect', async () => {
    writeFileSync(join(dataDir, 'cadastre/edition.txt'), EDITION);
    assert.equal(await sources.cadastre.latestEdition(), EDITION);
  });

  it('yields nothing where the provider has nothing', async () => {
    const nothing = {items: [], skipped: 0};
    assert.deepEqual(
      await collect(sources.cadastre.pools(TOWN, EDITION)),
      nothing,
    );
    assert.deepEqual(
      await collect(sources.addresses.ofMunicipality('03999')),
      nothing,
    );
    assert.deepEqual(
      await collect(sources.certificates.ofMunicipality('03999')),
      nothing,
    );
  });

  it('skips and counts bad plots, and keeps the rest', async () => {
    const [a, b, c] = box(0, 0, 9).coordinates[0]!;
    const {items, skipped} = await plotsIn(
      plotsFile([
        plotLine(refOf(1), {type: 'Polygon', coordinates: [[a, b, a]]}),
        plotLine('not a reference'),
        '{"type":"Feat',
        plotLine(refOf(2), {type: 'Polygon', coordinates: [[a, b, c]]}, 0),
      ]),
    );
    assert.equal(skipped, 3);
    assert.deepEqual(items, [
      {
        cadastralRef: refOf(2),
        registeredAreaM2: null,
        outline: {type: 'Polygon', coordinates: [[a, b, c, a]]},
      },
    ]);
  });

  it('refuses a registry file that is incomplete or in another format', async () => {
    const good = [plotLine(refOf(1)), plotLine(refOf(2))];
    assert.equal((await plotsIn(plotsFile(good, '\n]}\n'))).items.length, 2);
    for (const file of [
      plotsFile(good).subarray(0, -12),
      plotsFile(good, ','),
      plotsFile(['a', 'b', 'c'].map(id => plotLine(id))),
      gzipSync(''),
    ]) {
      await assert.rejects(plotsIn(file), {source: 'cadastre'});
    }
  });

  it('reads quoted CSV with Windows line ends, and loses only a broken row', async () => {
    const file = join(dataDir, `addresses/adresses-${OTHER}.csv.gz`);
    const read = (lines: string[]) => {
      writeFileSync(file, gzipSync(lines.join('\r\n')));
      return collect(sources.addresses.ofMunicipality(OTHER));
    };
    const {items, skipped} = await read([
      '\uFEFFid;numero;rep;nom_voie;code_postal;nom_commune;lon;lat;cad_parcelles',
      '03903_B012_00001;1;;"Rue cassée;03990;Bourg;2.5;46.5;',
      '03903_B012_00002;2;;Rue sans point;03990;Bourg;;;',
      '03903_B012_00004;4;;Rue des virgules;03990;Bourg;2,5;46,5;',
      '',
      `03903_B012_00003_A;3;a;"Rue ""Haute""; basse";03990;Bourg;2.5;46.5;${refOf(1)}|${refOf(2)}`,
    ]);
    assert.equal(skipped, 3);
    assert.deepEqual(
      items.map(({id, street, declaredPlotRefs}) => [
        id,
        street,
        declaredPlotRefs,
      ]),
      [['03903_b012_00003_a', '3 A Rue "Haute"; basse', [refOf(1), refOf(2)]]],
    );
    await assert.rejects(read(['id;voie', '1;2']), /no column numero/);
  });

  it('refuses a blank sales file, which would read as a year without sales', async () => {
    writeFileSync(join(dataDir, 'sales/full-2024.csv.gz'), gzipSync(''));
    const [blank] = await sources.salesFiles.list();
    await assert.rejects(collect(sources.salesFiles.rowsOf(blank!)), /blank/);
  });

  it('follows the certificates’ pages to the last, which is empty', async () => {
    const {items} = await collect(sources.certificates.ofMunicipality(CITY));
    assert.equal(new Set(items.map(({id}) => id)).size, 10_000);
  });

  it('gives an arrondissement its certificates that are filed under the city', async () => {
    const {items} = await collect(sources.certificates.ofMunicipality('75118'));
    assert.deepEqual(
      items.map(({communeCode, addressId}) => [communeCode, addressId]),
      [
        ['75118', '75118_0001'],
        ['75118', '75118_0001'],
      ],
    );
  });

  it('finds certificates around a point and by number', async () => {
    const [near, ...others] = await sources.certificates.around(at(0, 0), 30);
    assert.deepEqual([near!.hasHouseNumber, others], [true, []]);
    assert.deepEqual(await sources.certificates.byNumber(near!.id), near);
    assert.equal(await sources.certificates.byNumber('2400E0000000A'), null);
  });

  it('spares the geocoder what it would refuse', async () => {
    assert.deepEqual(await sources.geocoder.search({text: ' «a» '}), []);
    const [hit] = await sources.geocoder.search({
      text: '"1 rue Haute Bourgneuf"',
    });
    assert.equal(hit!.type, 'housenumber');
  });

  const calls = {
    boundaries: async () =>
      (await sources.boundaries.latest(new Date(), {retries: 0})).items,
    cadastre: async () =>
      (await collect(sources.cadastre.plots(TOWN, EDITION, {retries: 0})))
        .items,
    addresses: async () =>
      (await collect(sources.addresses.ofMunicipality(TOWN, {retries: 0})))
        .items,
    geocoder: () =>
      sources.geocoder.search({text: '1 rue Haute'}, {retries: 0}),
    salesFiles: () => sources.salesFiles.list({retries: 0}),
    salesApi: () => sources.salesApi.sectionOf(refOf(1), {retries: 0}),
    certificates: async () =>
      (await collect(sources.certificates.ofMunicipality(TOWN, {retries: 0})))
        .items,
  };
  for (const source of Object.keys(calls) as (keyof typeof calls)[]) {
    it(`never takes a failure of ${source} for an empty answer, and recovers`, async () => {
      for (const kind of ['down', 'html', 'cutOff', 'rateLimited'] as const) {
        standIns.faults.add({source, kind});
        await assert.rejects(calls[source](), {source}, kind);
        standIns.faults.clear();
      }
      assert.notEqual((await calls[source]()).length, 0);
    });
  }
});

describe('a certificate’s row', () => {
  const read = (fields: object) =>
    readCertificate({
      numero_dpe: '2475E0000001A',
      etiquette_dpe: 'F',
      etiquette_ges: 'F',
      date_etablissement_dpe: '2024-03-01',
      code_insee_ban: '75118',
      identifiant_ban: '75118_8718_00008',
      _geopoint: '48.9,2.3',
      ...fields,
    });

  it('keeps the published class when the kWh alone say better', () => {
    assert.equal(read({conso_5_usages_par_m2_ep: 300})!.energyClass, 'F');
  });

  it('has no point overseas, or where the provider had no position', () => {
    assert.deepEqual(read({})!.point, {lat: 48.9, lon: 2.3});
    assert.equal(
      read({code_insee_ban: '97411', identifiant_ban: '97411_0010_00002'})!
        .point,
      null,
    );
    assert.equal(
      read({_geopoint: '-5.98385630920877,-1.363081210117898'})!.point,
      null,
    );
  });

  it('has no house number when its id is a street or a town', () => {
    assert.deepEqual(
      ['75118_8718_00008_bis', '75118_8718', '75118'].map(
        id => read({identifiant_ban: id})!.hasHouseNumber,
      ),
      [true, false, false],
    );
  });

  it('loses an odd figure alone, but is dropped without a class', () => {
    assert.equal(read({cout_total_5_usages: 'n/a'})!.yearlyCostEur, null);
    assert.equal(read({etiquette_dpe: 'N'}), null);
  });
});
