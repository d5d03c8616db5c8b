import {
  boundsAround,
  distanceM,
  type Bounds,
  type Point,
} from '@lopin/domain/geo';
import {containsPoint} from '../../../server/geometry/outline';
import {
  CONTEXT_FILES,
  type ClayArea,
  type Feature,
  type FloodArea,
  type MunicipalityRisks,
  type RiskSite,
} from '../contextFiles';
import {featureFile, lazyJson} from './featureFiles';

const under =
  <Area>(areasIn: (bounds: Bounds) => Feature<Area>[]) =>
  (point: Point): Area[] =>
    areasIn(boundsAround(point, 0))
      .filter(({geometry}) => containsPoint(geometry, point))
      .map(({properties}) => properties);

export const openRiskData = (dataDir: string) => {
  const clayIn = featureFile<ClayArea>(dataDir, CONTEXT_FILES.clay);
  const floodsIn = featureFile<FloodArea>(dataDir, CONTEXT_FILES.flood);
  const sites = lazyJson<RiskSite[]>(dataDir, CONTEXT_FILES.riskSites, []);
  return {
    clayIn,
    floodsIn,
    sites,
    municipalities: lazyJson<MunicipalityRisks[]>(
      dataDir,
      CONTEXT_FILES.municipalityRisks,
      [],
    ),
    floodsAt: under(floodsIn),
    /** 0 outside every clay area. */
    clayExposureAt: (point: Point) =>
      Math.max(0, ...under(clayIn)(point).map(({exposure}) => exposure)),
    sitesNear: (point: Point, radiusM: number) =>
      sites().filter(site => distanceM(site.point, point) <= radiusM),
  };
};

export type RiskData = ReturnType<typeof openRiskData>;
