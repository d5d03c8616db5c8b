import {
  boundsOf,
  polygonsOf,
  type Bounds,
  type Outline,
  type Point,
  type Position,
} from '@lopin/domain/geo';
import Flatbush from 'flatbush';

export const edgesOf = (outline: Outline): [Position, Position][] =>
  polygonsOf(outline)
    .flat()
    .flatMap(ring =>
      ring
        .slice(1)
        .map((to, index): [Position, Position] => [ring[index]!, to]),
    );

/** A zone's thousands of edges, indexed once, in flat arrays that cross threads cheaply. */
export const packZone = (outline: Outline) => {
  const edges = edgesOf(outline);
  const tree = new Flatbush(edges.length);
  for (const [[x1, y1], [x2, y2]] of edges) {
    tree.add(
      Math.min(x1, x2),
      Math.min(y1, y2),
      Math.max(x1, x2),
      Math.max(y1, y2),
    );
  }
  tree.finish();
  return {
    bounds: boundsOf(outline),
    ends: Float64Array.from(edges.flat(2)),
    tree: tree.data,
  };
};

export type PackedZone = ReturnType<typeof packZone>;

export const unpackZone = ({ends, tree: treeData}: PackedZone) => {
  const tree = Flatbush.from(treeData);
  return {
    /** Inside means an odd number of edges due east. */
    contains: ({lon, lat}: Point): boolean => {
      const crossed = tree.search(lon, lat, Infinity, lat, edge => {
        const x1 = ends[4 * edge]!;
        const y1 = ends[4 * edge + 1]!;
        const x2 = ends[4 * edge + 2]!;
        const y2 = ends[4 * edge + 3]!;
        return (
          y1 > lat !== y2 > lat &&
          lon < x1 + ((lat - y1) * (x2 - x1)) / (y2 - y1)
        );
      });
      return crossed.length % 2 === 1;
    },
    hasEdgeNear: ({west, south, east, north}: Bounds, margin: Point): boolean =>
      tree.search(
        west - margin.lon,
        south - margin.lat,
        east + margin.lon,
        north + margin.lat,
      ).length > 0,
  };
};
