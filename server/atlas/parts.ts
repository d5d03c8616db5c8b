import {milliseconds} from 'date-fns/milliseconds';

/** What a municipality loads in, each part whole or not at all. `plots` includes buildings and pools. */
export const PARTS = ['plots', 'addresses', 'certificates', 'zoning'] as const;
export type Part = (typeof PARTS)[number];

/** The boundaries load like a part, of all France at once. */
export type Loadable = Part | 'boundaries';
export const FRANCE = 'FR';

/** A part is joined to the one that it names, which loads first. */
export const PREREQUISITES: Partial<Record<Loadable, Part>> = {
  addresses: 'plots',
  certificates: 'addresses',
  zoning: 'plots',
};

export type StoredPart = {
  /** Null where the source gives no date of its own. */
  editionDate: string | null;
  /** In ms, and greater than that of any part written before it. */
  loadedAt: number;
  /** When the source was last found to hold the same, in ms. */
  checkedAt: number;
  rowCount: number;
};

const DAYS_BETWEEN_CHECKS: Record<Loadable, number> = {
  boundaries: 90,
  // Only a new edition is downloaded, so checking costs one small request.
  plots: 1,
  addresses: 30,
  certificates: 7,
  zoning: 30,
};

export const isStale = (
  part: Loadable,
  {checkedAt}: Pick<StoredPart, 'checkedAt'>,
  now: Date,
) =>
  now.getTime() - checkedAt >= milliseconds({days: DAYS_BETWEEN_CHECKS[part]});

/** `tap`: someone waits for one plot. `area`: a search or the map's tiles. */
export const PRIORITIES = ['tap', 'area', 'background'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** Stale data is `ready`: it is served while it refreshes. */
export type PartState =
  {status: 'missing' | 'loading' | 'failed'} | ({status: 'ready'} & StoredPart);
