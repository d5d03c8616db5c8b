/** Where each public source lives. A setting can replace any of them. */
export const PUBLIC_SOURCE_URLS = {
  boundaries: 'https://contours-administratifs.s3.rbx.io.cloud.ovh.net',
  cadastre: 'https://cadastre.data.gouv.fr/data/etalab-cadastre',
  addresses: 'https://plateforme.adresse.data.gouv.fr/ban',
  geocoder: 'https://data.geopf.fr/geocodage',
  salesFiles: 'https://www.data.gouv.fr/api/1',
  salesApi: 'https://dvf-api.data.gouv.fr',
  certificates: 'https://data.ademe.fr/data-fair/api/v1',
  georisques: 'https://www.georisques.gouv.fr/api/v1',
  riskMaps: 'https://www.georisques.gouv.fr/services',
  planning: 'https://data.geopf.fr/wfs/ows',
  noise: 'https://data.geopf.fr/wms-v/ows',
};

export type SourceUrls = typeof PUBLIC_SOURCE_URLS;
export type SourceName = keyof SourceUrls;
export const SOURCE_NAMES = Object.keys(PUBLIC_SOURCE_URLS) as SourceName[];

export const mapSources = (urlOf: (name: SourceName) => string) =>
  Object.fromEntries(
    SOURCE_NAMES.map(name => [name, urlOf(name)]),
  ) as SourceUrls;

/** `salesApi` is set by `LOPIN_SOURCE_SALES_API`. */
export const sourceVariable = (name: SourceName): string =>
  `LOPIN_SOURCE_${name.replace(/[A-Z]/g, '_$&').toUpperCase()}`;
