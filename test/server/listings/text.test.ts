import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import type {Clues} from '../../../server/listings/clues';
import {readText} from '../../../server/listings/text/readText';

/** Each text must give these clues; `undefined` says that it must not give that one. */
const rule = (name: string, cases: Record<string, Clues>) =>
  it(name, () => {
    for (const [text, expected] of Object.entries(cases)) {
      const clues: Record<string, unknown> = readText(text);
      const found = Object.keys(expected).map(key => [key, clues[key]]);
      assert.deepEqual(
        {text, ...Object.fromEntries(found)},
        {text, ...expected},
      );
    }
  });

const all = (clues: Clues, ...texts: string[]) =>
  Object.fromEntries(texts.map(text => [text, clues]));

describe('areas in a text', () => {
  rule(
    '1 200 and 1.200 both mean 1200, whatever the space',
    all(
      {landAreaM2: 1200},
      'Terrain de 1 200 m²',
      'terrain de 1.200 m2',
      'Terrain : 1\u00a0200\u00a0m²',
      '1\u202f200 M² DE TERRAIN',
      'parcelle de 12 ares',
      'sur 0,12 ha',
      'contenance 12 a 00 ca',
    ),
  );
  rule('the home’s area is told from those of its rooms and land', {
    'Séjour de 35 m², terrasse de 20 m². Surface habitable : 87,5 m².': {
      livingAreaM2: 87.5,
    },
    'Maison 4 chambres 120 m² sur un terrain clos et arboré de 612 m²': {
      livingAreaM2: 120,
      landAreaM2: 612,
    },
    'Sur une parcelle de 612 m², villa de plain-pied d’environ 120 m²': {
      livingAreaM2: 120,
      landAreaM2: 612,
    },
    'Appartement T3 120 m² avec 15 m² de terrasse': {
      livingAreaM2: 120,
      landAreaM2: undefined,
    },
    'Dans une copropriété de 1 200 m², un 5 pièces de 116m²20': {
      livingAreaM2: 116.2,
    },
    'Duplex de 70 m² au sol (62,35 m² loi Carrez)': {livingAreaM2: 62.35},
    'Surface\n87 m²\nSurface du terrain\n612 m²': {
      livingAreaM2: 87,
      landAreaM2: 612,
    },
    'Maison avec 3 chambres de 12 m² et un garage de 18 m²': {
      livingAreaM2: undefined,
    },
  });
  rule('land is bare only when no home stands on it', {
    'Terrain à bâtir de 812 m² pour votre maison de 120 m²': {
      propertyType: 'land',
    },
    'Sur un terrain de 600 m², maison de 120 m²': {propertyType: 'house'},
    'Comme une maison ! Appartement de 80 m²': {propertyType: 'flat'},
  });
});

