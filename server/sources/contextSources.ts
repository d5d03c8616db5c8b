import type {SourceUrls} from './baseUrls';
import {createGeorisques} from './georisques';
import {createNoise} from './noise';
import {createPlanning} from './planning';
import {createRiskMaps} from './riskMaps';

export const createContextSources = (urls: SourceUrls) => ({
  georisques: createGeorisques(urls.georisques),
  noise: createNoise(urls.noise),
  planning: createPlanning(urls.planning),
  riskMaps: createRiskMaps(urls.riskMaps),
});

export type ContextSources = ReturnType<typeof createContextSources>;
