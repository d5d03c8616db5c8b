import {statSync} from 'node:fs';
import {join} from 'node:path';
import {distanceM, type Point} from '@lopin/domain/geo';
import {subDays} from 'date-fns/subDays';
import {CERTIFICATE_FIELDS} from '../../../server/sources/certificateRow';
import type {Provider} from '../startSources';
import {linesOf, originOf} from './dataFiles';

/** A row kept as text, since a large folder holds hundreds of thousands. */
type Line = {json: string; point: Point};
type Table = Map<string, Line[]>;
type Row = Record<string, unknown>;
type Query = Record<string, string>;
type Call = {Params: {dataset: string}; Querystring: Query};

const DATASETS = [
  {slug: 'dpe03existant', id: 'meg-83tjwtg8dyz4vv7h1dqe'},
  {slug: 'dpe02neuf', id: 'g3cgx7jb3cmys5voxz1mrm22'},
];
const FIELDS: string[] = CERTIFICATE_FIELDS;
const PAGE_SIZE = {default: 12, max: 10_000};
const DAYS_BEHIND = 4;

const readTable = async (file: string): Promise<Table> => {
  const table: Table = new Map();
  for (const json of await linesOf(file)) {
    const code = /"code_insee_ban":\s*"(\w+)"/.exec(json)?.[1] ?? '';
    const [, lat, lon] = /"_geopoint":\s*"([^,]+),([^"]+)"/.exec(json) ?? [];
    const lines = table.get(code) ?? [];
    table.set(code, lines);
    lines.push({json, point: {lat: Number(lat), lon: Number(lon)}});
  }
  return table;
};

/** A parameter without a known suffix is ignored, as the provider does. */
const matchingRows = (table: Table, query: Query): Row[] => {
  const filters = Object.entries(query).flatMap(([name, value]) => {
    const [, field, operator] = /^(.+)_(eq|starts)$/.exec(name) ?? [];
    return field ? [{field, operator, value}] : [];
  });
  const [lon = 0, lat = 0, radiusM] =
    query.geo_distance?.split(',').map(Number) ?? [];
  const lines = query.code_insee_ban_eq
    ? (table.get(query.code_insee_ban_eq) ?? [])
    : [...table.values()].flat();
  return lines
    .filter(({point}) => !radiusM || distanceM(point, {lat, lon}) <= radiusM)
    .filter(({json}) => filters.every(({value}) => json.includes(value)))
    .map(({json}): Row => JSON.parse(json))
    .filter(row =>
      filters.every(({field, operator, value}) =>
        operator === 'eq'
          ? row[field] === value
          : String(row[field]).startsWith(value),
      ),
    );
};

export const certificatesProvider =
  (dataDir: string): Provider =>
  routes => {
    const tables = new Map<string, {mtimeMs: number; table: Promise<Table>}>();
    const tableOf = async (slug: string): Promise<Table> => {
      const file = join(dataDir, 'certificates', `${slug}.ndjson.gz`);
      const {mtimeMs} = statSync(file, {throwIfNoEntry: false}) ?? {};
      if (mtimeMs !== undefined && tables.get(slug)?.mtimeMs !== mtimeMs) {
        tables.set(slug, {mtimeMs, table: readTable(file)});
      }
      return tables.get(slug)?.table ?? new Map();
    };

    for (const {slug, id} of DATASETS) {
      routes.get(`/datasets/${slug}`, () => ({
        id,
        slug,
        dataUpdatedAt: subDays(new Date(), DAYS_BEHIND),
        schema: FIELDS.map(key => ({key})),
      }));
    }

    routes.get<Call>('/datasets/:dataset/lines', async (request, reply) => {
      const {params, query} = request;
      const dataset = DATASETS.find(({slug, id}) =>
        [slug, id].includes(params.dataset),
      );
      const size = Number(query.size ?? PAGE_SIZE.default);
      const select = query.select?.split(',') ?? FIELDS;
      if (!dataset) {
        return reply.code(404).send('Dataset not found');
      }
      if (size > PAGE_SIZE.max || select.some(key => !FIELDS.includes(key))) {
        return reply.code(400).send('Invalid size or select');
      }
      const rows = matchingRows(await tableOf(dataset.slug), query);
      const start = Number(query.after ?? 0);
      const page = rows.slice(start, start + size);
      const next = new URLSearchParams({...query, after: `${start + size}`});
      return {
        total: query.after ? undefined : rows.length,
        // Whenever a page is full, so the last page can be empty.
        next:
          page.length === size
            ? `${originOf(request)}${routes.prefix}/datasets/${dataset.id}/lines?${next}`
            : undefined,
        results: page.map(row =>
          Object.fromEntries(select.map(key => [key, row[key] ?? undefined])),
        ),
      };
    });
  };
