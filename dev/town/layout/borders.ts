import type {Position, Ring} from '@lopin/domain/geo';
import {Delaunay} from 'd3-delaunay';
import {areaOf} from './plane';

/** The land nearest to each centre, within a square reaching `limitM` from the origin. */
export const bordersAround = (centres: Position[], limitM: number): Ring[] =>
  [
    ...Delaunay.from(centres)
      .voronoi([-limitM, -limitM, limitM, limitM])
      .cellPolygons(),
  ].map(polygon => {
    const ring = polygon.slice(1).map(([x, y]): Position => [x, y]);
    return areaOf(ring) > 0 ? ring : ring.reverse();
  });
