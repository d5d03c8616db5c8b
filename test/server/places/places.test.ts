import assert from 'node:assert/strict';
import {after, afterEach, before, describe, it} from 'node:test';
import {shortRef} from '@lopin/domain/cadastralRef';
import {placesSchema} from '@lopin/domain/places';
import {
  addressIdOf,
  at,
  box,
  refOf,
  TOWN,
  writeDataFolder,
} from '../../support/dataFolder';
import {startTestStack, type TestStack} from '../../support/stack';

const PLOTS: [string[], string[]][] = [
  [
    ['75118000AO0018'],
    [
      '75118000AO0018',
      '75118 000 AO 0018',
      '75118-000-ao-18',
      '\u00a075118  AO\u202f18 ',
      'Paris 18e section AO n° 18',
      'AO 18 75018',
      'parcelle AO18 paris 18ème',
      'AO 18, 75018 Paris',
      'Paris AO 18',
      'Paris XVIIIe section AO n°18',
      'parcelle 18 de la section AO à Paris 18',
      'A PARIS (18ème arrondissement) 75018, 8 avenue de Saint-Ouen, cadastré section AO numéro 18',
      'Paris 18e, cadastrée section AO numéro 18 lieudit 8 avenue de Saint-Ouen pour une contenance de 00 ha 03 a 12 ca',
    ],
  ],
  [
    ['75118000AO0018', '75118000AO0019'],
    ['paris 18 ao 18 et 19', 'AO 18, AO 19 75018'],
  ],
  [
    ['75118000AO0018', '910270000A0251'],
    ['75118000AO0018;910270000A0251', 'Paris 18 AO 18 et Athis-Mons A 251'],
  ],
  [
    ['910270000A0251'],
    [
      'Athis Mons A 251',
      'Athis-M. A 251',
      'section A numéro 251, ATHIS-MONS',
      'A 251 à Athis-Mons (91)',
      'Commune d’Athis-Mons, section A n°251',
      '91 027 A 251',
      '9100270000A0251',
      'une maison à Athis-Mons cadastrée section A n° 251 lieudit Le Val',
      'Parcelle 251 - Feuille 000 A 01 - Commune : ATHIS MONS (91)',
      'ATHIS-MONS (91200)\nSection N° Lieudit Surface\nA 251 Le Val 00 ha 04 a 12 ca',
    ],
  ],
  [
    ['2A2470000A0537'],
    ['Porto-Vecchio A 537', '2a247 0A 537', 'Porto-Vecchio (Corse) A 537'],
  ],
  [['691141010A0329', '691141590A0329'], ['Porte des Pierres Dorées A 329']],
  [
    ['691141010A0329'],
    [
      'Porte des Pierres Dorees 101 A 329',
      '69114 101A 329',
      '691010000A0329',
      'Jarnioux A 329',
      'Porte des Pierres Dorées (Jarnioux) A 329',
      'Porte des Pierres Dorées, commune déléguée de Jarnioux, section A n° 329',
    ],
  ],
  [['13001000BI0078', '13100000BI0078'], ['13100 BI 78']],
  [
    ['67049000520366'],
    ['67049 52 366', '67049000520366', '67049 section 52 n° 366/7'],
  ],
];
const UNLOADED = '03902';

const writeFolder = () => {
  const refs = [
    ...new Set(PLOTS.flatMap(([found]) => found)),
    refOf(1, UNLOADED),
  ];
  const codes = [...new Set(refs.map(ref => ref.slice(0, 5)))];
  return writeDataFolder([
    {
      name: 'Valmirande',
      plots: [{outline: box(0, 0, 20)}],
      addresses: [
        {number: 1, point: at(5, 5)},
        {number: 9, point: at(500, 500)},
      ],
    },
    ...codes.map((code, rank) => ({
      code,
      outline: box(5000 * (rank + 1), 0, 1000),
      plots: refs
        .filter(ref => ref.startsWith(code))
        .map((ref, index) => ({
          ref,
          outline: box(5000 * (rank + 1), 30 * index, 20),
        })),
    })),
  ]);
};

