import {polygonsOf, type Bounds, type Outline} from '@lopin/domain/geo';
import {z} from 'zod';
import {optionalLink, optionalText} from './contextFields';
import {createHttpClient} from './httpClient';
import {shareOf} from './providerQueue';
import {SourceError} from './SourceError';

const LIMIT = {calls: 30, perMs: 1000};
const PAGE_SIZE = 1000;
// No municipality comes near this; past it, the filter was ignored.
const MAX_FEATURES = 50_000;
const PORTAL = 'https://www.geoportail-urbanisme.gouv.fr';

// Both filters name their reference system: without it, latitude would come first.
export const within = ({west, south, east, north}: Bounds) =>
  `BBOX(the_geom,${west},${south},${east},${north},'EPSG:4326')`;

export const touching = (outline: Outline) => {
  const polygons = polygonsOf(outline).map(
    rings => `(${rings.map(ring => `(${ring.map(at => at.join(' '))})`)})`,
  );
  return `INTERSECTS(the_geom,SRID=4326;MULTIPOLYGON(${polygons}))`;
};

export const fileFieldsSchema = z.object({
  gpu_doc_id: optionalText,
  nomfic: optionalText,
  urlfic: optionalLink,
});

/** The authority's own link, else the file on the portal, else the document's page. */
export const documentUrlOf = ({
  gpu_doc_id: documentId,
  nomfic,
  urlfic,
}: z.infer<typeof fileFieldsSchema>): string | null => {
  if (urlfic || !documentId) {
    return urlfic;
  }
  const id = encodeURIComponent(documentId);
  // The name may end in `#page=12`, which must stay a fragment.
  const [file, page] = nomfic?.split('#') ?? [];
  return file
    ? `${PORTAL}/api/document/${id}/files/${encodeURIComponent(file)}${page ? `#${encodeURI(page)}` : ''}`
    : `${PORTAL}/document/by-id/${id}`;
};

/** The properties to ask of a layer, and how to read them. */
export type Fields<Row> = z.ZodType<Row> & {shape: object};

type Query<Row> = {
  layer: string;
  filter: string;
  fields: Fields<Row>;
  /** Geometries come whole, megabytes each, so they are left out unless needed. */
  withGeometry?: boolean;
};

export const createPlanningWfs = (baseUrl: string, limitShare: number) => {
  const http = createHttpClient({
    source: 'planning',
    limit: shareOf(LIMIT, limitShare),
    concurrency: 12,
    timeoutMs: 20_000,
  });

  return async <Row>(
    {layer, filter, fields, withGeometry}: Query<Row>,
    signal?: AbortSignal,
  ) => {
    const names = Object.keys(fields.shape);
    const pageSchema = z.object({
      numberMatched: z.int(),
      features: z.array(
        z.object({
          geometry: z.unknown().optional(),
          properties: fields as z.ZodType<Row>,
        }),
      ),
    });

    const readPage = (paging?: {SORTBY: string; STARTINDEX: number}) =>
      http.json(baseUrl, pageSchema, {
        signal,
        // An outline can be too long for an address.
        form: {cql_filter: filter},
        query: {
          SERVICE: 'WFS',
          VERSION: '2.0.0',
          REQUEST: 'GetFeature',
          TYPENAMES: layer,
          OUTPUTFORMAT: 'application/json',
          SRSNAME: 'CRS:84',
          PROPERTYNAME: String(withGeometry ? [...names, 'the_geom'] : names),
          COUNT: PAGE_SIZE,
          ...paging,
        },
      });

    const {numberMatched, features: first} = await readPage();
    if (first.length >= numberMatched) {
      return first;
    }
    if (numberMatched > MAX_FEATURES) {
      throw new SourceError('planning', 'ignored the filter');
    }
    // Pages need an order, which not every layer has, so only a long list starts again with one.
    const features: typeof first = [];
    while (features.length < numberMatched) {
      const page = await readPage({SORTBY: 'gid', STARTINDEX: features.length});
      if (page.features.length === 0) {
        throw new SourceError('planning', 'pages do not add up');
      }
      features.push(...page.features);
    }
    return features;
  };
};

export type FindFeatures = ReturnType<typeof createPlanningWfs>;
