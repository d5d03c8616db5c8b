import {cityCodeOf} from '@lopin/domain/commune';
import type {Disaster, PreventionPlan} from '@lopin/domain/geohazard';
import {z} from 'zod';
import {dayIn, optionalText, uniqueBy} from './contextFields';
import {filterIgnored, type GeorisquesApi} from './georisquesApi';
import type {Risk} from './georisquesReport';
import type {CallOptions} from './httpClient';
import {SourceError} from './SourceError';

/** Two digits name a family. Of its subtypes, only those that are risks of their own are kept. */
const RISK_CODES = new Map<string, Risk['code']>([
  ['11', 'flood'],
  ['116', 'groundwater'],
  ['117', 'coastalFlood'],
  ['12', 'groundMovement'],
  ['126', 'coastalErosion'],
  ['127', 'clay'],
  ['13', 'earthquake'],
  ['14', 'avalanche'],
  ['15', 'volcano'],
  ['16', 'wildfire'],
  ['17', 'storm'],
  ['18', 'radon'],
  ['21', 'industry'],
  ['22', 'nuclear'],
  ['23', 'dam'],
  ['24', 'dangerousGoods'],
]);

const PLAN_PATHS = [
  ['natural', 'gaspar/pprn'],
  ['technological', 'gaspar/pprt'],
  ['mining', 'gaspar/pprm'],
] as const;
// Plans do not name their municipality, so only their number betrays an ignored filter.
const MAX_PLANS = 50;

const FRENCH_DAY = /^(?<day>\d\d)\/(?<month>\d\d)\/(?<year>\d{4})/;

const rowSchema = z.object({code_insee: z.string()});
const gradeUpTo = (max: number) =>
  optionalText.pipe(z.coerce.number<string>().int().min(1).max(max).nullable());

const risksRowSchema = rowSchema.extend({
  risques_detail: z
    .array(z.object({num_risque: z.string(), libelle_risque_long: z.string()}))
    .nullable(),
});
const radonRowSchema = rowSchema.extend({classe_potentiel: gradeUpTo(3)});
const seismicRowSchema = rowSchema.extend({code_zone: gradeUpTo(5)});
const disasterRowSchema = rowSchema.extend({
  code_national_catnat: optionalText,
  libelle_risque_jo: z.string(),
  date_debut_evt: optionalText,
});
const planPageSchema = z.object({
  totalElements: z.int(),
  totalPages: z.int(),
  content: z.array(z.object({idGaspar: z.string(), libPpr: optionalText})),
});

/** What Géorisques knows of a whole municipality. */
export const municipalityCalls = (api: GeorisquesApi) => {
  /** Some paths know only arrondissements, others only their city. The arrondissement comes first. */
  const rowsOf = async <Row extends {code_insee: string}>(
    path: string,
    schema: z.ZodType<Row>,
    communeCode: string,
    options?: CallOptions,
  ) => {
    const city = cityCodeOf(communeCode);
    const codes = [...new Set([communeCode, city])];
    const query = {code_insee: codes.join()};
    const rows = await api.rows(path, query, schema, options);
    if (rows.some(row => cityCodeOf(row.code_insee) !== city)) {
      throw filterIgnored();
    }
    return codes.flatMap(code => rows.filter(row => row.code_insee === code));
  };

  const plansOf = async (path: string, code: string, options?: CallOptions) => {
    const names = new Map<string, string>();
    // Pages may count from 0 or from 1, so the first is asked without a number.
    for (let page = 0; ; page++) {
      const {totalElements, totalPages, content} = await api.get(
        path,
        {codeInsee: code, page: page || undefined, page_size: MAX_PLANS},
        planPageSchema,
        options,
      );
      if (totalElements > MAX_PLANS) {
        throw filterIgnored();
      }
      for (const {idGaspar, libPpr} of content) {
        names.set(idGaspar, libPpr ?? idGaspar);
      }
      if (names.size >= totalElements) {
        return [...names.values()];
      }
      if (page >= totalPages) {
        throw new SourceError('georisques', 'pages do not add up');
      }
    }
  };

  return {
    risksIn: async (code: string, options?: CallOptions): Promise<Risk[]> => {
      const rows = await rowsOf(
        'gaspar/risques',
        risksRowSchema,
        code,
        options,
      );
      const listed = rows.flatMap(row => row.risques_detail ?? []);
      return uniqueBy(listed, risk => risk.num_risque)
        .filter(({num_risque: id}) => id.length === 2 || RISK_CODES.has(id))
        .map(({num_risque: id, libelle_risque_long: label}) => ({
          kind: id.startsWith('1') ? 'natural' : 'technological',
          code: RISK_CODES.get(id) ?? 'other',
          label,
          level: 'unknown',
          scope: 'municipality',
        }));
    },

    radonClassOf: async (code: string, options?: CallOptions) => {
      const [row] = await rowsOf('radon', radonRowSchema, code, options);
      return row?.classe_potentiel ?? null;
    },

    seismicZoneOf: async (code: string, options?: CallOptions) => {
      const path = 'zonage_sismique';
      const [row] = await rowsOf(path, seismicRowSchema, code, options);
      return row?.code_zone ?? null;
    },

    preventionPlansIn: async (
      code: string,
      options?: CallOptions,
    ): Promise<PreventionPlan[]> => {
      const byKind = PLAN_PATHS.map(async ([kind, path]) => {
        const names = await plansOf(path, cityCodeOf(code), options);
        return names.map(name => ({name, kind}));
      });
      return (await Promise.all(byKind)).flat();
    },

    /** Dated by the event's first day, newest first. */
    disastersIn: async (
      code: string,
      options?: CallOptions,
    ): Promise<Disaster[]> => {
      const path = 'gaspar/catnat';
      const rows = await rowsOf(path, disasterRowSchema, code, options);
      // One order can cover several events, and be listed for both a city and its arrondissement.
      return uniqueBy(rows, row =>
        [
          row.code_national_catnat,
          row.libelle_risque_jo,
          row.date_debut_evt,
        ].join(),
      )
        .map(row => ({
          label: row.libelle_risque_jo,
          date: dayIn(row.date_debut_evt, FRENCH_DAY),
        }))
        .sort((a, b) => (b.date ?? '').localeCompare(a.date ?? ''));
    },
  };
};
