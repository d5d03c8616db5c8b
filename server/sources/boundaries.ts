import {promisify} from 'node:util';
import {gunzip} from 'node:zlib';
import {communeCodeSchema} from '@lopin/domain/commune';
import type {Outline} from '@lopin/domain/geo';
import {z} from 'zod';
import {readAll, type Batch} from './batches';
import {createHttpClient, type CallOptions} from './httpClient';
import {readOutline} from './readOutline';
import {SourceError} from './SourceError';

/** Paris, Lyon and Marseille are listed beside their arrondissements. */
type Boundary = {code: string; name: string; outline: Outline};

/** How far an outline may stray from the true border. The 5 m file is too heavy for a first tap. */
const BOUNDARY_TOLERANCE_M = 50;
const YEARS_TRIED = 3;

const fileSchema = z.object({features: z.array(z.unknown()).min(1)});
const featureSchema = z.object({
  properties: z.object({code: communeCodeSchema, nom: z.string().min(1)}),
  geometry: z.unknown(),
});

const readBoundary = (feature: unknown): Boundary | null => {
  const {properties, geometry} = featureSchema.safeParse(feature).data ?? {};
  const outline = readOutline(geometry);
  return properties && outline
    ? {code: properties.code, name: properties.nom, outline}
    : null;
};

export const createBoundaries = (baseUrl: string) => {
  const http = createHttpClient({source: 'boundaries'});

  const featuresOf = (year: number, options?: CallOptions) =>
    http.read(
      `${baseUrl}/${year}/geojson/communes-${BOUNDARY_TOLERANCE_M}m.geojson.gz`,
      async ({status, body}) =>
        status === 200
          ? fileSchema.parse(JSON.parse(String(await promisify(gunzip)(body))))
              .features
          : null,
      // A bucket that cannot be listed answers 403 for a missing file.
      {...options, accept: [403, 404]},
    );

  return {
    /** Every municipality of France. A year's file comes late, so this steps back. */
    latest: async (
      now: Date,
      options?: CallOptions,
    ): Promise<Batch<Boundary> & {year: number}> => {
      for (let age = 0; age < YEARS_TRIED; age++) {
        const year = now.getUTCFullYear() - age;
        const features = await featuresOf(year, options);
        if (features) {
          return {
            year,
            ...(await readAll('boundaries', features, readBoundary)),
          };
        }
      }
      throw new SourceError('boundaries', 'no file for recent years');
    },
  };
};
