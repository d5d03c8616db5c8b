import {metresPerDegree} from '@lopin/domain/geo';
import {
  hasCertificateFilter,
  ratingsBetween,
  type SearchFilters,
} from '@lopin/domain/search';
import {toDay} from '@lopin/domain/wire';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {subMonths} from 'date-fns/subMonths';
import {IS_CURRENT} from '../../atlas/read/certificates';
import {DWELLING_BITS, ratingBit, TRAITS} from '../../atlas/searchIndex';
import type {SearchJob} from './searchJob';

export const allOf = (...conditions: unknown[]) =>
  conditions.filter(Boolean).join(' AND ');

// A degree of longitude is measured halfway between the two latitudes.
const METRES_EAST = '((lon - :lon) * (:lonScale + (lat - :lat) * :lonTaper))';
const METRES_NORTH = '((lat - :lat) * :latScale)';
export const SQUARED_DISTANCE = `${METRES_EAST} * ${METRES_EAST} + ${METRES_NORTH} * ${METRES_NORTH}`;

export const IN_ZONE_BOUNDS =
  'lon BETWEEN :west AND :east AND lat BETWEEN :south AND :north';

/** One current certificate must meet every certificate filter. */
export const certificateMatches = (filters: SearchFilters) =>
  allOf(
    'energy_class BETWEEN :energyMin AND :energyMax',
    'ghg_class BETWEEN :ghgMin AND :ghgMax',
    filters.dwellingType && 'dwelling_type = :dwellingType',
    filters.issuedWithinMonths && 'issued_at >= :since',
    IS_CURRENT,
  );

/** Selects `column` of the newest matching certificate of a plot. */
export const ofNewestMatch = (
  column: string,
  plotId: string,
  filters: SearchFilters,
) =>
  `SELECT ${column} FROM certificates INDEXED BY certificates_by_plot
   WHERE plot_id = ${plotId} AND ${certificateMatches(filters)}
   ORDER BY certificates.id LIMIT 1`;

const sum = (bits: number[]) =>
  [...new Set(bits)].reduce((total, bit) => total + bit, 0);

const traitFor = (wanted: boolean | null = null, yes: number, no: number) =>
  wanted === null ? 0 : wanted ? yes : no;

const zoneValues = ({origin, bounds}: NonNullable<SearchJob['zone']>) => {
  const scale = metresPerDegree(origin.lat);
  const lonScaleAt = (shift: number) => metresPerDegree(origin.lat + shift).lon;
  return {
    ...origin,
    ...bounds,
    latScale: scale.lat,
    lonScale: scale.lon,
    lonTaper: lonScaleAt(0.25) - lonScaleAt(-0.25),
  };
};

/** Every parameter that the SQL of a search may name. */
export const valuesOf = ({filters, zone, now}: SearchJob) => {
  const today = toDay(now);
  const since = subMonths(parseISO(today), filters.issuedWithinMonths ?? 0);
  const energies = ratingsBetween(filters.energyMin, filters.energyMax);
  const ghgs = ratingsBetween(filters.ghgMin, filters.ghgMax);
  return {
    ...(zone && zoneValues(zone)),
    today,
    since: lightFormat(since, 'yyyy-MM-dd'),
    energyMin: energies[0],
    energyMax: energies.at(-1),
    ghgMin: ghgs[0],
    ghgMax: ghgs.at(-1),
    ratingBits: sum(
      energies.flatMap(energy => ghgs.map(ghg => ratingBit(energy, ghg))),
    ),
    dwellingType: filters.dwellingType,
    dwellingBit: filters.dwellingType && DWELLING_BITS[filters.dwellingType],
    // A plot is at least as large as its unbuilt part.
    areaMin: Math.max(filters.areaMin ?? 0, filters.unbuiltAreaMin ?? 0),
    areaMax: filters.areaMax ?? Infinity,
    unbuiltAreaMin: filters.unbuiltAreaMin,
    traits:
      (hasCertificateFilter(filters) ? TRAITS.rated : 0) +
      traitFor(filters.hasBuilding, TRAITS.building, TRAITS.noBuilding) +
      traitFor(filters.hasPool, TRAITS.pool, TRAITS.noPool),
    zoneTraits: sum((filters.zoneTypes ?? []).map(type => TRAITS[type])),
  };
};
