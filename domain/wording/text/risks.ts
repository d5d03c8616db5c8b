import type {RiskItem} from '../../risk';

type Risks = Record<
  Exclude<RiskItem['code'], 'other'>,
  [name: string, meaning: string]
>;

const risksEn: Risks = {
  flood: ['Flood', 'A river or heavy rain can flood the area.'],
  groundwater: [
    'Rising groundwater',
    'Groundwater can rise into cellars and foundations.',
  ],
  coastalFlood: ['Coastal flooding', 'The sea can flood the area in a storm.'],
  earthquake: ['Earthquake', 'Building rules depend on the seismic zone.'],
  groundMovement: [
    'Ground movement',
    'The ground can slide, sink or collapse.',
  ],
  coastalErosion: ['Coastal erosion', 'The shoreline is moving inland.'],
  clay: [
    'Clay soil',
    'Clay shrinks and swells with the seasons, which can crack walls.',
  ],
  avalanche: ['Avalanche', 'Avalanches can reach the area.'],
  wildfire: [
    'Wildfire',
    'Fire can spread here, and clearing undergrowth may be compulsory.',
  ],
  volcano: ['Volcano', 'An eruption can affect the area.'],
  storm: ['High winds', 'Violent winds can damage roofs and buildings.'],
  radon: [
    'Radon',
    'A natural radioactive gas from the ground can build up indoors.',
  ],
  industry: [
    'Industrial risk',
    'A regulated industrial or farming site lies nearby.',
  ],
  nuclear: [
    'Nuclear risk',
    'An accident at a nuclear site could affect the area.',
  ],
  pipeline: ['Pipeline', 'A gas, oil or chemical pipeline runs nearby.'],
  dangerousGoods: [
    'Dangerous goods',
    'Dangerous goods are carried through the area.',
  ],
  soilPollution: [
    'Soil pollution',
    'A past or present activity nearby may have polluted the soil.',
  ],
  dam: ['Dam failure', 'The area could flood if a dam gave way.'],
  mining: ['Former mining', 'Old mine workings can make the ground unstable.'],
};

const risksFr: Risks = {
  flood: [
    'Inondation',
    'Un cours d’eau ou de fortes pluies peuvent inonder le secteur.',
  ],
  groundwater: [
    'Remontée de nappe',
    'L’eau souterraine peut atteindre les caves et les fondations.',
  ],
  coastalFlood: [
    'Submersion marine',
    'La mer peut inonder le secteur lors d’une tempête.',
  ],
  earthquake: [
    'Séisme',
    'Les règles de construction dépendent de la zone sismique.',
  ],
  groundMovement: [
    'Mouvement de terrain',
    'Le sol peut glisser, s’affaisser ou s’effondrer.',
  ],
  coastalErosion: [
    'Recul du trait de côte',
    'Le rivage recule vers les terres.',
  ],
  clay: [
    'Sol argileux',
    'L’argile se rétracte et gonfle au fil des saisons, ce qui peut fissurer les murs.',
  ],
  avalanche: ['Avalanche', 'Des avalanches peuvent atteindre le secteur.'],
  wildfire: [
    'Feu de forêt',
    'Un incendie peut se propager ici, et le débroussaillement peut être obligatoire.',
  ],
  volcano: ['Volcan', 'Une éruption peut toucher le secteur.'],
  storm: [
    'Vents violents',
    'Le vent peut endommager les toitures et les bâtiments.',
  ],
  radon: [
    'Radon',
    'Un gaz radioactif naturel venu du sol peut s’accumuler à l’intérieur.',
  ],
  industry: [
    'Risque industriel',
    'Une installation industrielle ou agricole classée se trouve à proximité.',
  ],
  nuclear: [
    'Risque nucléaire',
    'Un accident sur un site nucléaire pourrait toucher le secteur.',
  ],
  pipeline: [
    'Canalisation',
    'Une conduite de gaz, d’hydrocarbures ou de produits chimiques passe à proximité.',
  ],
  dangerousGoods: [
    'Matières dangereuses',
    'Des matières dangereuses transitent par le secteur.',
  ],
  soilPollution: [
    'Pollution des sols',
    'Une activité voisine, passée ou présente, a pu polluer le sol.',
  ],
  dam: [
    'Rupture de barrage',
    'Le secteur pourrait être inondé si un barrage cédait.',
  ],
  mining: [
    'Risque minier',
    'D’anciens travaux miniers peuvent rendre le sol instable.',
  ],
};

const en = {
  risks: risksEn,
  levels: {low: 'Low', medium: 'Medium', high: 'High', unknown: 'Applies here'},
  atPlot: {
    natural: 'Natural, at the plot',
    technological: 'Technological, at the plot',
  },
  kinds: {natural: 'Natural', technological: 'Technological'},
  inMunicipality: 'Somewhere in the municipality',
  inMunicipalityNote:
    'Listed for the municipality, and not established at this plot. Some may still apply here.',
  noneAtPlot:
    'No risk is recorded at the plot’s centre. That does not prove that there is none.',
  municipalityOnly:
    'The source gave no answer for the plot itself. Only the municipality’s list is known, and any of its risks may apply here.',
  pointNote:
    'The source answers for the plot’s centre. The rest of the plot may differ.',
};

const fr: typeof en = {
  risks: risksFr,
  levels: {
    low: 'Faible',
    medium: 'Modéré',
    high: 'Important',
    unknown: 'S’applique ici',
  },
  atPlot: {
    natural: 'Naturels, sur la parcelle',
    technological: 'Technologiques, sur la parcelle',
  },
  kinds: {natural: 'Naturels', technological: 'Technologiques'},
  inMunicipality: 'Quelque part dans la commune',
  inMunicipalityNote:
    'Recensés dans la commune, sans être établis sur cette parcelle. Certains peuvent tout de même la concerner.',
  noneAtPlot:
    'Aucun risque n’est recensé au centre de la parcelle. Cela ne prouve pas qu’il n’y en a pas.',
  municipalityOnly:
    'La source n’a pas répondu pour la parcelle elle-même. Seule la liste de la commune est connue, et chacun de ses risques peut s’appliquer ici.',
  pointNote:
    'La source répond pour le centre de la parcelle. Le reste du terrain peut différer.',
};

export const RISK_TEXT = {en, fr};
