import type {Bounds, Outline, Point} from '@lopin/domain/geo';
import type {Ref} from 'react';

export type MapType = 'plain' | 'aerial';

export type TileLayer = {id: string; urlTemplate: string; minZoom: number};

export type MapShape = {id: string; outline: Outline; tone: 'plot' | 'zone'};

export type MapPin = {
  id: string;
  point: Point;
  /** A few characters drawn in the pin: a count, a rank or a class. */
  text?: string;
  tone: 'accent' | 'cluster' | 'muted';
  accessibilityLabel: string;
};

/** `zoom` counts as tiles do: the world is 256 points wide at 0. */
export type Viewport = {bounds: Bounds; zoom: number};

export type MapHandle = {show: (bounds: Bounds) => void};

export type MapViewProps = {
  ref?: Ref<MapHandle>;
  initialBounds: Bounds;
  mapType: MapType;
  /** Bottom first. */
  tiles: TileLayer[];
  shapes?: MapShape[];
  pins?: MapPin[];
  showsUser?: boolean;
  /** A picture that takes no gesture, for use inside a scrolling screen. */
  isStill?: boolean;
  /** Another screen is in front of the map's own. */
  isCovered?: boolean;
  accessibilityLabel: string;
  onPress?: (point: Point) => void;
  onPinPress?: (id: string) => void;
  /** Called once the map is laid out, then at the end of each move. */
  onViewportChange?: (viewport: Viewport) => void;
};
