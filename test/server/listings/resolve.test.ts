import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import {listingAnswerSchema} from '@lopin/domain/listing';
import {
  at,
  box,
  certificateIdOf,
  refOf,
  TOWN,
  writeDataFolder,
} from '../../support/dataFolder';
import {startTestStack, type TestStack} from '../../support/stack';

const home = (
  number: number | undefined,
  m2: number,
  day: string,
  more = {},
) => ({
  number,
  type_batiment: 'maison',
  surface_habitable_logement: m2,
  date_etablissement_dpe: day,
  type_energie_principale_chauffage: 'Gaz naturel',
  cout_total_5_usages: 1540,
  ...more,
});

/** Where each plot starts, and its registered area. Houses 1 to 3 are neighbours; 7 and 8 are fields. */
const PLOTS = [
  [0, 612],
  [25, 845],
  [50, 530],
  [600, 700],
  [-600, 410],
  [-300, 333],
  [300, 12_345],
  [800, 12_400],
] as const;
const HOUSES = PLOTS.slice(0, 6);

const town = {
  plots: PLOTS.map(([x, areaM2]) => ({outline: box(x, 0, 25), areaM2})),
  buildings: HOUSES.map(([x]) => box(x + 2, 2, 10)),
  pools: [box(40, 16, 5)],
  addresses: HOUSES.map(([x], index) => ({
    number: index + 1,
    point: at(x + 5, 5),
  })),
  certificates: [
    home(1, 87.4, '2025-03-12', {date_visite_diagnostiqueur: '2025-02-27'}),
    home(2, 87, '2024-06-04', {
      conso_5_usages_par_m2_ep: 231,
      cout_total_5_usages: 1810,
    }),
    home(3, 140, '2023-10-10', {
      type_energie_principale_chauffage: 'Électricité',
      etiquette_dpe: 'E',
      conso_5_usages_par_m2_ep: 300,
    }),
    home(4, 86.8, '2022-01-18', {
      conso_5_usages_par_m2_ep: 244,
      cout_total_5_usages: 1990,
    }),
    home(5, 60, '2025-05-06'),
    home(6, 60, '2025-05-06'),
    home(undefined, 200, '2025-09-09'),
  ],
};

const DATED =
  'Maison 87 m² à Bourgneuf. DPE D, GES C. DPE réalisé le 12 mars 2025.';

