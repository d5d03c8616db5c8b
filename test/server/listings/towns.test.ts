import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import {registryCodesOf} from '@lopin/domain/commune';
import {box, writeDataFolder} from '../../support/dataFolder';
import {startTestStack, type TestStack} from '../../support/stack';

const LYON = registryCodesOf('69123').map(code => ({
  code,
  name: 'Lyon',
  outline: box(9000, 0, 100),
}));

describe('finding a listing’s town', () => {
  let stack: TestStack;
  before(async () => {
    stack = await startTestStack({dataDir: writeDataFolder(LYON), preload: []});
  });
  after(() => stack.close());
  const resolve = async (text: string) =>
    (await stack.post('/share/resolve', {text})).body;

  const townRule = (name: string, cases: Record<string, string | undefined>) =>
    it(name, async () => {
      for (const [text, expected] of Object.entries(cases)) {
        assert.equal((await resolve(text)).facts.town, expected, text);
      }
    });

  townRule('reads the town however it is written', {
    'Maison 91200 Athis-Mons proche gare': 'Athis-Mons',
    'ATHIS MONS (91200) pavillon': 'Athis-Mons',
    'Pavillon, 91200': 'Athis-Mons',
    'EXCLUSIVITÉ ATHIS-MONS CENTRE - 87 m²': 'Athis-Mons',
    'maison 87m2 a athis mons': 'Athis-Mons',
    '12 rue Hoche, Athis-Mons': 'Athis-Mons',
    'Vente maison 5 pièces Juvisy sur Orge': 'Juvisy-sur-Orge',
    'Poêle à bois dans cette maison à St-Étienne': 'Saint-Étienne',
    'Studio à Saint-Denis (93)': 'Saint-Denis',
    'PARIS XVIIIe - studio': 'Paris 18e',
    'vends terrain a athis-mons, libre de suite.': 'Athis-Mons',
    'Appartement d’angle métro Guy Môquet Paris 18e': 'Paris 18e',
    'Venez visiter cette maison à Athis-Mons': 'Athis-Mons',
    'Studio Paris 18ème': 'Paris 18e',
    'Studio dans le 3ème arrondissement de Lyon': 'Lyon 3e',
    'Maison plein sud à Athis-Mons': 'Athis-Mons',
    'Studio à Paris 18 m²': 'Paris',
  });
  townRule('tells a postcode from a municipality code in a link', {
    'citya.com/annonces/vente/appartement/toulouse-31555/T1': 'Toulouse',
    'citya.com/annonces/vente/appartement/aix-en-provence-13100/T1':
      'Aix-en-Provence',
    'seloger.com/annonce/achat/ara/rhone-69/lyon-69000/AB': 'Lyon',
    'T2 Lyon 3e seloger.com/annonce/achat/ara/rhone-69/lyon-69000/AB':
      'Lyon 3e',
  });
  townRule(
    'takes neither a price, a place nearby nor the agency for the town',
    {
      'Studio, 91200 €': undefined,
      'Prix : 91200': undefined,
      'Grand Appartement, Rue des Lilas': undefined,
      'Studio limite Paris 18ème': undefined,
      'Réf. 91200': undefined,
      'Maison à 10 min de Besançon': undefined,
      'Proche Besançon (25000), maison à Gennes (25)': 'Gennes',
      'Maison à Athis-Mons.\nAgence du Centre, 3 rue Hoche 91260 Juvisy-sur-Orge':
        'Athis-Mons',
    },
  );

  it('asks for the arrondissement rather than load a whole city', async () => {
    const {missing} = await resolve('Studio 30 m² à Lyon. DPE du 03/03/2025.');
    assert.equal(missing, 'arrondissement');
    assert.equal(
      stack.services.atlas.state('69381', 'certificates').status,
      'missing',
    );
  });
});
