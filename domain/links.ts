import type {Plot} from './plot';

type Located = Pick<Plot, 'cadastralRef' | 'centroid'>;

const APP_SCHEME = 'lopin://';

export const plotLink = (cadastralRef: string) =>
  `${APP_SCHEME}plot/${cadastralRef}`;

export const registryMapUrl = ({cadastralRef, centroid}: Located) =>
  `https://cadastre.data.gouv.fr/map?parcelleId=${cadastralRef}#18/${centroid.lat}/${centroid.lon}`;

export const salesMapUrl = ({cadastralRef, centroid}: Located) =>
  `https://explore.data.gouv.fr/fr/immobilier?onglet=carte&level=parcelle&code=${cadastralRef}&lat=${centroid.lat}&lng=${centroid.lon}&zoom=18`;

export const planningMapUrl = ({centroid: {lat, lon}}: Located) =>
  `https://www.geoportail-urbanisme.gouv.fr/map/#tile=1&zoom=18&lon=${lon}&lat=${lat}&mlon=${lon}&mlat=${lat}`;

export const certificateUrl = (certificateId: string) =>
  `https://observatoire-dpe-audit.ademe.fr/afficher-dpe/${encodeURIComponent(certificateId)}`;
