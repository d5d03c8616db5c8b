import {countedEn, countedFr} from './plurals';

const en = {
  properties: {
    house: 'House',
    flat: 'Flat',
    outbuilding: 'Outbuilding',
    business: 'Business unit',
    land: 'Land',
    mixed: 'Several properties',
    unknown: 'Unspecified property',
  },
  units: {
    house: countedEn('house'),
    flat: countedEn('flat'),
    outbuilding: countedEn('outbuilding'),
    business: countedEn('business unit'),
  },
  natures: {
    offPlan: 'Off-plan sale',
    buildingLand: 'Sold as building land',
    auction: 'Auction',
    exchange: 'Exchange',
    expropriation: 'Expropriation',
    other: 'Other transfer',
  },
  noPrice: 'Price not published',
  rooms: countedEn('room'),
  land: (area: string) => `${area} of land`,
  severalPlots: (count: number) => `This sale covers ${count} plots.`,
  plots: countedEn('plot'),
  formerPlot: (ref: string) =>
    `Sold as plot ${ref}, since divided, merged or renumbered.`,
  period: (from: string, to: string) =>
    `The source covers sales from ${from} to ${to}.`,
  provisional:
    'Provisional list: a sale may include more than is shown, so no price per m² is given.',
  provisionalNone: 'Provisional answer: recent sales may be missing.',
  suspectPrice:
    'A price far below those nearby is often for a share or a small part of the home, or a life annuity.',
  nearby: {
    heading: 'Prices nearby',
    titles: {house: 'Houses, median', flat: 'Flats, median'},
    middleHalf: (low: string, high: string) =>
      `The middle half sold for ${low} to ${high}.`,
    basis: (count: string, radius: string, from: string, to: string) =>
      `${count} sales within ${radius}, ${from} to ${to}.`,
    caveat: 'Past prices around the plot, not a valuation of it.',
  },
};

const fr: typeof en = {
  properties: {
    house: 'Maison',
    flat: 'Appartement',
    outbuilding: 'Dépendance',
    business: 'Local d’activité',
    land: 'Terrain',
    mixed: 'Plusieurs biens',
    unknown: 'Bien non précisé',
  },
  units: {
    house: countedFr('maison'),
    flat: countedFr('appartement'),
    outbuilding: countedFr('dépendance'),
    business: countedFr('local d’activité', 'locaux d’activité'),
  },
  natures: {
    offPlan: 'Vente sur plan',
    buildingLand: 'Vente de terrain à bâtir',
    auction: 'Adjudication',
    exchange: 'Échange',
    expropriation: 'Expropriation',
    other: 'Autre mutation',
  },
  noPrice: 'Prix non publié',
  rooms: countedFr('pièce'),
  land: area => `${area} de terrain`,
  severalPlots: count => `Cette vente porte sur ${count} parcelles.`,
  plots: countedFr('parcelle'),
  formerPlot: ref =>
    `Vente de la parcelle ${ref}, depuis divisée, réunie ou renumérotée.`,
  period: (from, to) => `La source couvre les ventes du ${from} au ${to}.`,
  provisional:
    'Liste provisoire : une vente peut comprendre d’autres biens, d’où l’absence de prix au m².',
  provisionalNone: 'Réponse provisoire : des ventes récentes peuvent manquer.',
  suspectPrice:
    'Un prix très inférieur à ceux des alentours correspond souvent à une quote-part, à une petite partie du logement ou à un viager.',
  nearby: {
    heading: 'Prix aux alentours',
    titles: {house: 'Maisons, prix médian', flat: 'Appartements, prix médian'},
    middleHalf: (low, high) => `Une vente sur deux entre ${low} et ${high}.`,
    basis: (count, radius, from, to) =>
      `${count} ventes dans un rayon de ${radius}, entre ${from} et ${to}.`,
    caveat: 'Des prix constatés autour de la parcelle, pas une estimation.',
  },
};

export const SALES_TEXT = {en, fr};
