import {hasCertificateFilter} from '@lopin/domain/search';
import type {Db} from '../../atlas/database';
import {IDS_PER_MUNICIPALITY} from '../../atlas/ids';
import {dayNumber, TRAITS} from '../../atlas/searchIndex';
import {
  allOf,
  certificateMatches,
  IN_ZONE_BOUNDS,
  ofNewestMatch,
  SQUARED_DISTANCE,
  valuesOf,
} from './conditions';
import type {SearchJob} from './searchJob';

type Page = {
  /** Their first ids, in JSON. */
  municipalities: string;
  worstKey: number;
  limit: number;
  offset: number;
};

type Candidate = [key: number, id: number, lon: number, lat: number];

/** What an index offers for a search, before the checks that it cannot make. */
export type Candidates = {
  isUnresolved: boolean;
  /** Best first. */
  read: (page: Page) => Candidate[];
  /** The true key, never better than the index's; undefined when it is no match after all. */
  confirm: (id: number, key: number) => number | undefined;
};

const PAGE = 'ORDER BY 1, 2 LIMIT :limit OFFSET :offset';

const PLOT_KEYS = {
  distance: SQUARED_DISTANCE,
  area: '-area',
  newest: '-newest_day',
  reference: 'plot_id',
};

/** Sorted by newest certificate, plots come in two lots: the rated ones, then the others. */
export const plotCandidates = (
  db: Db,
  job: SearchJob,
  lot: 'rated' | 'unrated' = 'rated',
): Candidates => {
  const {filters, sort, zone} = job;
  const values = valuesOf(job);
  const needsCertificate = hasCertificateFilter(filters);
  const conditions = allOf(
    'search_groups.traits & :traits = :traits',
    filters.zoneTypes?.length && 'search_groups.traits & :zoneTraits',
    sort === 'newest' &&
      `search_groups.traits & ${TRAITS.rated} ${lot === 'rated' ? '>' : '='} 0`,
    sort === 'area' ? 'area >= max(:areaMin, -:worstKey)' : 'area >= :areaMin',
    'area <= :areaMax',
    needsCertificate && 'rating_bits & :ratingBits',
    filters.dwellingType && 'dwelling_bits & :dwellingBit',
    filters.issuedWithinMonths && `newest_day >= ${dayNumber(':since')}`,
    filters.unbuiltAreaMin && 'unbuilt_area >= :unbuiltAreaMin',
    `${PLOT_KEYS[sort]} <= :worstKey`,
    zone && IN_ZONE_BOUNDS,
  );
  const candidates = db
    .prepare<Page, Candidate>(
      `SELECT ${PLOT_KEYS[sort]}, plot_id, lon, lat
       FROM json_each(:municipalities)
         CROSS JOIN search_groups ON search_groups.municipality = value
         CROSS JOIN search_plots USING (municipality, traits)
       WHERE ${conditions} ${PAGE}`,
    )
    .raw();
  const newestMatch = db
    .prepare<[number, object], number>(
      ofNewestMatch(dayNumber('issued_at'), '?', filters),
    )
    .pluck();

  return {
    isUnresolved: false,
    read: page => candidates.all({...values, ...page}),
    confirm: (id, key) => {
      if (!needsCertificate && sort !== 'newest') {
        return key;
      }
      const day = newestMatch.get(id, values);
      if (needsCertificate && !day) {
        return undefined;
      }
      return sort === 'newest' ? -(day ?? 0) : key;
    },
  };
};

/** Matching certificates that have no plot, one for each address. */
export const unresolvedCandidates = (db: Db, job: SearchJob): Candidates => {
  const values = valuesOf(job);
  const sortKey =
    job.sort === 'distance' ? SQUARED_DISTANCE : `-${dayNumber('issued_at')}`;
  const conditions = allOf(
    'plot_id IS NULL',
    `certificates.id BETWEEN value AND value + ${IDS_PER_MUNICIPALITY - 1}`,
    certificateMatches(job.filters),
    `${sortKey} <= :worstKey`,
    job.zone && IN_ZONE_BOUNDS,
  );
  const candidates = db
    .prepare<Page, Candidate>(
      `SELECT ${sortKey}, certificates.id, lon, lat
       FROM json_each(:municipalities)
         CROSS JOIN certificates INDEXED BY certificates_without_plot
       WHERE ${conditions} ${PAGE}`,
    )
    .raw();
  const addressOf = db
    .prepare<[number], string>(
      `SELECT (id / ${IDS_PER_MUNICIPALITY}) || ' ' || address_key
       FROM certificates WHERE id = ?`,
    )
    .pluck();
  const seen = new Set<string | undefined>();

  return {
    isUnresolved: true,
    read: page => candidates.all({...values, ...page}),
    confirm: (id, key) => {
      const address = addressOf.get(id);
      if (seen.has(address)) {
        return undefined;
      }
      seen.add(address);
      return key;
    },
  };
};
