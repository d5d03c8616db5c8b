import {countedEn, countedFr} from './plurals';

const en = {
  scales: {energy: 'Energy use', ghg: 'Greenhouse gas'},
  consumptionUnit: 'kWh/m²/year',
  emissionsUnit: 'kg CO₂/m²/year',
  certificates: countedEn('rating'),
  spread: (count: string) =>
    `${count} current certificates on this plot, by class:`,
  dwellings: {house: 'House', flat: 'Flat', building: 'Whole building'},
  home: 'Home',
  heating: {
    electricity: 'Electric heating',
    gas: 'Gas heating',
    oil: 'Oil heating',
    wood: 'Wood heating',
    district: 'District heating',
    other: 'Other heating',
  },
  yearlyCost: (cost: string) => `Estimated at ${cost} a year`,
  issued: (date: string) => `Issued ${date}`,
  validTo: (date: string) => `Valid to ${date}`,
  approximate: 'Approximate match: it may belong to a neighbouring plot.',
  certificate: (id: string) => `Certificate ${id}`,
  electricNote:
    'Electricity counts for less in ratings since 1 January 2027, so an electrically heated home rated before then may now rate better. The published class is shown.',
  poorClassNote:
    'In mainland France, the law restricts or plans to restrict letting homes rated E, F or G. Check the rules in force.',
};

const fr: typeof en = {
  scales: {energy: 'Consommation', ghg: 'Gaz à effet de serre'},
  consumptionUnit: 'kWh/m²/an',
  emissionsUnit: 'kg CO₂/m²/an',
  certificates: countedFr('DPE', 'DPE'),
  spread: count =>
    `${count} diagnostics en cours de validité sur cette parcelle, par classe :`,
  dwellings: {house: 'Maison', flat: 'Appartement', building: 'Immeuble'},
  home: 'Logement',
  heating: {
    electricity: 'Chauffage électrique',
    gas: 'Chauffage au gaz',
    oil: 'Chauffage au fioul',
    wood: 'Chauffage au bois',
    district: 'Réseau de chaleur',
    other: 'Autre chauffage',
  },
  yearlyCost: cost => `Coût estimé à ${cost} par an`,
  issued: date => `Établi le ${date}`,
  validTo: date => `Valable jusqu’au ${date}`,
  approximate:
    'Rattachement approximatif : il peut concerner une parcelle voisine.',
  certificate: id => `DPE n° ${id}`,
  electricNote:
    'L’électricité pèse moins dans le calcul depuis le 1er janvier 2027 : un logement chauffé à l’électricité et diagnostiqué avant peut être mieux classé aujourd’hui. La classe affichée est celle publiée.',
  poorClassNote:
    'En métropole, la loi restreint ou prévoit de restreindre la location des logements classés E, F ou G. Vérifiez les règles en vigueur.',
};

export const ENERGY_TEXT = {en, fr};
