import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {basename, join} from 'node:path';
import {after, before, describe, it} from 'node:test';
import {gzipSync} from 'node:zlib';
import Fastify from 'fastify';
import {salesOf} from '../../../server/sales/deed';
import {mapSources} from '../../../server/sources/baseUrls';
import {collect} from '../../../server/sources/batches';
import {readCertificate} from '../../../server/sources/certificateRow';
import {
  createCoreSources,
  type CoreSources,
} from '../../../server/sources/coreSources';
import {needsRealData, recordedDir} from '../../support/realData';

const recorded = (name: string) => readFileSync(join(recordedDir, name));
const resultsOf = (name: string): unknown[] =>
  JSON.parse(String(recorded(`ademe-dpe/${name}.json`))).results;

describe('core adapters on recorded replies', needsRealData, () => {
  const server = Fastify({forceCloseConnections: true});
  let sources: CoreSources;

  before(async () => {
    server.get('/cadastre/*', ({url}) =>
      gzipSync(recorded(`cadastre-etalab/${basename(url, '.gz')}`)),
    );
    server.get('/addresses/*', (_request, reply) =>
      reply
        .type('text/csv')
        .send(recorded('ban-csv/adresses-04-extract-EDITED.csv')),
    );
    server.get('/geocoder/search', ({query}: any) =>
      recorded(`geocodage/${query.q}.json`),
    );
    server.get('/salesApi/mutations/:code/:section', ({params}: any) =>
      recorded(`dvf-api/mutations-${params.code}-${params.section}.json`),
    );
    const origin = await server.listen({host: '127.0.0.1', port: 0});
    sources = createCoreSources(mapSources(name => `${origin}/${name}`));
  });
  after(() => server.close());

  it('reads plots, buildings and pools', async () => {
    const {plots, buildings, pools} = sources.cadastre;
    const layers = await Promise.all(
      [plots, buildings, pools].map(layer =>
        collect<any>(layer('34202', '2026-09-01')),
      ),
    );
    assert.deepEqual(
      layers.map(({items, skipped}) => [items.length, skipped]),
      [
        [14, 0],
        [5, 0],
        [4, 0],
      ],
    );
    const [{cadastralRef, registeredAreaM2}] = layers[0]!.items;
    assert.deepEqual([cadastralRef, registeredAreaM2], ['34202000BM0176', 440]);
  });

  it('reads addresses with their declared plots', async () => {
    const {items, skipped} = await collect(
      sources.addresses.ofMunicipality('04001'),
    );
    assert.equal(skipped, 0);
    assert.equal(items[0]!.street, '1 bis Impasse de la Treille àéêù');
    assert.deepEqual(items[1], {
      id: '04001_pk624e_00002',
      street: '2 Impasse de la Treille',
      label: '2 Impasse de la Treille 04510 Aiglun',
      point: {lat: 44.069986, lon: 6.135332},
      declaredPlotRefs: ['040010000B0487'],
    });
  });

  it('reads the geocoder’s answers', async () => {
    const [first] = await sources.geocoder.search({
      text: 'search-8-bd-du-port',
    });
    assert.deepEqual(
      [first!.id, first!.type, first!.label, first!.communeCode, first!.point],
      [
        '95127_1448_00008',
        'housenumber',
        '8 Boulevard du Port 95000 Cergy',
        '95127',
        {lat: 49.031624, lon: 2.062821},
      ],
    );
    const [inParis] = await sources.geocoder.search({
      text: 'reverse-segur-paris',
    });
    assert.equal(inParis!.communeCode, '75107');
  });

  it('reads every row of a section’s sales', async () => {
    assert.equal(
      (await sources.salesApi.sectionOf('75107000AD0001')).length,
      322,
    );
    const ref = '75110000AC0007';
    const [newest] = salesOf(ref, await sources.salesApi.sectionOf(ref));
    assert.deepEqual(
      [newest!.date, newest!.price, newest!.propertyType, newest!.builtAreaM2],
      ['2025-07-16', 559_480, 'flat', 69],
    );
  });

  it('reads certificates, whichever fields were selected', () => {
    const rows = ['lines-existant-geo-distance', 'lines-existant-paris11']
      .flatMap(resultsOf)
      .map(readCertificate);
    assert.equal(rows.filter(Boolean).length, 14);
    const {id, energyClass, ghgClass, consumptionKwhM2Year, expiresAt, point} =
      rows[0]!;
    assert.deepEqual(
      [id, energyClass, ghgClass, consumptionKwhM2Year, expiresAt, point],
      [
        '2375E1677127W',
        'D',
        'B',
        226.6,
        '2033-05-21',
        {lat: 48.83005900891943, lon: 2.3752209432033315},
      ],
    );
  });
});
