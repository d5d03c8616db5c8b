import {distanceM, type Point} from '@lopin/domain/geo';
import {distanceToOutlineM} from '../geometry/outline';
import {uniqueBy} from '../sources/contextFields';
import type {Placed} from '../sources/georisquesSites';

const METRES_PER_DEGREE = 100_000;

/**
 * A circle that holds every site within `radiusM` of any point in one cell of a
 * grid, so that neighbouring plots share one call.
 */
export const cellAround = ({lat, lon}: Point, radiusM: number) => {
  const side = radiusM / METRES_PER_DEGREE;
  const [row, column] = [Math.round(lat / side), Math.round(lon / side)];
  const centre = {lat: row * side, lon: column * side};
  const corner = {lat: centre.lat + side / 2, lon: centre.lon + side / 2};
  return {
    key: `${radiusM}/${row}/${column}`,
    centre,
    radiusM: radiusM + distanceM(centre, corner),
  };
};

const distanceTo = ({place}: Placed<object>, point: Point) =>
  place &&
  Math.round(
    'type' in place
      ? distanceToOutlineM(place, point)
      : distanceM(place, point),
  );

/** Nearest first. A site that the source gave no position is kept, last. */
export const sitesWithin = <Site>(
  records: Placed<Site>[],
  point: Point,
  radiusM: number,
) => {
  const near = records
    .map(record => ({...record, metres: distanceTo(record, point)}))
    .filter(({metres}) => (metres ?? 0) <= radiusM)
    .sort((a, b) => (a.metres ?? radiusM + 1) - (b.metres ?? radiusM + 1));
  return uniqueBy(near, record => record.siteId ?? record).map(
    ({site, metres}) => ({...site, distanceM: metres}),
  );
};
