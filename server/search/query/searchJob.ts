import type {Point} from '@lopin/domain/geo';
import type {SearchFilters, SearchSort} from '@lopin/domain/search';
import type {Part} from '../../atlas/parts';
import type {PackedZone} from '../zoneShape';

export type SearchArea = {
  /** Registry codes; in a zone, nearest first. */
  codes: string[];
  zone?: PackedZone & {
    origin: Point;
    /** For each code, a distance within which it has no plot. */
    nearestPlotM: number[];
  };
};

/** What a worker needs to answer a search from the atlas as it stands. */
export type SearchJob = SearchArea & {
  filters: SearchFilters;
  sort: SearchSort;
  cap: number;
  /** A municipality that lacks one of these is left out. */
  parts: Part[];
  now: Date;
};