describe('energy figures in a text', () => {
  rule(
    'classes are read under each of their labels',
    all(
      {energyClass: 'D', ghgClass: 'B'},
      'DPE : D - GES : B',
      'dpe d ges b',
      'DPE/GES : D/B',
      'Classé D (206 kWh/m²/an). Émissions : 8 kg CO₂/m²/an (B)',
      'Classe énergie D, Classe climat B',
      'DPE classé en D (GES B).',
      'Diagnostic de performance énergétique (DPE)\nD\nGaz à effet de serre\nB',
    ),
  );
  rule(
    '"A venir" and other words are not classes',
    all(
      {energyClass: undefined},
      'DPE : A venir',
      'DPE à venir',
      'Le DPE a été refait',
      'DPE d’août dernier',
      'DPE en cours',
      'DPE : NS',
      'DPE vierge',
    ),
  );
  rule('class A is still a class', {
    'DPE : A, GES : A': {energyClass: 'A', ghgClass: 'A'},
  });
  rule(
    'the A to G legend gives no class and no figure',
    all(
      {energyClass: undefined, consumptionKwhM2Year: undefined},
      'DPE A B C D E F G',
      'Classe énergie\nA\nB\nC\nD\nE\nF\nG',
      'DPE A ≤ 70 B 71 à 110 C 111 à 180 D 181 à 250 E 251 à 330 F 331 à 420 G > 420 kWh/m²/an',
      'Classe énergie A : moins de 70 kWh/m²/an. Classe énergie B : 71 à 110 kWh/m²/an.',
    ),
  );
  rule(
    'consumption and emissions are read beside their class',
    all(
      {
        energyClass: 'D',
        consumptionKwhM2Year: 206,
        ghgClass: 'C',
        emissionsKgCo2M2Year: 28,
      },
      'CLASSE ÉNERGIE : D (206 kWhEP/m²/an)\nCLASSE CLIMAT : C (28 kg CO₂/m²/an)',
      'Classe énergie 206 kWhEP/m².an (D) - Classe climat 28 kg CO2/m².an (C)',
      'classe ENERGIE D indice 206 et classe CLIMAT C indice 28.',
      'DPE D (206) / GES C (28)',
    ),
  );
  rule('final energy and yearly totals are not the consumption', {
    'Consommation énergie finale : 90 kWh/m²/an. Consommation énergie primaire : 206 kWh/m²/an':
      {consumptionKwhM2Year: 206},
    'Énergie primaire : 206 kWh/m²/an Énergie finale : 90 kWh/m²/an': {
      consumptionKwhM2Year: 206,
    },
    'Consommation de 1 200 kWh/an, poêle de 9 kW': {
      consumptionKwhM2Year: undefined,
    },
  });
  rule('a mistyped consumption is dropped', {
    'DPE D, 2 232 kWh/m².an': {
      energyClass: 'D',
      consumptionKwhM2Year: undefined,
    },
  });
  rule(
    'the yearly cost is read in each wording',
    all(
      {yearlyCostMinEur: 1290, yearlyCostMaxEur: 1790},
      'Montant estimé des dépenses annuelles d’énergie pour un usage standard : entre 1\u202f290 € et 1\u202f790 € par an. Prix moyens des énergies indexés sur les années 2021, 2022 et 2023.',
      "Montant estimé des dépenses annuelles d'énergie pour un usage standard, établi à partir des prix de l'énergie de l'année 2021 : 1 290€ ~ 1 790€",
      "Montant moyen estimé des dépenses annuelles d'énergie : entre 1290.00 et 1790.00 euros",
      "Montant minimum estimé des dépenses annuelles d'énergie pour un usage standard\n1290 €\nMontant maximum estimé des dépenses annuelles d'énergie pour un usage standard\n1790 €",
      'Taxe foncière 980 €, coût énergétique de 1.290 à 1.790 €/an, charges 1 500 €',
    ),
  );
  rule(
    'other yearly sums are not the energy cost',
    all(
      {yearlyCostMinEur: undefined},
      'Charges de copropriété : entre 1 200 et 1 500 € par an',
      'Faibles dépenses d’énergie, taxe foncière 980 €',
      'Facture d’énergie : 120 € par mois',
    ),
  );
});

describe('the certificate’s date in a text', () => {
  rule(
    'is read in figures or in words',
    all(
      {certificateDate: '2025-03-01'},
      'Date de réalisation du diagnostic énergétique : 01/03/2025',
      'DPE réalisé le 1er mars 2025, valable jusqu’au 28/02/2035',
      'dpe du 1.3.25',
      'DPE D (nouvelle méthode), réalisé par Allodiag le samedi 1er mars 2025',
      'Date du DPE\n2025-03-01',
      'Diagnostics effectués le 01 Mars 2025.',
    ),
  );
  rule(
    'is not a date of the legal boilerplate',
    all(
      {certificateDate: undefined},
      'DPE D, prix moyens des énergies indexés au 15/08/2023',
      'Diagnostic réalisé après le 1er juillet 2021',
      'DPE : D. Annonce publiée le 12/03/2025',
      'DPE valable jusqu’au 11/03/2035',
      'Diagnostic amiante du 12/03/2025',
      'DPE : D\nDisponible le 12/03/2027',
      'DPE D, ravalement voté le 12/03/2025',
      'DPE : D\nGES : B\nAnnonce du 12/03/2025',
      'DPE sur demande au 06.12.25.10.11',
    ),
  );
});

