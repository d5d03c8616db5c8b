import type {Point} from '@lopin/domain/geo';
import type {FloodFrequency} from '@lopin/domain/geohazard';
import {z} from 'zod';
import {optionalText} from './contextFields';
import {createGeorisquesApi, latlonOf, urlOf} from './georisquesApi';
import {municipalityCalls} from './georisquesMunicipality';
import {riskReportSchema} from './georisquesReport';
import {siteCalls} from './georisquesSites';
import {createHttpClient, type CallOptions} from './httpClient';

type MappedFlood = {frequency: FloodFrequency | null};

const CLAY_LEVELS = {0: 'none', 1: 'low', 2: 'medium', 3: 'high'} as const;
/** The clay map leaves out the city of Paris and the overseas departments. */
const OFF_CLAY_MAP = /^(75|97)/;

/** By the first digits of a scenario's code, most frequent first. */
const FLOOD_SCENARIOS = [
  ['01', 'frequent'],
  ['02', 'medium'],
  ['03', 'medium'],
  ['04', 'rare'],
] as const;

const claySchema = z
  .object({codeExposition: z.enum(['0', '1', '2', '3'])})
  .nullable();
const floodRowSchema = z.object({
  scenario: z.object({code: optionalText}).nullable(),
});

/** Version 1 of the Géorisques API, the one that has the report and needs no token. */
export const createGeorisques = (baseUrl: string) => {
  const api = createGeorisquesApi(baseUrl);
  const reports = createHttpClient({
    source: 'georisques',
    limit: {calls: 1, perMs: 1000},
    timeoutMs: 20_000,
    // A report can take ten seconds, and the next may leave meanwhile.
    concurrency: 20,
    // Further back, a sheet would give up before its turn came.
    maxQueued: 12,
    finishesOnceSent: true,
  });

  return {
    ...municipalityCalls(api),
    ...siteCalls(api),

    reportAt: (point: Point, options?: CallOptions) =>
      reports.json(
        urlOf(baseUrl, 'resultats_rapport_risque', {latlon: latlonOf(point)}),
        riskReportSchema,
        options,
      ),

    /** Null where clay is not mapped. */
    clayAt: async (
      point: Point,
      communeCode: string,
      options?: CallOptions,
    ) => {
      const query = {latlon: latlonOf(point)};
      const zone = await api.get('rga', query, claySchema, options);
      if (zone) {
        return CLAY_LEVELS[zone.codeExposition];
      }
      return OFF_CLAY_MAP.test(communeCode) ? null : 'none';
    },

    /** Null outside the flood maps, which cover only the most exposed territories. */
    floodAt: async (
      point: Point,
      options?: CallOptions,
    ): Promise<MappedFlood | null> => {
      const query = {latlon: latlonOf(point)};
      const rows = await api.rows('tri_zonage', query, floodRowSchema, options);
      const scenario = FLOOD_SCENARIOS.find(([digits]) =>
        rows.some(row => row.scenario?.code?.startsWith(digits)),
      );
      return rows.length > 0 ? {frequency: scenario?.[1] ?? null} : null;
    },
  };
};
