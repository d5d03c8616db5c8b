import type en from '../en/map';

export default {
  label: 'Carte des parcelles',
  search: {
    label: 'Rechercher sur la carte',
    placeholder: 'Adresse, ville, parcelle',
    tooLong: 'Ce texte est trop long : {{max}} caractères au plus.',
    listingDetail: 'Collez son lien ici, ou saisissez ses chiffres',
  },
  locate: 'Me localiser',
  status: {
    locationOff: 'Localisation désactivée',
    locationFailed: 'Position introuvable',
    tooFar: 'Zoomez pour voir les parcelles',
    loading: 'Chargement du secteur…',
    unavailable: 'Données de carte indisponibles',
    offline: 'Hors ligne',
    finding: 'Recherche de la parcelle…',
  },
  noPlot:
    'Aucune parcelle ici. Les routes et les rivières ne sont pas cadastrées.',
  noPlotAtAddress:
    'Aucune parcelle n’est rattachée à cette adresse. Touchez celle qui vous intéresse.',
  layers: {
    title: 'Couches de la carte',
    base: 'Fond de carte',
    plain: 'Plan',
    aerial: 'Vue aérienne',
    registry: 'Cadastre',
    energy: 'Diagnostics (DPE)',
    risks: 'Risques',
    planning: 'Urbanisme',
    source: 'Source : {{name}}',
  },
  about: {
    registry: 'Parcelles, bâtiments et piscines',
    energy: 'Le DPE le plus récent de chaque parcelle',
    risks: 'Zones inondables cartographiées et sols argileux',
    planning: 'Zones du document d’urbanisme',
  },
  legend: {
    boundary: 'Limite',
    building: 'Bâtiment',
    pool: 'Piscine',
    flood: 'Zone de crue centennale',
    clay: 'Argile : plus foncé, plus exposé',
    U: 'U urbaine',
    AU: 'AU à urbaniser',
    A: 'A agricole',
    N: 'N naturelle',
    other: 'Autre',
  },
} satisfies typeof en;