describe('the place in a text', () => {
  rule(
    'the property’s address is read',
    all(
      {address: '8 avenue de saint-ouen'},
      '8 Avenue de Saint-Ouen 75018 Paris',
      'Appartement situé au 8 avenue de Saint-Ouen à Paris 18e',
      'Notre agence a le plaisir de vous présenter, au 8 avenue de Saint-Ouen, un studio.',
      'Studio au 4e étage du 8 avenue de Saint-Ouen',
      `Studio 30 m² - 8 avenue de Saint-Ouen. ${'Très lumineux. '.repeat(20)}`,
      'L’agence du Nord vous propose ce studio, 8 avenue de Saint-Ouen, au calme.',
      `${'Très lumineux. '.repeat(20)}\nAdresse : 8 avenue de Saint-Ouen`,
    ),
  );
  rule(
    'the agency’s address is not the property’s',
    all(
      {address: undefined, looseAddress: undefined},
      'Studio de 30 m². Agence du Nord, 8 avenue de Saint-Ouen 75018 Paris',
      'Studio de 30 m².\nMartin Immobilier\nAdresse : 8 avenue de Saint-Ouen',
      'Studio de 30 m².\nMartin & Fils\n8 avenue de Saint-Ouen\nTél. 01 99 00 12 34',
      'Pour visiter cet appartement, retrouvez-nous au 8 avenue de Saint-Ouen',
      'Ce studio vous plaît, passez nous voir au 8 avenue de Saint-Ouen',
    ),
  );
  rule(
    'a metro stop or a parking space is not a street',
    all(
      {address: undefined},
      'Studio, métro Rue des Boulets',
      'Studio, métro ligne 9 rue des Boulets',
      'Studio à deux pas du 8 avenue de Saint-Ouen',
      'Appartement avec 1 place de parking',
    ),
  );
  rule(
    'an address that follows anything but the property is not its own',
    all(
      {address: undefined},
      'Studio à deux pas du célèbre restaurant Le Bon Coin, 8 rue Haute',
      'Studio à louer. Clés à retirer au 8 rue Haute',
      'Studio derrière le 8 rue Haute',
      'Studio, supermarché 8 rue Haute',
      'Studio calme, église Saint-Michel située 8 rue Haute',
      'Nord Transactions, 8 rue Haute : studio',
      'Pour estimer votre maison : 8 rue Haute',
      'Studio. Le marché, situé 8 rue Haute, ouvre tôt',
      'Studio\nNord Transactions\n8 rue Haute',
      'Ce bien vous est proposé par Nord Transactions, 8 rue Haute',
      'Possibilité d’acquérir en sus un studio au 8 rue Haute',
      'Studio.\nVendus récemment\nAppartement 23 m², 8 rue Haute',
    ),
  );
  rule('an address with no clear owner is kept apart', {
    [`${'Très lumineux. '.repeat(20)}\n8 avenue de Saint-Ouen`]: {
      address: undefined,
      looseAddress: '8 avenue de saint-ouen',
    },
  });
});

describe('other facts in a text', () => {
  rule('a certificate number is read, unless there are several', {
    'N° ADEME : 2575e0735390h.': {certificateId: '2575E0735390H'},
    'DPE n° 2575 E 0735390 H': {certificateId: '2575E0735390H'},
    'DPE 2575E0735390H et 2375E0862999G': {certificateId: undefined},
  });
  rule(
    'a company’s number or a plot’s area is not a cadastral reference',
    all({refs: []}, 'SIRET 75118000120018', 'Sur une parcelle de 612 m²'),
  );
  rule(
    'a neighbour’s plot is not the property’s',
    all(
      {refs: []},
      'Maison avec vue dégagée sur la parcelle A 251',
      'Terrain, servitude de passage sur la parcelle A 251',
      'La parcelle A 251 voisine est inconstructible',
    ),
  );
  rule('only the property’s own pool counts', {
    'Villa avec piscine chauffée': {hasPool: true},
    ...all(
      {hasPool: undefined},
      'Terrain piscinable',
      'Possibilité de piscine',
      'Proche des écoles et de la piscine',
      'Pas de piscine',
    ),
  });
});
