import {indexByBounds} from '../../geometry/indexByBounds';
import {innerPoint} from '../../geometry/outline';
import {footprintM2} from '../../geometry/overlap';
import type {RegistryPlot} from '../../sources/cadastre';
import {idRangeOf, plotIdOf, refOfPlotId, type IdRange} from '../ids';
import type {PlotFinder} from '../linking';
import {PARTS} from '../parts';
import {refreshSearchIndex} from '../searchIndex';
import {joinAddresses} from './addresses';
import {refuseIfEmptied, type Job} from './job';
import {bundle, holderOf, measureBuildings} from './structures';
import {mergeOutlines, toShape, type Shape} from './tables';
import {joinZones} from './zones';

const EDITION_TTL_MS = 10 * 60_000;

let latest: {edition: string; askedAt: number} | undefined;

const latestEdition = async (job: Job): Promise<string> => {
  const now = job.now().getTime();
  if (!latest || now - latest.askedAt > EDITION_TTL_MS) {
    const edition = await job.sources.cadastre.latestEdition(job.callOptions);
    latest = {edition, askedAt: now};
  }
  return latest.edition;
};

const toPlotRow = (plot: RegistryPlot) => {
  const {lat, lon, clearanceM} = innerPoint(plot.outline);
  const {outline, bounds} = toShape(plot.outline);
  return {
    id: plotIdOf(plot.cadastralRef),
    lat,
    lon,
    clearance_dm: Math.round(clearanceM * 10),
    area:
      plot.registeredAreaM2 ??
      Math.max(1, Math.round(footprintM2([plot.outline]))),
    area_is_measured: Number(plot.registeredAreaM2 === null),
    building_count: null as number | null,
    built_area: null as number | null,
    pool_count: 0,
    outline,
    bounds,
  };
};
type PlotRow = ReturnType<typeof toPlotRow>;

const indexPlots = (plots: PlotRow[]): PlotFinder<PlotRow> => {
  const byId = new Map(plots.map(plot => [plot.id, plot]));
  return {byId: id => byId.get(id), meeting: indexByBounds(plots)};
};

/** In order of reference. Features that share one are the parts of one plot. */
const mergeParts = (features: PlotRow[]): PlotRow[] => {
  const plots: PlotRow[] = [];
  for (const part of features.sort((one, other) => one.id - other.id)) {
    const last = plots.at(-1);
    if (last?.id !== part.id) {
      plots.push(part);
    } else if (!last.outline.equals(part.outline)) {
      plots[plots.length - 1] = toPlotRow({
        cadastralRef: refOfPlotId(part.id),
        registeredAreaM2: last.area_is_measured ? null : last.area,
        outline: mergeOutlines([last, part]),
      });
    }
  }
  return plots;
};

const countBuildings = async (
  job: Job,
  plots: PlotRow[],
  finder: PlotFinder<PlotRow>,
  buildings: Shape[],
) => {
  const held = new Map(plots.map(plot => [plot, [] as Shape[]]));
  await job.each(buildings, building => {
    const holder = holderOf(building, finder);
    if (holder) {
      held.get(holder)?.push(building);
    }
  });
  await job.each(held, ([plot, shapes]) => {
    const {count, builtM2} = measureBuildings(shapes);
    plot.building_count = count;
    plot.built_area = Math.round(builtM2);
  });
};

export const loadPlots = async (job: Job, isForced: boolean) => {
  const {communeCode: code, callOptions, tables} = job;
  const {cadastre} = job.sources;
  const edition = await latestEdition(job);
  const stored = job.atlas.storedPart(code, 'plots');
  const heldEdition = stored?.rowCount ? stored.editionDate : null;
  if (!isForced && heldEdition && heldEdition >= edition) {
    job.markChecked('plots');
    return;
  }

  const [features, buildings, pools] = await Promise.all([
    job.download(cadastre.plots(code, edition, callOptions), toPlotRow),
    job.download(cadastre.buildings(code, edition, callOptions), toShape),
    job.download(cadastre.pools(code, edition, callOptions), toShape),
  ]);
  const range = idRangeOf(code);
  const held = job.db
    .prepare<IdRange, number[]>(
      `SELECT count(*), total(building_count), total(pool_count)
       FROM plots WHERE id BETWEEN :first AND :last`,
    )
    .raw()
    .get(range);
  [features, buildings, pools].forEach((rows, layer) =>
    refuseIfEmptied('cadastre', rows, held?.[layer]),
  );

  const plots = mergeParts(
    features.filter(({id}) => id >= range.first && id <= range.last),
  );
  const finder = indexPlots(plots);
  if (buildings.length > 0) {
    await countBuildings(job, plots, finder, buildings);
  }
  await job.each(pools, pool => {
    const holder = holderOf(pool, finder);
    if (holder) {
      holder.pool_count += 1;
    }
  });
  const structures = [
    ...(await bundle(job, buildings)).map(shape => ({...shape, is_pool: 0})),
    ...(await bundle(job, pools)).map(shape => ({...shape, is_pool: 1})),
  ].map((row, index) => ({...row, id: job.firstId + index}));

  await job.commit(PARTS, async () => {
    const writeAddresses = await joinAddresses(
      job,
      tables.read('addresses'),
      finder,
    );
    const writeZones = await joinZones(job, tables.read('zones'), plots);
    return () => {
      tables.replaceShapes('plots', plots);
      tables.replaceShapes('structures', structures);
      writeAddresses();
      writeZones();
      job.markLoaded('plots', {editionDate: edition, rowCount: plots.length});
      refreshSearchIndex(job.db, code);
    };
  });
};
