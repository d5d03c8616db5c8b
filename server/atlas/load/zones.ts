import {
  boundsOf,
  boundsOfPositions,
  type Bounds,
  type Outline,
  type Position,
} from '@lopin/domain/geo';
import {MIN_ZONE_SHARE} from '@lopin/domain/planning';
import {indexByBounds} from '../../geometry/indexByBounds';
import {areaM2} from '../../geometry/outline';
import {footprintM2, piecesOf, type Piece} from '../../geometry/overlap';
import {decodeOutline} from '../../geometry/twkb';
import type {ZoneFacts} from '../read/zones';
import {refreshSearchIndex} from '../searchIndex';
import type {Job, Write} from './job';
import {toShape, type Shape} from './tables';

type ZoneRow = {id: number; facts: string; outline: Buffer};
type PlotRow = Shape & {id: number};
/** A zone of the plan, however many outlines it is drawn in. */
type PlanZone = ZoneFacts & {number: number};
type ZonePiece = Piece & {zone: PlanZone};

const extentOf = (plots: Shape[]): Bounds | null =>
  plots.length === 0
    ? null
    : boundsOfPositions(
        plots.flatMap(({bounds}): Position[] => [
          [bounds.west, bounds.south],
          [bounds.east, bounds.north],
        ]),
      );

const cutZones = async (job: Job, zones: ZoneRow[], extent: Bounds) => {
  // Not by code: the plan next door has its own zone A, with other rules.
  const byFacts = new Map<string, PlanZone>();
  const pieces: ZonePiece[] = [];
  for (const row of zones) {
    const facts: ZoneFacts = JSON.parse(row.facts);
    const zone = byFacts.get(row.facts) ?? {
      ...facts,
      number: row.id - job.firstId,
    };
    byFacts.set(row.facts, zone);
    await job.each(piecesOf(decodeOutline(row.outline), extent), piece =>
      pieces.push({...piece, zone}),
    );
  }
  return pieces;
};

/** Outlines of one zone may differ in wording or link: the one that covers most speaks for it. */
const mergeNamesakes = (covered: Map<PlanZone, number>) => {
  const merged = new Map<string, [PlanZone, number]>();
  for (const [zone, m2] of [...covered].sort(([, a], [, b]) => b - a)) {
    const name = `${zone.documentType} ${zone.zoneCode} ${zone.sourceType}`;
    const [main, soFarM2] = merged.get(name) ?? [zone, 0];
    merged.set(name, [main, soFarM2 + m2]);
  }
  return [...merged.values()];
};

/** Largest first, without slivers. */
const sharesOf = (plot: Outline, pieces: ZonePiece[]) => {
  const covered = new Map<PlanZone, number>();
  let totalM2 = 0;
  for (const {zone, overlapAreaM2} of pieces) {
    const overlapM2 = overlapAreaM2(plot);
    covered.set(zone, (covered.get(zone) ?? 0) + overlapM2);
    totalM2 += overlapM2;
  }
  // The quick measure falls short when a ring crosses itself.
  const quickM2 = areaM2(plot);
  const wholeM2 =
    totalM2 > quickM2 * (1 + MIN_ZONE_SHARE) ? footprintM2([plot]) : quickM2;
  return mergeNamesakes(covered)
    .map(([zone, coveredM2]) => ({
      zone,
      share: Math.min(1, coveredM2 / wholeM2),
    }))
    .filter(({share}) => share >= MIN_ZONE_SHARE)
    .sort((one, other) => other.share - one.share);
};

const toPlotZonesRow = (
  plotId: number,
  shares: ReturnType<typeof sharesOf>,
) => {
  const unzoned = shares.reduce((left, {share}) => left - share, 1);
  const [main] = shares;
  return {
    plot_id: plotId,
    // A strip of zone along a plot that the plan leaves out is not its main zone.
    main_zone_type: main && main.share > unzoned ? main.zone.zoneType : null,
    shares: JSON.stringify(
      shares.map(({zone, share}) => [zone.number, Number(share.toFixed(3))]),
    ),
  };
};

export const joinZones = async (
  job: Job,
  zones: ZoneRow[],
  plots: PlotRow[],
): Promise<Write> => {
  const extent = zones.length > 0 && extentOf(plots);
  const piecesMeeting = indexByBounds(
    extent ? await cutZones(job, zones, extent) : [],
  );
  const rows: object[] = [];
  await job.each(plots, ({id, outline, bounds}) => {
    const pieces = piecesMeeting(bounds);
    if (pieces.length > 0) {
      rows.push(toPlotZonesRow(id, sharesOf(decodeOutline(outline), pieces)));
    }
  });
  return () => job.tables.replace('plot_zones', rows);
};

const readPlots = async (job: Job) => {
  const plots: PlotRow[] = [];
  await job.each(
    job.tables.read<Omit<PlotRow, 'bounds'>>('plots'),
    ({id, outline}) =>
      plots.push({id, outline, bounds: boundsOf(decodeOutline(outline))}),
  );
  return plots;
};

export const loadZoning = async (job: Job) => {
  const {db, communeCode, tables} = job;
  const extent = extentOf(await readPlots(job));
  const {isRnu, zones} = extent
    ? await job.sources.planning.zoningOf(communeCode, extent)
    : {isRnu: false, zones: []};
  const rows = zones.map(({outline, ...facts}, index) => ({
    id: job.firstId + index,
    facts: JSON.stringify(facts),
    ...toShape(outline),
  }));
  await job.commit(['plots'], async () => {
    const writeShares = await joinZones(job, rows, await readPlots(job));
    return () => {
      tables.replaceShapes('zones', rows);
      writeShares();
      db.prepare(
        isRnu
          ? 'REPLACE INTO rnu_municipalities VALUES (?)'
          : 'DELETE FROM rnu_municipalities WHERE commune = ?',
      ).run(communeCode);
      job.markLoaded('zoning', {editionDate: null, rowCount: rows.length});
      refreshSearchIndex(db, communeCode);
    };
  });
};
