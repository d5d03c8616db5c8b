import {z} from 'zod';
import {communeCodeSchema} from './commune';
import {RATINGS, ratingSchema, type Rating} from './energy';
import {pointSchema} from './geo';
import {ZONE_TYPES, zoneTypeSchema} from './planning';

export const RESULT_CAPS = {free: 50, pro: 500};
export const MAX_MUNICIPALITIES = {free: 1, pro: 20};
export const MINUTES = {min: 5, max: 60};
export const DISTANCE_KM = {min: 0.5, max: 50};
/** A certificate lasts ten years. */
const MAX_CERTIFICATE_AGE_MONTHS = 120;

export const AREA_MODES = [
  'municipalities',
  'isochrone',
  'isodistance',
] as const;
export type AreaMode = (typeof AREA_MODES)[number];

export const TRAVEL_MODES = ['drive', 'walk', 'bike'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

const sortSchema = z.enum(['distance', 'area', 'newest', 'reference']);
export type SearchSort = z.infer<typeof sortSchema>;

/** Null, like a missing field, is "any". A misspelt filter is refused rather than ignored. */
const filtersSchema = z.strictObject({
  energyMin: ratingSchema.nullish(),
  energyMax: ratingSchema.nullish(),
  ghgMin: ratingSchema.nullish(),
  ghgMax: ratingSchema.nullish(),
  dwellingType: z.enum(['house', 'flat']).nullish(),
  issuedWithinMonths: z.int().min(1).max(MAX_CERTIFICATE_AGE_MONTHS).nullish(),
  areaMin: z.number().nullish(),
  areaMax: z.number().nullish(),
  unbuiltAreaMin: z.number().nullish(),
  hasBuilding: z.boolean().nullish(),
  hasPool: z.boolean().nullish(),
  zoneTypes: z.array(zoneTypeSchema).max(ZONE_TYPES.length).nullish(),
});
export type SearchFilters = z.infer<typeof filtersSchema>;

const searchFieldsSchema = z.object({
  areaMode: z.enum(AREA_MODES),
  communeCodes: z
    .array(communeCodeSchema)
    .overwrite(codes => [...new Set(codes)])
    .nullish(),
  origin: pointSchema.nullish(),
  minutes: z.number().nullish(),
  /** By car when missing. */
  travelMode: z.enum(TRAVEL_MODES).nullish(),
  distanceKm: z.number().nullish(),
  filters: filtersSchema.default({}),
  sort: sortSchema.nullish(),
  /** Names to show for `origin` and for each code. They change no result. */
  labels: z.record(z.string().max(6), z.string().max(200)).nullish(),
});
export type SearchRequest = z.infer<typeof searchFieldsSchema>;

const FAULT_MESSAGES = {
  noMunicipality: 'Choose a municipality',
  tooManyMunicipalities: `Choose at most ${MAX_MUNICIPALITIES.pro} municipalities`,
  noOrigin: 'A zone needs a starting point',
  minutesOutOfRange: `Expected whole minutes from ${MINUTES.min} to ${MINUTES.max}`,
  distanceOutOfRange: `Expected ${DISTANCE_KM.min} to ${DISTANCE_KM.max} km`,
  negative: 'Expected 0 or more',
  minAboveMax: 'The minimum is above the maximum',
  sortNeedsZone: 'Only a zone can be sorted by distance',
};
export type SearchFaultCode = keyof typeof FAULT_MESSAGES;

const isWithin = (value: number | null | undefined, range: typeof MINUTES) =>
  value != null && value >= range.min && value <= range.max;

const isReversed = <Value>(min?: Value | null, max?: Value | null) =>
  min != null && max != null && min > max;

/** The rules of the form and of the server. Fields that the mode does not use are not judged. */
export const faultsOfSearch = (search: SearchRequest) => {
  const {areaMode, origin, minutes, distanceKm, filters, sort} = search;
  const isZone = areaMode !== 'municipalities';
  const count = search.communeCodes?.length ?? 0;
  const rules = [
    ['communeCodes', 'noMunicipality', !isZone && count === 0],
    [
      'communeCodes',
      'tooManyMunicipalities',
      !isZone && count > MAX_MUNICIPALITIES.pro,
    ],
    ['sort', 'sortNeedsZone', !isZone && sort === 'distance'],
    ['origin', 'noOrigin', isZone && !origin],
    [
      'minutes',
      'minutesOutOfRange',
      areaMode === 'isochrone' &&
        !(Number.isInteger(minutes) && isWithin(minutes, MINUTES)),
    ],
    [
      'distanceKm',
      'distanceOutOfRange',
      areaMode === 'isodistance' && !isWithin(distanceKm, DISTANCE_KM),
    ],
    ...(['areaMin', 'areaMax', 'unbuiltAreaMin'] as const).map(
      name =>
        [`filters.${name}`, 'negative', (filters[name] ?? 0) < 0] as const,
    ),
    ...(['area', 'energy', 'ghg'] as const).map(
      name =>
        [
          `filters.${name}Min`,
          'minAboveMax',
          isReversed(filters[`${name}Min`], filters[`${name}Max`]),
        ] as const,
    ),
  ] as const;
  return rules.flatMap(([field, code, isBroken]) =>
    isBroken ? [{field, code}] : [],
  );
};
export type SearchField = ReturnType<typeof faultsOfSearch>[number]['field'];

/** `safeExtend` adds fields and keeps the rules. */
export const searchRequestSchema = searchFieldsSchema.superRefine(
  (search, context) => {
    for (const {field, code} of faultsOfSearch(search)) {
      context.addIssue({
        code: 'custom',
        path: field.split('.'),
        message: FAULT_MESSAGES[code],
      });
    }
  },
);

/** The first thing in a search that a free user may not run, if any. */
export const proFeatureOfSearch = (
  search: SearchRequest,
): 'zones' | 'municipalities' | 'zoneType' | null => {
  if (search.areaMode !== 'municipalities') {
    return 'zones';
  }
  if ((search.communeCodes?.length ?? 0) > MAX_MUNICIPALITIES.free) {
    return 'municipalities';
  }
  return search.filters.zoneTypes?.length ? 'zoneType' : null;
};

export const ratingsBetween = (min?: Rating | null, max?: Rating | null) =>
  RATINGS.filter(rating => rating >= (min ?? 'A') && rating <= (max ?? 'G'));

/** A full A to G range is no filter. */
export const isNarrowed = (min?: Rating | null, max?: Rating | null) =>
  ratingsBetween(min, max).length < RATINGS.length;

export const hasCertificateFilter = (filters: SearchFilters): boolean =>
  isNarrowed(filters.energyMin, filters.energyMax) ||
  isNarrowed(filters.ghgMin, filters.ghgMax) ||
  Boolean(filters.dwellingType || filters.issuedWithinMonths);

export const PLOT_FILTERS = [
  'area',
  'unbuiltArea',
  'building',
  'pool',
  'zoneType',
] as const;
type PlotFilter = (typeof PLOT_FILTERS)[number];

/** The filters in use that only a plot can meet, not a lone certificate. */
export const plotFiltersOf = (filters: SearchFilters): PlotFilter[] => {
  const isUsed: Record<PlotFilter, boolean> = {
    area: Boolean(filters.areaMin) || filters.areaMax != null,
    unbuiltArea: Boolean(filters.unbuiltAreaMin),
    building: filters.hasBuilding != null,
    pool: filters.hasPool != null,
    zoneType: Boolean(filters.zoneTypes?.length),
  };
  return PLOT_FILTERS.filter(name => isUsed[name]);
};

export const sortOf = ({
  sort,
  areaMode,
  filters,
}: SearchRequest): SearchSort => {
  if (sort) {
    return sort;
  }
  if (areaMode !== 'municipalities') {
    return 'distance';
  }
  return hasCertificateFilter(filters) ? 'newest' : 'reference';
};
