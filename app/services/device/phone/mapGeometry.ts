import {
  centreOf,
  polygonsOf,
  type Bounds,
  type Point,
  type Ring,
} from '@lopin/domain/geo';
import {TILE_POINTS} from '@lopin/domain/layers';
import type {LatLng, Region} from 'react-native-maps';
import type {MapShape, Viewport} from '../MapView';

export const toLatLng = ({lat, lon}: Point): LatLng => ({
  latitude: lat,
  longitude: lon,
});

const toPath = (ring: Ring) => ring.map(([lon, lat]) => toLatLng({lat, lon}));

export const toRegion = (bounds: Bounds): Region => ({
  ...toLatLng(centreOf(bounds)),
  latitudeDelta: bounds.north - bounds.south,
  longitudeDelta: bounds.east - bounds.west,
});

export const toViewport = (region: Region, width: number): Viewport => ({
  bounds: {
    west: region.longitude - region.longitudeDelta / 2,
    south: region.latitude - region.latitudeDelta / 2,
    east: region.longitude + region.longitudeDelta / 2,
    north: region.latitude + region.latitudeDelta / 2,
  },
  zoom: Math.log2((360 / region.longitudeDelta) * (width / TILE_POINTS)),
});

/** A native polygon has one outer ring, so an outline in parts takes several. */
export const toPolygons = (shapes: MapShape[]) =>
  shapes.flatMap(({id, outline, tone}) =>
    polygonsOf(outline).map(([outer = [], ...holes]) => ({
      // Never reused: when its screen comes back, Android redraws a polygon as it first was.
      key: [id, tone, outer, holes].join(),
      tone,
      coordinates: toPath(outer),
      holes: holes.map(toPath),
    })),
  );
