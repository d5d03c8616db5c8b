import {boundsAround, metresPerDegree} from '@lopin/domain/geo';
import {distanceToOutlineM} from '../../../server/geometry/outline';
import {CONTEXT_FILES, type NoiseArea} from '../contextFiles';
import type {Provider} from '../startSources';
import {featureFile} from './featureFiles';
import {parametersOf, sendException} from './ogc';

/** A pixel at 1:25,000. Any finer, and the provider finds nothing. */
const FINEST_PIXEL_DEGREES = 6.3e-5;
const BUFFER_PIXELS = 3;

/** The noise plans' WMS: it gives the zones near a pixel, not only those under it. */
export const noiseProvider =
  (dataDir: string): Provider =>
  routes => {
    const zonesIn = featureFile<NoiseArea>(dataDir, CONTEXT_FILES.noise);

    routes.get('/', (request, reply) => {
      const {REQUEST, QUERY_LAYERS, CRS, BBOX, WIDTH, HEIGHT, I, J} =
        parametersOf(request);
      if (
        REQUEST !== 'GetFeatureInfo' ||
        QUERY_LAYERS !== 'dgac_peb_plan_wmsv' ||
        CRS !== 'EPSG:4326'
      ) {
        return sendException(reply, 'InvalidParameterValue');
      }
      const [south, west, north, east] = JSON.parse(`[${BBOX}]`);
      const pixel = (east - west) / Number(WIDTH);
      const point = {
        lat: north - ((Number(J) + 0.5) * (north - south)) / Number(HEIGHT),
        lon: west + (Number(I) + 0.5) * pixel,
      };
      const reachM = BUFFER_PIXELS * pixel * metresPerDegree(point.lat).lat;
      const features = zonesIn(boundsAround(point, reachM)).filter(
        ({geometry}) =>
          pixel >= FINEST_PIXEL_DEGREES &&
          distanceToOutlineM(geometry, point) <= reachM,
      );
      return {
        type: 'FeatureCollection',
        features,
        totalFeatures: 'unknown',
        numberReturned: features.length,
      };
    });
  };
