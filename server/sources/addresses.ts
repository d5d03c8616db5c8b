import {CADASTRAL_REF} from '@lopin/domain/cadastralRef';
import {pointSchema} from '@lopin/domain/geo';
import type {PostalAddress} from '@lopin/domain/plot';
import {isHouseNumberId, normaliseAddressId} from './addressId';
import {toBatches, type Batches} from './batches';
import {createHttpClient, type CallOptions} from './httpClient';
import {readCsv} from './readCsv';
import {SourceError} from './SourceError';

export type SourceAddress = PostalAddress & {
  id: string;
  /** The plots that the municipality declares for it: often none, and some are gone. */
  declaredPlotRefs: string[];
};

const LAYOUT = {
  source: 'addresses',
  delimiter: ';',
  mayBeBlank: true,
  columns: [
    'id',
    'numero',
    'rep',
    'nom_voie',
    'code_postal',
    'nom_commune',
    'lon',
    'lat',
    'cad_parcelles',
  ],
} as const;
type Row = Record<(typeof LAYOUT.columns)[number], string>;

// The address format's number for a named place that has none.
const NO_NUMBER = '99999';

const streetOf = ({numero, rep, nom_voie: name}: Row): string =>
  // Some of Paris's street names already start with the number.
  numero === NO_NUMBER || name.toLowerCase().startsWith(`${numero}${rep} `)
    ? name
    : [numero, rep.length === 1 ? rep.toUpperCase() : rep, name]
        .filter(Boolean)
        .join(' ');

const readAddress = (row: Row | null): SourceAddress | null => {
  if (!row?.nom_voie || !isHouseNumberId(row.id)) {
    return null;
  }
  const {data: point} = pointSchema.safeParse({
    lat: Number(row.lat || NaN),
    lon: Number(row.lon || NaN),
  });
  const street = streetOf(row);
  const town = row.nom_commune.replace(/ \d+er? Arrondissement$/, '');
  return point
    ? {
        id: normaliseAddressId(row.id),
        street,
        label: [street, row.code_postal, town].filter(Boolean).join(' '),
        point,
        declaredPlotRefs: row.cad_parcelles
          .split('|')
          .filter(ref => CADASTRAL_REF.test(ref)),
      }
    : null;
};

export const createAddresses = (baseUrl: string) => {
  // The provider builds each file on demand and publishes no limit.
  const http = createHttpClient({
    source: 'addresses',
    concurrency: 4,
    timeoutMs: 30_000,
  });

  return {
    /** Every house number. A municipality that the database does not know yields nothing. */
    ofMunicipality: (
      code: string,
      options?: CallOptions,
    ): Batches<SourceAddress> =>
      toBatches(
        'addresses',
        http.stream(
          `${baseUrl}/communes/${code}/download/csv-legacy/adresses`,
          ({status, header, body}) => {
            // Only the type tells its own 404 or blank file from a gateway's.
            const type = status === 404 ? 'application/json' : 'text/csv';
            if (!header('content-type').startsWith(type)) {
              throw new SourceError('addresses', `a ${status} is not ${type}`);
            }
            return status === 404 ? [] : readCsv(body, LAYOUT);
          },
          {...options, accept: [404]},
        ),
        readAddress,
      ),
  };
};
