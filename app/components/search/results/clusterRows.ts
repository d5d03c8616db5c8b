import {toPosition, type Point} from '@lopin/domain/geo';
import {toWorld} from '@lopin/domain/mercator';
import type {SearchRow} from '@lopin/domain/searchAnswer';

export type Cluster = {point: Point; rows: [SearchRow, ...SearchRow[]]};

const WORLD_SIZE = 256;
// In points: wider than a thumb, so that each pin can be tapped.
const PIN_SPACING = 52;
// From here on every row has its own pin, so that none stays out of reach.
const UNCLUSTERED_ZOOM = 19;

/** Gathers the rows whose pins would crowd each other, at the point of the first. */
export const clusterRows = (rows: SearchRow[], zoom: number): Cluster[] => {
  const spacing =
    zoom < UNCLUSTERED_ZOOM ? PIN_SPACING / (WORLD_SIZE * 2 ** zoom) : 0;
  const clusters: (Cluster & {x: number; y: number})[] = [];
  for (const row of rows) {
    if (!row.centroid) {
      continue;
    }
    const [x, y] = toWorld(toPosition(row.centroid));
    const near = clusters.find(
      cluster => (cluster.x - x) ** 2 + (cluster.y - y) ** 2 < spacing ** 2,
    );
    if (near) {
      near.rows.push(row);
    } else {
      clusters.push({x, y, point: row.centroid, rows: [row]});
    }
  }
  return clusters;
};
