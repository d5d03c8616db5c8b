import type {Rating} from '@lopin/domain/energy';
import {
  polygonsOf,
  type Bounds,
  type Outline,
  type Point,
} from '@lopin/domain/geo';
import {decodeOutline} from '../../geometry/twkb';
import {MEETS_BOUNDS, type Db} from '../database';
import {refOfPlotId} from '../ids';
import {IS_CURRENT} from './certificates';
import type {ZoneFacts} from './zones';

export type PlotShape = {
  cadastralRef: string;
  outline: Outline;
  centroid: Point;
  /** From the centroid to the nearest edge: the room for a label. */
  clearanceM: number;
};
export type RatedShape = PlotShape & {energyClass: Rating};
export type ZoneShape = ZoneFacts & {outline: Outline};

type PlotRow = Point & {id: number; clearanceM: number; outline: Buffer};

const PLOT_COLUMNS =
  'plots.id, plots.lat, plots.lon, clearance_dm / 10.0 AS clearanceM, outline';

const toPlotShape = (row: PlotRow): PlotShape => ({
  cadastralRef: refOfPlotId(row.id),
  outline: decodeOutline(row.outline),
  centroid: {lat: row.lat, lon: row.lon},
  clearanceM: row.clearanceM,
});

const unbundle = (bytes: Buffer): Outline[] =>
  polygonsOf(decodeOutline(bytes)).map(coordinates => ({
    type: 'Polygon',
    coordinates,
  }));

/** What lies in or just beyond given bounds, for tiles and plans. */
export const shapeQueries = (db: Db) => {
  const plots = db.prepare<Bounds, PlotRow>(
    `SELECT ${PLOT_COLUMNS} FROM plot_bounds CROSS JOIN plots USING (id)
     WHERE ${MEETS_BOUNDS}`,
  );
  const ratedPlots = db.prepare<
    Bounds & {today: string},
    PlotRow & {energyClass: Rating}
  >(
    `SELECT ${PLOT_COLUMNS}, energy_class AS energyClass
     FROM plot_bounds
       CROSS JOIN certificates ON certificates.id = (
         SELECT min(id) FROM certificates WHERE plot_id = plot_bounds.id AND ${IS_CURRENT})
       CROSS JOIN plots ON plots.id = plot_bounds.id
     WHERE ${MEETS_BOUNDS}`,
  );
  const structures = db
    .prepare<Bounds & {isPool: number}, Buffer>(
      `SELECT outline FROM structure_bounds CROSS JOIN structures USING (id)
       WHERE ${MEETS_BOUNDS} AND is_pool = :isPool`,
    )
    .pluck();
  // A zone that crosses a border is stored by both municipalities.
  const zones = db.prepare<Bounds, {facts: string; outline: Buffer}>(
    `SELECT facts, outline FROM zone_bounds CROSS JOIN zones USING (id)
     WHERE ${MEETS_BOUNDS} GROUP BY outline`,
  );

  return {
    plotsIn: (bounds: Bounds): PlotShape[] =>
      plots.all(bounds).map(toPlotShape),

    /** Plots with a current certificate, and the class of the newest. */
    ratedPlotsIn: (bounds: Bounds, today: string): RatedShape[] =>
      ratedPlots
        .all({...bounds, today})
        .map(row => ({...toPlotShape(row), energyClass: row.energyClass})),

    buildingsIn: (bounds: Bounds): Outline[] =>
      structures.all({...bounds, isPool: 0}).flatMap(unbundle),

    poolsIn: (bounds: Bounds): Outline[] =>
      structures.all({...bounds, isPool: 1}).flatMap(unbundle),

    zonesIn: (bounds: Bounds): ZoneShape[] =>
      zones.all(bounds).map(({facts, outline}) => ({
        ...(JSON.parse(facts) as ZoneFacts),
        outline: decodeOutline(outline),
      })),
  };
};
