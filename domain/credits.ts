const OPEN_LICENCE = {
  licence: 'Licence Ouverte 2.0',
  licenceUrl: 'https://www.etalab.gouv.fr/licence-ouverte-open-licence/',
};

/** Each producer as its licence asks to be named, with the data set's page. */
export const CREDITS = {
  registry: {
    name: 'DGFiP / Etalab, Cadastre',
    url: 'https://cadastre.data.gouv.fr/datasets/cadastre-etalab',
    ...OPEN_LICENCE,
  },
  addresses: {
    name: 'Base Adresse Nationale / IGN',
    url: 'https://adresse.data.gouv.fr',
    ...OPEN_LICENCE,
  },
  sales: {
    name: 'DGFiP / Etalab, DVF géolocalisées',
    url: 'https://www.data.gouv.fr/datasets/demandes-de-valeurs-foncieres-geolocalisees',
    ...OPEN_LICENCE,
  },
  energy: {
    name: 'ADEME, DPE',
    url: 'https://data.ademe.fr/datasets/dpe03existant',
    ...OPEN_LICENCE,
  },
  risks: {
    name: 'Géorisques / BRGM',
    url: 'https://www.georisques.gouv.fr',
    ...OPEN_LICENCE,
  },
  noise: {
    name: 'DGAC / Géoplateforme, PEB',
    url: 'https://www.data.gouv.fr/datasets/plan-dexposition-au-bruit-peb',
    ...OPEN_LICENCE,
  },
  planning: {
    name: 'Géoportail de l’urbanisme',
    url: 'https://www.geoportail-urbanisme.gouv.fr',
    ...OPEN_LICENCE,
  },
  boundaries: {
    name: 'IGN Admin Express / INSEE',
    url: 'https://www.data.gouv.fr/datasets/contours-administratifs',
    ...OPEN_LICENCE,
  },
  roads: {
    name: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
    licence: 'ODbL 1.0',
    licenceUrl: 'https://opendatacommons.org/licenses/odbl/1-0/',
  },
} as const;
export type CreditName = keyof typeof CREDITS;
