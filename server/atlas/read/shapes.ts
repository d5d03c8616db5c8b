import type {Rating} from '@lopin/domain/energy';
import type {Bounds, Outline, Point} from '@lopin/domain/geo';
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
export type RatedShape = {outline: Outline; energyClass: Rating};
export type ZoneShape = ZoneFacts & {outline: Outline};

type Encoded<Row> = Row & {outline: Buffer};

/** What lies in given bounds, for tiles and plans. */
export const shapeQueries = (db: Db) => {
  const plots = db.prepare<
    Bounds,
    Encoded<Point & {id: number; clearanceM: number}>
  >(
    `SELECT id, lat, lon, clearance_dm / 10.0 AS clearanceM, outline
     FROM plot_bounds CROSS JOIN plots USING (id) WHERE ${MEETS_BOUNDS}`,
  );
  const ratedPlots = db.prepare<
    Bounds & {today: string},
    Encoded<{energyClass: Rating}>
  >(
    `SELECT outline, energy_class AS energyClass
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
  const zones = db.prepare<Bounds, Encoded<{facts: string}>>(
    `SELECT facts, outline FROM zone_bounds CROSS JOIN zones USING (id)
     WHERE ${MEETS_BOUNDS} GROUP BY outline`,
  );

  return {
    plotsIn: (bounds: Bounds): PlotShape[] =>
      plots.all(bounds).map(({id, lat, lon, clearanceM, outline}) => ({
        cadastralRef: refOfPlotId(id),
        outline: decodeOutline(outline),
        centroid: {lat, lon},
        clearanceM,
      })),

    /** Plots with a current certificate, and the class of the newest. */
    ratedPlotsIn: (bounds: Bounds, today: string): RatedShape[] =>
      ratedPlots.all({...bounds, today}).map(({outline, energyClass}) => ({
        outline: decodeOutline(outline),
        energyClass,
      })),

    buildingsIn: (bounds: Bounds): Outline[] =>
      structures.all({...bounds, isPool: 0}).map(decodeOutline),

    poolsIn: (bounds: Bounds): Outline[] =>
      structures.all({...bounds, isPool: 1}).map(decodeOutline),

    zonesIn: (bounds: Bounds): ZoneShape[] =>
      zones.all(bounds).map(({facts, outline}) => ({
        ...(JSON.parse(facts) as ZoneFacts),
        outline: decodeOutline(outline),
      })),
  };
};
