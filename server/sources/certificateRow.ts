import {cityCodeOf} from '@lopin/domain/commune';
import {
  ratingSchema,
  type DwellingType,
  type EnergyCert,
  type HeatingEnergy,
} from '@lopin/domain/energy';
import type {Bounds, Point} from '@lopin/domain/geo';
import {daySchema, toDay} from '@lopin/domain/wire';
import {z} from 'zod';
import {
  communeOfAddress,
  isHouseNumberId,
  normaliseAddressId,
} from './addressId';

export type SourceCertificate = Omit<EnergyCert, 'plotRef' | 'linkMethod'> & {
  communeCode: string | null;
  /** Joins `SourceAddress.id` when `hasHouseNumber`; otherwise a street or a town. */
  addressId: string | null;
  /** False when `point` is only that of a street or a town centre. */
  hasHouseNumber: boolean;
  /** Null when missing or unusable, as it always is overseas. */
  point: Point | null;
  /** As the assessor typed it; it may hold a number that `address` lost. */
  typedAddress: string | null;
  /** The older certificate that this one replaces. */
  replacesId: string | null;
};

const VALIDITY_YEARS = 10;
const MAINLAND: Bounds = {west: -5.3, south: 41.2, east: 9.7, north: 51.2};

const DWELLING_TYPES = new Map<string | null, DwellingType>([
  ['maison', 'house'],
  ['appartement', 'flat'],
  ['immeuble', 'building'],
]);

const HEATING_ENERGIES: [RegExp, HeatingEnergy][] = [
  [/lectricit/i, 'electricity'],
  [/gaz|gpl|propane|butane/i, 'gas'],
  [/fioul/i, 'oil'],
  [/bois/i, 'wood'],
  [/chauffage urbain/i, 'district'],
];

// The provider omits empty fields. An odd value costs only its own field.
const orNull = <Value>(schema: z.ZodType<Value>) =>
  schema.nullable().default(null).catch(null);
const text = orNull(z.string().trim().min(1));
const amount = orNull(z.number().nonnegative());

const rowSchema = z.object({
  numero_dpe: z.string().min(1),
  etiquette_dpe: ratingSchema,
  etiquette_ges: ratingSchema,
  date_etablissement_dpe: daySchema,
  date_visite_diagnostiqueur: orNull(daySchema),
  date_fin_validite_dpe: orNull(daySchema),
  conso_5_usages_par_m2_ep: amount,
  emission_ges_5_usages_par_m2: amount,
  cout_total_5_usages: amount,
  surface_habitable_logement: amount,
  surface_habitable_immeuble: amount,
  type_batiment: text,
  type_energie_principale_chauffage: text,
  code_insee_ban: text,
  identifiant_ban: text,
  adresse_ban: text,
  adresse_brut: text,
  _geopoint: text,
  numero_dpe_remplace: text,
});
type Row = z.infer<typeof rowSchema>;

export const CERTIFICATE_FIELDS = rowSchema.keyof().options;

/** A row filed under Paris, Lyon or Marseille has its arrondissement in its address id. */
const communeOf = ({code_insee_ban: code, identifiant_ban: id}: Row) => {
  const ofAddress = id && communeOfAddress(normaliseAddressId(id));
  return ofAddress && (!code || cityCodeOf(ofAddress) === code)
    ? ofAddress
    : code;
};

/** Overseas points are projected as if on the mainland, and land anywhere. */
const pointOf = (row: Row): Point | null => {
  const [lat = NaN, lon = NaN] = row._geopoint?.split(',').map(Number) ?? [];
  const isOverseas = /^9[78]/.test(communeOf(row) ?? '');
  const {west, south, east, north} = MAINLAND;
  return !isOverseas && lat > south && lat < north && lon > west && lon < east
    ? {lat, lon}
    : null;
};

const heatingEnergyOf = (label: string): HeatingEnergy =>
  HEATING_ENERGIES.find(([pattern]) => pattern.test(label))?.[1] ?? 'other';

const lastValidDay = (issuedAt: string): string => {
  const day = new Date(issuedAt);
  day.setUTCFullYear(day.getUTCFullYear() + VALIDITY_YEARS);
  day.setUTCDate(day.getUTCDate() - 1);
  return toDay(day);
};

export const readCertificate = (result: unknown): SourceCertificate | null => {
  const {data: row} = rowSchema.safeParse(result);
  if (!row) {
    return null;
  }
  const dwellingType = DWELLING_TYPES.get(row.type_batiment) ?? null;
  const heating = row.type_energie_principale_chauffage;
  return {
    id: row.numero_dpe,
    energyClass: row.etiquette_dpe,
    ghgClass: row.etiquette_ges,
    consumptionKwhM2Year: row.conso_5_usages_par_m2_ep,
    emissionsKgCo2M2Year: row.emission_ges_5_usages_par_m2,
    issuedAt: row.date_etablissement_dpe,
    visitedAt: row.date_visite_diagnostiqueur,
    expiresAt:
      row.date_fin_validite_dpe ?? lastValidDay(row.date_etablissement_dpe),
    dwellingType,
    livingAreaM2:
      (dwellingType === 'building' && row.surface_habitable_immeuble) ||
      row.surface_habitable_logement ||
      null,
    heatingEnergy: heating === null ? null : heatingEnergyOf(heating),
    yearlyCostEur: row.cout_total_5_usages,
    address: row.adresse_ban ?? row.adresse_brut,
    communeCode: communeOf(row),
    addressId: row.identifiant_ban && normaliseAddressId(row.identifiant_ban),
    hasHouseNumber: isHouseNumberId(row.identifiant_ban ?? ''),
    point: pointOf(row),
    typedAddress: row.adresse_brut,
    replacesId: row.numero_dpe_remplace,
  };
};
