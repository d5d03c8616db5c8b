import {
  NEARBY_RADIUS_M,
  type GeohazardLine,
  type GeohazardReport,
} from '@lopin/domain/geohazard';
import type {Plot} from '@lopin/domain/plot';
import {milliseconds} from 'date-fns/milliseconds';
import type {Cached} from '../cache/openCache';
import {risksAtPoint} from '../sources/georisquesReport';
import type {FindSites} from '../sources/georisquesSites';
import type {CallOptions} from '../sources/httpClient';
import {cellAround, sitesWithin} from './nearbySites';
import {asMissing, type ContextStores} from './reading';
import type {ReportOf} from './risks';

const MAX_AGE_MS = milliseconds({days: 30});

export type Fields = Omit<GeohazardReport, 'plotRef' | 'failed'>;
type Lookup<Value> = (
  plot: Plot,
  signal: AbortSignal,
) => Promise<Cached<Value>>;
type Line = Lookup<Partial<Fields>>;

const lineOf =
  <Value>(
    lookUp: Lookup<Value>,
    fill: (value: Value) => Partial<Fields>,
  ): Line =>
  async (plot, signal) => {
    const {value, fetchedAt} = await lookUp(plot, signal);
    return {value: fill(value), fetchedAt};
  };

/** Each line fills its own fields of the report, from its own calls. */
export const createLines = (
  {cache, log, sources: {georisques}}: ContextStores,
  reportOf: ReportOf,
): Record<GeohazardLine, Line> => {
  const cachedBy = <Value>(
    line: GeohazardLine,
    keyOf: (plot: Plot) => string,
    ask: (plot: Plot, options: CallOptions) => Promise<Value>,
  ): Lookup<Value> => {
    const shelf = cache.answers<Value>(line, MAX_AGE_MS);
    return (plot, signal) =>
      shelf(
        keyOf(plot),
        // These many calls share a limit with the risks section's fallback, which goes first.
        wanted => ask(plot, {signal: wanted, isBackground: true, retries: 1}),
        signal,
      );
  };

  const ofPlot = <Value>(
    line: GeohazardLine,
    ask: (plot: Plot, options: CallOptions) => Promise<Value>,
  ) => cachedBy(line, plot => plot.cadastralRef, ask);

  const ofMunicipality = <Value>(
    line: GeohazardLine,
    ask: (communeCode: string, options: CallOptions) => Promise<Value>,
  ) =>
    cachedBy(
      line,
      plot => plot.communeCode,
      (plot, options) => ask(plot.communeCode, options),
    );

  const nearby = <Site>(
    line: keyof typeof NEARBY_RADIUS_M,
    find: FindSites<Site>,
  ) => {
    const radiusM = NEARBY_RADIUS_M[line];
    const cellOf = (plot: Plot) => cellAround(plot.centroid, radiusM);
    const lookUp = cachedBy(
      line,
      plot => cellOf(plot).key,
      (plot, options) =>
        find(cellOf(plot).centre, cellOf(plot).radiusM, options),
    );
    return async (plot: Plot, signal: AbortSignal) => {
      const {value, fetchedAt} = await lookUp(plot, signal);
      return {value: sitesWithin(value, plot.centroid, radiusM), fetchedAt};
    };
  };

  const floodMap = ofPlot('flood', (plot, options) =>
    georisques.floodAt(plot.centroid, options),
  );

  /** Either source can say yes alone. It takes both to say no. */
  const flood: Line = async (plot, signal) => {
    const asked = floodMap(plot, signal);
    const mapped = await asked.catch(asMissing(log));
    if (mapped?.value) {
      const floodFrequency = mapped.value.frequency;
      return {...mapped, value: {floodZone: true, floodFrequency}};
    }
    const {value: report, fetchedAt} = await reportOf(plot, signal);
    const codes = risksAtPoint(report).map(({code}) => code);
    if (codes.includes('flood') || codes.includes('coastalFlood')) {
      return {value: {floodZone: true}, fetchedAt};
    }
    await asked;
    return {value: {floodZone: codes.length > 0 ? false : null}, fetchedAt};
  };

  return {
    flood,
    clay: lineOf(
      ofPlot('clay', (plot, options) =>
        georisques.clayAt(plot.centroid, plot.communeCode, options),
      ),
      clayShrinkSwell => ({clayShrinkSwell}),
    ),
    radon: lineOf(
      ofMunicipality('radon', georisques.radonClassOf),
      radonClass => ({radonClass}),
    ),
    seismic: lineOf(
      ofMunicipality('seismic', georisques.seismicZoneOf),
      seismicZone => ({seismicZone}),
    ),
    preventionPlans: lineOf(
      ofMunicipality('preventionPlans', georisques.preventionPlansIn),
      preventionPlans => ({preventionPlans}),
    ),
    disasters: lineOf(
      ofMunicipality('disasters', georisques.disastersIn),
      disasters => ({disasters}),
    ),
    cavities: lineOf(nearby('cavities', georisques.cavities), cavities => ({
      cavities,
      cavityNearby: cavities.length > 0,
    })),
    sevesoSites: lineOf(
      nearby('sevesoSites', georisques.sevesoSites),
      sevesoSites => ({sevesoSites}),
    ),
    pollutedSites: lineOf(
      nearby('pollutedSites', georisques.pollutedSites),
      pollutedSites => ({pollutedSites}),
    ),
  };
};
