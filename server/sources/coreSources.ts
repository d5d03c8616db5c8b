import {createAddresses} from './addresses';
import type {SourceUrls} from './baseUrls';
import {createBoundaries} from './boundaries';
import {createCadastre} from './cadastre';
import {createCertificates} from './certificates';
import {createGeocoder} from './geocoder';
import {LIMIT_SHARES} from './providerQueue';
import {createSalesApi} from './salesApi';
import {createSalesFiles} from './salesFiles';

export const createCoreSources = (
  urls: SourceUrls,
  limitShare = LIMIT_SHARES.requests,
) => ({
  boundaries: createBoundaries(urls.boundaries),
  cadastre: createCadastre(urls.cadastre),
  addresses: createAddresses(urls.addresses),
  geocoder: createGeocoder(urls.geocoder),
  salesFiles: createSalesFiles(urls.salesFiles),
  salesApi: createSalesApi(urls.salesApi),
  certificates: createCertificates(urls.certificates, limitShare),
});

export type CoreSources = ReturnType<typeof createCoreSources>;
