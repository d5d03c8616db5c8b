import {countedEn, countedFr} from './plurals';

const en = {
  titles: {
    clay: 'Clay shrink-swell',
    radon: 'Radon potential',
    seismic: 'Seismic zone',
    flood: 'Flood zone',
    cavities: 'Underground cavities',
    preventionPlans: 'Risk prevention plans',
    disasters: 'Natural disaster orders',
    sevesoSites: 'Seveso sites',
    pollutedSites: 'Polluted or former industrial sites',
  },
  notMapped: 'Not mapped',
  notMappedMeaning: 'The source says nothing of this place.',
  outOf: (step: number, steps: number) => `${step} of ${steps}`,
  clay: {none: 'None mapped', low: 'Low', medium: 'Medium', high: 'High'},
  clayNone: 'The plot’s centre is outside the mapped clay zones.',
  claySoilStudy: 'Selling building land here requires a soil study.',
  radon: [
    'Low: the ground gives off little of this radioactive gas.',
    'Low, but faults or old workings can help this radioactive gas rise.',
    'Significant: measuring this radioactive gas indoors is advisable.',
  ],
  seismic: [
    'Very low seismicity.',
    'Low seismicity.',
    'Moderate seismicity.',
    'Medium seismicity.',
    'High seismicity.',
  ],
  toDisclose: 'It must appear in the seller’s risk statement.',
  floodYes: 'In a flood zone',
  floodNo: 'No mapped flood zone',
  floodNoMeaning:
    'Flood maps cover only part of the country, so flooding is not ruled out.',
  floodFrequencies: {
    frequent: 'Frequent floods reach the plot’s centre.',
    medium: 'A flood of about once in a century reaches the plot’s centre.',
    rare: 'A rare, extreme flood reaches the plot’s centre.',
  },
  noneRecorded: 'None recorded',
  within: (radius: string) => `Recorded within ${radius} of the plot’s centre.`,
  noneWithin: (radius: string) =>
    `The inventory lists none within ${radius} of the plot’s centre.`,
  unnamed: 'Unnamed site',
  tiers: {upper: 'Upper tier', lower: 'Lower tier'},
  pollution: {
    polluted: 'Known or suspected pollution',
    formerActivity: 'Former activity, pollution not established',
  },
  planKinds: {
    natural: 'Natural risk',
    technological: 'Technological risk',
    mining: 'Mining risk',
  },
  plansScope: 'For the whole municipality: a plan may not reach this plot.',
  municipalityWide: 'For the whole municipality.',
  orders: countedEn('order'),
  latest: (month: string) => `latest event in ${month}`,
  siteRecord: 'See the record',
};

const fr: typeof en = {
  titles: {
    clay: 'Retrait-gonflement des argiles',
    radon: 'Potentiel radon',
    seismic: 'Zone sismique',
    flood: 'Zone inondable',
    cavities: 'Cavités souterraines',
    preventionPlans: 'Plans de prévention des risques',
    disasters: 'Arrêtés de catastrophe naturelle',
    sevesoSites: 'Sites Seveso',
    pollutedSites: 'Sites pollués ou anciens sites industriels',
  },
  notMapped: 'Non cartographié',
  notMappedMeaning: 'La source ne dit rien de cet endroit.',
  outOf: (step, steps) => `${step} sur ${steps}`,
  clay: {none: 'Hors zone', low: 'Faible', medium: 'Moyen', high: 'Fort'},
  clayNone:
    'Le centre de la parcelle est hors des zones argileuses cartographiées.',
  claySoilStudy: 'Vendre un terrain à bâtir ici impose une étude de sol.',
  radon: [
    'Faible : le sous-sol émet peu de ce gaz radioactif.',
    'Faible, mais des failles ou d’anciens ouvrages peuvent faire remonter ce gaz radioactif.',
    'Significatif : il est conseillé de mesurer ce gaz radioactif dans le logement.',
  ],
  seismic: [
    'Sismicité très faible.',
    'Sismicité faible.',
    'Sismicité modérée.',
    'Sismicité moyenne.',
    'Sismicité forte.',
  ],
  toDisclose: 'À mentionner dans l’état des risques du vendeur.',
  floodYes: 'En zone inondable',
  floodNo: 'Aucune cartographiée',
  floodNoMeaning:
    'Les cartes ne couvrent qu’une partie du territoire : une inondation n’est pas exclue.',
  floodFrequencies: {
    frequent: 'Des crues fréquentes atteignent le centre de la parcelle.',
    medium: 'Une crue d’ordre centennal atteint le centre de la parcelle.',
    rare: 'Une crue rare et extrême atteint le centre de la parcelle.',
  },
  noneRecorded: 'Rien de recensé',
  within: radius =>
    `Dans un rayon de ${radius} autour du centre de la parcelle.`,
  noneWithin: radius =>
    `L’inventaire ne signale rien à moins de ${radius} du centre de la parcelle.`,
  unnamed: 'Site sans nom',
  tiers: {upper: 'Seuil haut', lower: 'Seuil bas'},
  pollution: {
    polluted: 'Pollution avérée ou suspectée',
    formerActivity: 'Ancienne activité, pollution non établie',
  },
  planKinds: {
    natural: 'Risque naturel',
    technological: 'Risque technologique',
    mining: 'Risque minier',
  },
  plansScope:
    'Pour toute la commune : un plan peut ne pas concerner cette parcelle.',
  municipalityWide: 'Pour toute la commune.',
  orders: countedFr('arrêté'),
  latest: month => `dernier événement en ${month}`,
  siteRecord: 'Voir la fiche',
};

export const GEOHAZARD_TEXT = {en, fr};
