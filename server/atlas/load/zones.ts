import {boundsAround, type Bounds} from '@lopin/domain/geo';
import {MIN_ZONE_SHARE} from '@lopin/domain/planning';
import {areaM2} from '../../geometry/outline';
import {piecesOf} from '../../geometry/overlap';
import {decodeOutline} from '../../geometry/twkb';
import {storedPlots, type PlotFinder} from '../linking';
import {BORDER_MARGIN_M} from '../read/municipalities';
import type {ZoneFacts} from '../read/zones';
import {refreshSearchIndex} from '../searchIndex';
import type {Job, Write} from './job';
import {toShape} from './tables';

type ZoneRow = {id: number; facts: string; outline: Buffer};
/** A zone of the plan, however many outlines it is drawn in. */
type PlanZone = ZoneFacts & {number: number};

/** Bounds that hold all the municipality's plots. */
const reachOf = ({atlas, communeCode}: Job): Bounds => {
  const {west, south, east, north} = atlas.municipality(communeCode)!.bounds;
  const low = boundsAround({lat: south, lon: west}, BORDER_MARGIN_M);
  const high = boundsAround({lat: north, lon: east}, BORDER_MARGIN_M);
  return {...low, east: high.east, north: high.north};
};

const toPlotZonesRow = (plotId: number, shares: Map<PlanZone, number>) => {
  const zones = [...shares]
    .filter(([, share]) => share >= MIN_ZONE_SHARE)
    .sort((one, other) => other[1] - one[1]);
  const unzoned = zones.reduce((left, [, share]) => left - share, 1);
  const [main, mainShare = 0] = zones[0] ?? [];
  return {
    plot_id: plotId,
    // A strip of zone along a plot that the plan leaves out is not its main zone.
    main_zone_type: main && mainShare > unzoned ? main.zoneType : null,
    shares: JSON.stringify(
      zones.map(([{number}, share]) => [
        number,
        Number(Math.min(1, share).toFixed(3)),
      ]),
    ),
  };
};

export const joinZones = async (
  job: Job,
  zones: ZoneRow[],
  plots: PlotFinder,
): Promise<Write> => {
  const planZones = new Map<string, PlanZone>();
  const sharesByPlot = new Map<number, Map<PlanZone, number>>();
  for (const row of zones) {
    const facts: ZoneFacts = JSON.parse(row.facts);
    const name = `${facts.documentType} ${facts.zoneCode}`;
    const zone = planZones.get(name) ?? {
      ...facts,
      number: row.id - job.firstId,
    };
    planZones.set(name, zone);

    for (const piece of piecesOf(decodeOutline(row.outline), reachOf(job))) {
      await job.each(plots.meeting(piece.bounds), plot => {
        const outline = decodeOutline(plot.outline);
        const coveredM2 = piece.overlapAreaM2(outline);
        if (coveredM2 > 0) {
          const shares =
            sharesByPlot.get(plot.id) ?? new Map<PlanZone, number>();
          shares.set(
            zone,
            (shares.get(zone) ?? 0) + coveredM2 / areaM2(outline),
          );
          sharesByPlot.set(plot.id, shares);
        }
      });
    }
  }
  const rows: object[] = [];
  await job.each(sharesByPlot, ([id, shares]) =>
    rows.push(toPlotZonesRow(id, shares)),
  );
  return () => job.tables.replace('plot_zones', rows);
};

export const loadZoning = async (job: Job) => {
  const {db, communeCode} = job;
  const {isRnu, zones} = await job.sources.planning.zoningOf(
    communeCode,
    reachOf(job),
  );
  const rows = zones.map(({outline, ...facts}, index) => ({
    id: job.firstId + index,
    facts: JSON.stringify(facts),
    ...toShape(outline),
  }));
  await job.commit(['plots'], async () => {
    const writeShares = await joinZones(
      job,
      rows,
      storedPlots(db, communeCode),
    );
    return () => {
      job.tables.replaceShapes('zones', rows);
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
