import type {Readable} from 'node:stream';
import {CADASTRAL_REF} from '@lopin/domain/cadastralRef';
import {departmentOf} from '@lopin/domain/commune';
import type {Outline} from '@lopin/domain/geo';
import {daySchema} from '@lopin/domain/wire';
import {toBatches, type Batches} from './batches';
import {createHttpClient, type CallOptions} from './httpClient';
import {gunzipped, readLines} from './readLines';
import {readOutline} from './readOutline';
import {SourceError} from './SourceError';

export type RegistryPlot = {
  cadastralRef: string;
  /** Null when the registry gives none, or 0. */
  registeredAreaM2: number | null;
  outline: Outline;
};

type Feature = {properties?: Record<string, unknown>; geometry?: unknown};

const POOL_SYMBOL = '65';
// The edition is the same for all of France, so any file's redirect tells it.
const EDITION_WITNESS = '75101';
const FILE_END = ']}';

const parseFeature = (line: string): Feature | null => {
  try {
    return JSON.parse(line.slice(0, line.lastIndexOf('}') + 1));
  } catch {
    return null;
  }
};

/** Etalab writes a header line, then one feature a line, then `]}`. */
async function* readFeatures(
  body: Readable,
  isWanted: (feature: Feature) => boolean,
): AsyncIterable<(Feature | null)[]> {
  const parse = (lines: string[]) =>
    lines.map(parseFeature).filter(feature => !feature || isWanted(feature));
  let header: string | undefined;
  // The latest line waits for the next chunk, since it may hold the file's end.
  let latest: string[] = [];
  for await (const chunk of readLines(gunzipped(body))) {
    const lines = [...latest, ...chunk];
    header ??= lines.shift();
    latest = lines.splice(-1);
    yield parse(lines);
  }
  if (!header?.endsWith('[') || !latest[0]?.endsWith(FILE_END)) {
    throw new SourceError('cadastre', 'the file is not one feature a line');
  }
  yield parse([latest[0].slice(0, -FILE_END.length)].filter(Boolean));
}

const readShape = (feature: Feature | null) => readOutline(feature?.geometry);

const readPlot = (feature: Feature | null): RegistryPlot | null => {
  const {id, contenance} = feature?.properties ?? {};
  const outline = readShape(feature);
  return outline && typeof id === 'string' && CADASTRAL_REF.test(id)
    ? {
        cadastralRef: id,
        registeredAreaM2:
          typeof contenance === 'number' && contenance > 0 ? contenance : null,
        outline,
      }
    : null;
};

const plotsFile = (code: string) => `cadastre-${code}-parcelles`;

/**
 * The land registry. Ask for the edition once and pin it for all three layers.
 * A layer with no object has no file, and yields nothing.
 */
export const createCadastre = (baseUrl: string) => {
  const http = createHttpClient({source: 'cadastre', concurrency: 12});

  const urlOf = (code: string, edition: string, file: string) =>
    `${baseUrl}/${edition}/geojson/communes/${departmentOf(code)}/${code}/${file}.json.gz`;

  const layer =
    <Item>(
      fileOf: (code: string) => string,
      read: (feature: Feature | null) => Item | null,
      isWanted: (feature: Feature) => boolean = () => true,
    ) =>
    (code: string, edition: string, options?: CallOptions): Batches<Item> =>
      toBatches(
        'cadastre',
        http.stream(
          urlOf(code, edition, fileOf(code)),
          ({status, body}) =>
            status === 404 ? [] : readFeatures(body, isWanted),
          {...options, accept: [404]},
        ),
        read,
      );

  return {
    /** `YYYY-MM-DD`, read from where `latest` redirects to: the files hold no date. */
    latestEdition: (options?: CallOptions): Promise<string> =>
      http.read(
        urlOf(EDITION_WITNESS, 'latest', plotsFile(EDITION_WITNESS)),
        ({header}) =>
          daySchema.parse(
            /\/([\d-]{10})\/geojson\//.exec(header('location'))?.[1],
          ),
        {...options, accept: [301, 302, 307]},
      ),
    plots: layer(plotsFile, readPlot),
    buildings: layer(code => `cadastre-${code}-batiments`, readShape),
    pools: layer(
      code => `raw/pci-${code}-tsurf`,
      readShape,
      ({properties}) => properties?.SYM === POOL_SYMBOL,
    ),
  };
};
