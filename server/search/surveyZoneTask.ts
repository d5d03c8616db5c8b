import {
  boundsOfPositions,
  metresPerDegree,
  type Outline,
  type Point,
} from '@lopin/domain/geo';
import {BORDER_MARGIN_M} from '../atlas/read/municipalities';
import {workerAtlas} from '../atlas/reader';
import {containsPoint, distanceToOutlineM} from '../geometry/outline';
import type {SearchArea} from './query/searchJob';
import {edgesOf, packZone, unpackZone} from './zoneShape';

// `distanceToOutlineM` flattens the earth around the origin, which is under 1% off across a zone.
const PROJECTION_SLACK = 0.99;

/** Finds the municipalities that may hold a plot of the zone, nearest first. */
const surveyZone = (input: {outline: Outline; origin: Point}): SearchArea => {
  const atlas = workerAtlas();
  const packed = packZone(input.outline);
  const zone = unpackZone(packed);
  const corner = {lon: packed.ends[0]!, lat: packed.ends[1]!};
  const scale = metresPerDegree(input.origin.lat);
  const margin = {
    lon: BORDER_MARGIN_M / scale.lon,
    lat: BORDER_MARGIN_M / scale.lat,
  };

  const meetsZone = (centre: Point, outline: Outline) =>
    zone.contains(centre) ||
    containsPoint(outline, corner) ||
    edgesOf(outline).some(
      ([[lon, lat], to]) =>
        zone.contains({lon, lat}) ||
        zone.hasEdgeNear(boundsOfPositions([[lon, lat], to]), margin),
    );

  const {west, south, east, north} = packed.bounds;
  const municipalities = atlas
    .municipalitiesIn({
      west: west - margin.lon,
      south: south - margin.lat,
      east: east + margin.lon,
      north: north + margin.lat,
    })
    .flatMap(({code, centre}) => {
      const outline = atlas.municipalityOutline(code);
      return outline && meetsZone(centre, outline)
        ? [{code, distanceM: distanceToOutlineM(outline, input.origin)}]
        : [];
    })
    .sort((one, other) => one.distanceM - other.distanceM);

  return {
    codes: municipalities.map(({code}) => code),
    zone: {
      ...packed,
      origin: input.origin,
      nearestPlotM: municipalities.map(({distanceM}) =>
        Math.max(0, distanceM * PROJECTION_SLACK - BORDER_MARGIN_M),
      ),
    },
  };
};

export default surveyZone;
