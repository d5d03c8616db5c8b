import type {EnergyCert, LinkMethod} from '@lopin/domain/energy';
import type {Point} from '@lopin/domain/geo';
import type {Db} from '../database';
import {idRangeOf, plotIdOf, refOfPlotId, type IdRange} from '../ids';

/** What a certificate says, as against where it was placed. */
export type CertificateFacts = Omit<EnergyCert, 'plotRef' | 'linkMethod'>;

export type StoredCertificate = CertificateFacts & {
  plotRef: string | null;
  linkMethod: LinkMethod | null;
  /** Replaced, or not the newest of a house. */
  isSuperseded: boolean;
  /** The same for all certificates of one address. */
  addressKey: string;
  /** Of a house number; null when only the street or the town is known. */
  addressId: string | null;
  point: Point | null;
};

type CertificateRow = Omit<
  StoredCertificate,
  'plotRef' | 'isSuperseded' | 'point'
> & {
  plotId: number | null;
  isSuperseded: number;
  lat: number | null;
  lon: number | null;
};

/** The condition on a row of `certificates` for being current on `:today`. */
export const IS_CURRENT = 'NOT is_superseded AND expires_at >= :today';

const FACTS = `
  number AS id, energy_class AS energyClass, ghg_class AS ghgClass,
  consumption AS consumptionKwhM2Year, emissions AS emissionsKgCo2M2Year,
  issued_at AS issuedAt, visited_at AS visitedAt, expires_at AS expiresAt,
  dwelling_type AS dwellingType, living_area AS livingAreaM2,
  heating_energy AS heatingEnergy, yearly_cost AS yearlyCostEur, address,
  link_method AS linkMethod`;

const SELECT = `
  SELECT ${FACTS}, plot_id AS plotId, is_superseded AS isSuperseded,
    address_key AS addressKey, ban_id AS addressId, lat, lon
  FROM certificates`;

export const pointOrNull = (lat: number | null, lon: number | null) =>
  lat === null || lon === null ? null : {lat, lon};

const toCertificate = (row: CertificateRow): StoredCertificate => {
  const {plotId, isSuperseded, lat, lon, ...facts} = row;
  return Object.assign(facts, {
    plotRef: plotId === null ? null : refOfPlotId(plotId),
    isSuperseded: Boolean(isSuperseded),
    point: pointOrNull(lat, lon),
  });
};

export const certificateQueries = (db: Db) => {
  const ofPlot = db.prepare<
    {ref: string; plotId: number; today: string},
    EnergyCert
  >(
    `SELECT ${FACTS}, :ref AS plotRef FROM certificates
     WHERE plot_id = :plotId AND ${IS_CURRENT} ORDER BY certificates.id`,
  );
  const ofMunicipality = db.prepare<IdRange, CertificateRow>(
    `${SELECT} WHERE certificates.id BETWEEN :first AND :last ORDER BY certificates.id`,
  );
  const byNumber = db.prepare<[string], CertificateRow>(
    `${SELECT} WHERE number = ? ORDER BY plot_id IS NULL`,
  );

  return {
    /** Newest first. */
    currentCertificatesOf: (ref: string, today: string): EnergyCert[] =>
      ofPlot.all({ref, plotId: plotIdOf(ref), today}),

    /** Newest first, with the superseded ones and those on no plot. */
    certificatesIn: (communeCode: string) =>
      ofMunicipality.all(idRangeOf(communeCode)).map(toCertificate),

    certificate: (number: string): StoredCertificate | null => {
      const row = byNumber.get(number);
      return row ? toCertificate(row) : null;
    },
  };
};