describe('the search bar', () => {
  let stack: TestStack;
  before(async () => {
    stack = await startTestStack({dataDir: writeFolder(), preload: []});
  });
  afterEach(() => stack.faults.clear());
  after(() => stack.close());

  const search = async (q: string, more = {}) => {
    const {status, body} = await stack.get(
      `/places?${new URLSearchParams({q, ...more})}`,
    );
    assert.equal(status, 200, q);
    return placesSchema.parse(body);
  };
  const townsFor = async (q: string) =>
    (await search(q)).items.filter(({kind}) => kind === 'municipality');

  for (const [refs, texts] of PLOTS) {
    for (const text of texts) {
      it(`reads ${JSON.stringify(text)} as ${refs.join(' and ')}`, async () => {
        const {items, notice} = await search(text);
        assert.deepEqual(
          items.map(({kind, cadastralRef}) => [kind, cadastralRef]),
          refs.map(ref => ['plot', ref]),
        );
        assert.equal(notice, undefined);
      });
    }
  }

  it('tells plots apart by their prefix', async () => {
    const {items} = await search('69114 A 329');
    assert.deepEqual(
      items.map(({label}) => label.split(',')[0]),
      ['101 A 329', '159 A 329'],
    );
  });

  it('looks for a bare section and number in the municipality on screen', async () => {
    assert.equal(
      (await search('A 1', at(0, 0))).items[0]!.cadastralRef,
      refOf(1),
    );
  });

  it('says when a well-formed reference is not on the plan', async () => {
    for (const text of [
      '75118000AO9999',
      'Athis-Mons ZZ 1',
      '99999000AO0018',
    ]) {
      assert.deepEqual(await search(text), {items: [], notice: 'refNotOnPlan'});
    }
  });

  it('does not take the start of a street for a reference', async () => {
    assert.equal((await search('rue du 8')).notice, undefined);
  });

  it('does not take a building’s letter for a section', async () => {
    const {items} = await search('Bât. A 1 rue Haute, Valmirande');
    assert.equal(items[0]!.kind, 'address');
  });

  it('asks the geocoder for a postcode that the official list lacks', async t => {
    const sample = await startTestStack({preload: []});
    t.after(sample.close);
    const {cadastralRef} = sample.stop('house');
    const {postcode} = sample.tour.municipalities.find(({code}) =>
      cadastralRef.startsWith(code),
    )!;
    const {body} = await sample.get(
      `/places?q=${postcode} ${shortRef(cadastralRef)}`,
    );
    assert.equal(body.items[0]?.cadastralRef, cadastralRef);
  });

  it('does not call a reference unknown when the registry is down', async () => {
    stack.faults.add({source: 'cadastre', kind: 'html'});
    assert.deepEqual(await search(refOf(1, UNLOADED)), {
      items: [],
      notice: 'registryUnavailable',
    });
  });

  for (const [code, ...texts] of [
    ['42218', 'st etienne', 'SAINT-ÉTIENNE', 'saint eti'],
    ['94038', 'l’hay les roses', 'Hay-les-Roses', 'lhay les roses'],
    ['97411', 'Saint-Denis 974', 'saint denis (Réunion)', '97400 St Denis'],
    ['75056', 'paris', 'Paris, France'],
    ['91027', '91 Athis-Mons', 'F-91 200 Athis-Mons', 'commune d’Athis-Mons'],
    ['72181', 'Mans (Le)'],
    ['50502', 'Saint-Lô 50'],
    ['69383', 'lyon 3ème', 'Lyon 69003'],
    ['33063', '33075 Bordeaux Cedex'],
    ['69114', 'Jarnioux'],
    [TOWN, 'valmir', '03990'],
  ]) {
    it(`offers ${code} first for ${texts.join(' / ')}`, async () => {
      for (const text of texts) {
        assert.equal((await townsFor(text))[0]?.communeCode, code, text);
      }
    });
  }

  it('lists each namesake with its department', async () => {
    const towns = await townsFor('Saint-Denis');
    assert.deepEqual(
      towns
        .filter(({label}) => label === 'Saint-Denis')
        .map(({detail}) => detail)
        .sort(),
      ['Aude (11)', 'Gard (30)', 'La Réunion (974)', 'Seine-Saint-Denis (93)'],
    );
  });

  it('offers Paris 16e once for either of its codes', async () => {
    for (const text of ['75016', '75116']) {
      assert.deepEqual(
        (await townsFor(text)).map(({label}) => label),
        ['Paris 16e'],
      );
    }
  });

  it('answers what the geocoder would refuse', async () => {
    for (const text of ['', 'ru', '"', "'; DROP TABLE plots; --", '\u0000🙂']) {
      assert.equal((await search(text)).notice, undefined, text);
    }
    assert.equal(
      (await search('"1 rue Haute')).items[0]!.addressId,
      addressIdOf(1),
    );
    assert.equal((await townsFor('Eu'))[0]!.label, 'Eu');
  });

  it('refuses a text past the limit, naming the field', async () => {
    const {status, body} = await stack.get(`/places?q=${'a'.repeat(201)}`);
    assert.deepEqual([status, body.error.field], [400, 'q']);
  });

  for (const kind of ['slow', 'down', 'html'] as const) {
    it(`still offers municipalities when the geocoder is ${kind}`, async () => {
      stack.faults.add({source: 'geocoder', kind, delayMs: 600_000});
      const {items, notice} = await search('Valmirande');
      assert.deepEqual(
        [items[0]!.communeCode, notice],
        [TOWN, 'geocoderUnavailable'],
      );
    });
  }

  it('does not ask the geocoder for a municipality or a reference that it knows', async () => {
    const asked = () =>
      stack.faults.calls.filter(({source}) => source === 'geocoder').length;
    const askedBefore = asked();
    await search('Valmirande', {kind: 'municipality'});
    await search('Valmirande A 1');
    assert.equal(asked(), askedBefore);
  });

  it('lands an address on its plot', async () => {
    const [address] = (await search('1 rue haute valmirande')).items;
    const {body} = await stack.get(
      `/places/addresses/${address!.addressId}/plot`,
    );
    assert.equal(body.cadastralRef, refOf(1));
    assert.equal(
      (await search('1 rue haute valmirande')).items[0]!.cadastralRef,
      refOf(1),
    );
  });

  it('has no plot for a house number far from any, and refuses a street', async () => {
    const far = await stack.get(`/places/addresses/${addressIdOf(9)}/plot`);
    assert.deepEqual([far.status, far.body.error.code], [404, 'no_plot']);
    assert.equal(
      (await stack.get(`/places/addresses/${TOWN}_0001/plot`)).status,
      400,
    );
  });
});