describe('POST /share/resolve', () => {
  let stack: TestStack;
  const fetched: string[] = [];
  before(async () => {
    stack = await startTestStack({
      dataDir: writeDataFolder([town]),
      preload: [],
      overrides: {
        fetchListingPage: async ({href}) => {
          fetched.push(href);
          return href.includes('safti') ? `<h1>${DATED}</h1>` : null;
        },
      },
    });
  });
  after(() => stack.close());

  const resolve = async (request: object | string) => {
    const body = typeof request === 'string' ? {text: request} : request;
    const answer = await stack.post('/share/resolve', body);
    assert.equal(answer.status, 200);
    return listingAnswerSchema.parse(answer.body);
  };
  /** The outcome, then each candidate's plot number. */
  const verdict = async (request: object | string) => {
    const {outcome, candidates} = await resolve(request);
    return [
      outcome,
      ...candidates.map(({cadastralRef}) => Number(cadastralRef.slice(10))),
    ].join(' ');
  };
  const typed = (facts: object) =>
    verdict({
      facts: {communeCode: TOWN, livingAreaM2: 87, energyClass: 'D', ...facts},
    });

  it('gives no verdict but on an address until the town’s certificates are whole', async () => {
    stack.faults.add({source: 'certificates', kind: 'cutOff'});
    const {status, headers} = await stack.post('/share/resolve', {text: DATED});
    assert.deepEqual([status, headers.has('retry-after')], [503, true]);
    assert.match(
      await verdict({text: DATED, facts: {address: '1 rue Haute'}}),
      /^match 1/,
    );
    stack.faults.clear();
    assert.equal(await verdict(DATED), 'match 1');
  });

  it('is settled by a certificate number or a cadastral reference', async () => {
    assert.equal(await verdict(`${DATED} N° ${certificateIdOf(4)}`), 'match 4');
    assert.equal(await verdict(`Parcelle ${refOf(7)}`), 'match 7');
    assert.equal(
      await verdict('Terrain à Bourgneuf, cadastré section A n° 8.'),
      'match 8',
    );
    assert.equal(
      await verdict(`Parcelles ${refOf(7)} et ${refOf(8)}`),
      'candidates 7 8',
    );
  });

  it('opens an address’s own plot, with the others within 50 m after it', async () => {
    assert.equal(
      await verdict('Maison, 2 rue Haute à Bourgneuf'),
      'match 2 1 3',
    );
    assert.equal(await verdict('4, RUE HAUTE 03990 BOURGNEUF'), 'match 4');
  });

  it('lets the user choose when a certificate number is another home’s', async () => {
    const number = `N° ${certificateIdOf(3)}`;
    assert.equal(await verdict(`${DATED} ${number}`), 'candidates 1 3');
    assert.equal(await verdict(`Maison à Bourgneuf. ${number}`), 'match 3');
  });

  it('lets the user choose when the certificate is at another address', async () => {
    const withAddress = (address: string) =>
      verdict({text: DATED, facts: {address}});
    assert.equal(await withAddress('4 rue Haute'), 'candidates 1 4');
    assert.match(await withAddress('1 rue Haute'), /^match 1/);
  });

  it('finds the town of an address that comes in one piece', async () => {
    assert.equal(
      await verdict({facts: {address: '4 rue Haute, 03990 Bourgneuf'}}),
      'match 4',
    );
    assert.equal(await verdict('4 rue haute bourgneuf'), 'match 4');
    assert.equal(await verdict('4 rue Haute'), 'needsFacts');
  });

  it('takes no near miss of the geocoder for the address', async () => {
    for (const address of [
      '2 rue Basse',
      '2 bis rue Haute',
      '2 impasse Haute',
      '2 rue Haute Rive',
    ]) {
      assert.equal(
        await verdict(`Maison, ${address} à Bourgneuf`),
        'needsFacts',
        address,
      );
    }
  });

  it('only suggests an address that may be the agency’s, and prefers the certificate', async () => {
    const signature = `${'Beaux volumes. '.repeat(12)}\n4 rue Haute`;
    assert.equal(
      await verdict(`Maison à Bourgneuf. ${signature}`),
      'candidates 4',
    );
    assert.equal(await verdict(`${DATED} ${signature}`), 'match 1');
  });

  it('gives the plots within 50 m of an exact point', async () => {
    const around = (x: number, y: number, facts = {}) =>
      verdict({facts: {pin: {...at(x, y), radiusM: 0}, ...facts}});
    assert.equal(await around(610, -10), 'match 4');
    assert.equal(await around(30, 5), 'candidates 2 1 3');
    assert.equal(
      await around(30, 5, {certificateDate: '2025-03-12'}),
      'match 1 2 3',
    );
    assert.equal(await around(0, 500), 'none');
  });

  it('only ranks by a blurred point', async () => {
    const pin = {...at(610, 10), radiusM: 100};
    assert.equal(await verdict({facts: {pin}}), 'needsFacts');
    assert.match(await typed({pin}), /^candidates 4/);
    assert.equal(
      await verdict({facts: {pin: {...pin, radiusM: null}}}),
      'candidates 4',
    );
  });

  it('never opens a sheet on letters and areas alone, however unique', async () => {
    assert.equal(await typed({}), 'candidates 1 2 4');
    assert.equal(
      await typed({livingAreaM2: 87.4, landAreaM2: 612, ghgClass: 'C'}),
      'candidates 1',
    );
  });

  it('ranks lookalike houses by their land and pool', async () => {
    assert.match(await typed({landAreaM2: 700}), /^candidates 4/);
    assert.match(await typed({hasPool: true}), /^candidates 2/);
  });

  it('matches on the day of issue or of the visit, and says why', async () => {
    assert.equal(await typed({certificateDate: '2025-02-27'}), 'match 1');
    const {candidates} = await resolve(`${DATED} Terrain de 612 m².`);
    assert.equal(candidates[0]!.address, '1 Rue Haute 03990 Bourgneuf');
    assert.deepEqual(candidates[0]!.reasons, [
      {kind: 'certificateDate', date: '2025-03-12'},
      {kind: 'landArea', value: 612},
      {kind: 'livingArea', value: 87.4},
      {kind: 'ratings', energyClass: 'D', ghgClass: 'C'},
    ]);
  });

  it('matches on the consumption and the middle of the cost range', async () => {
    const cost = {yearlyCostMinEur: 1530, yearlyCostMaxEur: 2090};
    assert.equal(await typed(cost), 'candidates 2');
    assert.equal(await typed({...cost, consumptionKwhM2Year: 231}), 'match 2');
  });

  it('allows for the new electricity factors, for electric heating only', async () => {
    const electric = {livingAreaM2: 140, certificateDate: '2023-10-10'};
    assert.equal(
      await typed({...electric, consumptionKwhM2Year: 247}),
      'match 3',
    );
    assert.equal(
      await typed({...electric, consumptionKwhM2Year: 221}),
      'match 3',
    );
    assert.equal(
      await typed({certificateDate: '2025-03-12', consumptionKwhM2Year: 147}),
      'candidates 1',
    );
  });

  it('turns a match into a candidate when one figure contradicts it', async () => {
    const {outcome, candidates} = await resolve(`${DATED} 212 kWh/m²/an.`);
    assert.equal(outcome, 'candidates');
    assert.deepEqual(candidates[0]!.differences, [
      {kind: 'consumption', value: 200},
    ]);
  });

  it('chooses neither of two homes certified alike on one day', async () => {
    assert.match(
      await typed({livingAreaM2: 60, certificateDate: '2025-05-06'}),
      /^candidates [56] [56]$/,
    );
  });

  it('finds none when no certificate fits, or when the one that does has no plot', async () => {
    assert.equal(await typed({certificateDate: '2026-02-02'}), 'none');
    const answer = await resolve(
      'Maison 200 m² à Bourgneuf, DPE du 09/09/2025',
    );
    assert.equal(answer.outcome, 'none');
    assert.match(answer.unplacedAddress!, /^Rue Haute/);
  });

  it('matches bare land by its registered area, unless that is rounded', async () => {
    assert.equal(await verdict('Terrain de 12 345 m² à Bourgneuf'), 'match 7');
    assert.match(
      await verdict('Terrain de 12 400 m² à Bourgneuf'),
      /^candidates 8/,
    );
    assert.equal(await verdict('Terrain de 5 432 m² à Bourgneuf'), 'none');
  });

  it('reads a page once, and not at all when the browser supplies it', async () => {
    fetched.length = 0;
    const url = 'https://www.safti.fr/annonces/achat/maison/bourgneuf-03990/1';
    assert.equal(await verdict({url: `${url}?utm_source=app`}), 'match 1');
    assert.equal(await verdict(`Vu ici : ${url}`), 'match 1');
    assert.equal(await verdict({url: `${url}2`, html: DATED}), 'match 1');
    assert.deepEqual(fetched, [url]);
  });

  it('keeps what the link tells when the site refuses', async () => {
    assert.deepEqual(
      await resolve({
        url: 'https://www.seloger.com/annonces/achat/maison/bourgneuf-03/251234567.htm',
      }),
      {
        outcome: 'needsFacts',
        candidates: [],
        facts: {communeCode: TOWN, town: 'Bourgneuf', propertyType: 'house'},
        missing: 'area',
        unreadPage: 'refused',
      },
    );
  });

  it('hands no other link to the fetcher', async () => {
    fetched.length = 0;
    for (const url of [
      `${stack.url}/health`,
      'https://safti.fr.example.org/annonces/achat/maison/a-03990/1',
    ]) {
      assert.equal((await resolve({url})).unreadPage, 'unsupported');
    }
    assert.deepEqual(fetched, []);
  });

  it('gives up on a register that does not answer', async t => {
    t.after(() => stack.faults.clear());
    stack.faults.add({source: 'certificates', kind: 'slow', delayMs: 600_000});
    const {status} = await stack.post('/share/resolve', {
      text: '2575E0735390H',
    });
    assert.equal(status, 503);
  });

  it('names the field of a bad request', async () => {
    for (const [body, field] of [
      [{}, 'body'],
      [{facts: {livingAreaM2: -1}}, 'facts.livingAreaM2'],
      [{facts: {certificateDate: '2025-02-30'}}, 'facts.certificateDate'],
    ]) {
      const answer = await stack.post('/share/resolve', body);
      assert.deepEqual([answer.status, answer.body.error.field], [400, field]);
    }
  });
});
