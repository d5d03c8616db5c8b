import type {Point} from '@lopin/domain/geo';

/** A plot worth a visit, such as the house with a pool or the field by the river. */
export type TourStop = {
  id: string;
  label: string;
  cadastralRef: string;
  point: Point;
  address: string | null;
};

/** The sample town's `tour.json`. */
export type Tour = {
  townName: string;
  /** Where the stand-in phone is. */
  home: Point;
  municipalities: {code: string; name: string; postcode: string}[];
  stops: TourStop[];
};

/** The answer of `GET /dev/info`. */
export type DevInfo = {
  data: 'sample' | 'folder' | 'live';
  home: Point;
  tour: Tour | null;
  clockLeadMs: number;
};
