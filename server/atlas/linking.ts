import type {LinkMethod} from '@lopin/domain/energy';
import {boundsAround, type Bounds, type Point} from '@lopin/domain/geo';
import {areaM2, distanceToOutlineM} from '../geometry/outline';
import {decodeOutline} from '../geometry/twkb';
import {MEETS_BOUNDS, type Db} from './database';
import {idRangeOf, plotIdOf, type IdRange} from './ids';

/** Further from a house-number point, a plot is more often a neighbour's. */
export const MAX_NEAREST_M = 15;

type LinkablePlot = {
  id: number;
  building_count: number | null;
  outline: Buffer;
};

/** The plots of one municipality, on disk or about to be. */
export type PlotFinder<Plot = LinkablePlot> = {
  byId: (id: number) => Plot | undefined;
  meeting: (bounds: Bounds) => Plot[];
};

export type Link = {plot_id: number; link_method: LinkMethod};

/** Neighbours are left out, so that a link does not depend on what else is loaded. */
export const storedPlots = (db: Db, communeCode: string): PlotFinder => {
  const range = idRangeOf(communeCode);
  const columns = 'id, building_count, outline';
  const isOwn = 'id BETWEEN :first AND :last';
  const byId = db.prepare<IdRange & {id: number}, LinkablePlot>(
    `SELECT ${columns} FROM plots WHERE id = :id AND ${isOwn}`,
  );
  const meeting = db.prepare<IdRange & Bounds, LinkablePlot>(
    `SELECT ${columns} FROM plot_bounds CROSS JOIN plots USING (id)
     WHERE ${MEETS_BOUNDS} AND ${isOwn}`,
  );
  return {
    byId: id => byId.get({id, ...range}),
    meeting: bounds => meeting.all({...bounds, ...range}),
  };
};

/** Where plots overlap, as when a hole was left undrawn, the smaller comes first. */
export const nearestFirst = <Plot extends {id: number; outline: Buffer}>(
  plots: Plot[],
  point: Point,
  radiusM: number,
) =>
  plots
    .map(plot => {
      const outline = decodeOutline(plot.outline);
      return {plot, outline, distanceM: distanceToOutlineM(outline, point)};
    })
    .filter(({distanceM}) => distanceM <= radiusM)
    .sort(
      (one, other) =>
        one.distanceM - other.distanceM ||
        areaM2(one.outline) - areaM2(other.outline) ||
        one.plot.id - other.plot.id,
    );

const around = (plots: PlotFinder, point: Point, radiusM: number) =>
  nearestFirst(plots.meeting(boundsAround(point, radiusM)), point, radiusM);

// Where the registry publishes no buildings, any plot may be built.
const mayBeBuilt = ({plot}: {plot: LinkablePlot}) => plot.building_count !== 0;

/** Those of an address's declared plots that are still on the plan. */
export const declaredPlots = (plots: PlotFinder, refs: string[]) =>
  [...new Set(refs)].flatMap(ref => plots.byId(plotIdOf(ref)) ?? []);

/** The plot of a house number: declared, else under its point, else the nearest built one. */
export const linkHouseNumber = (
  plots: PlotFinder,
  point: Point,
  declared: LinkablePlot[] = [],
): Link | null => {
  const own = nearestFirst(declared, point, Infinity);
  // A house and its garden may be two plots, with the point at the garden gate.
  const home = own.find(mayBeBuilt) ?? own[0];
  if (home) {
    return {plot_id: home.plot.id, link_method: 'declared'};
  }
  const [under] = around(plots, point, 0);
  if (under) {
    return {plot_id: under.plot.id, link_method: 'point'};
  }
  const nearest = around(plots, point, MAX_NEAREST_M).find(mayBeBuilt);
  return nearest ? {plot_id: nearest.plot.id, link_method: 'nearest'} : null;
};
