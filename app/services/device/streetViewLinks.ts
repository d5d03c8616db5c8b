import type {Point} from '@lopin/domain/geo';

export const googleStreetViewUrl = ({lat, lon}: Point) =>
  `https://www.google.com/maps/@?api=1&map_action=pano&viewpoint=${lat}%2C${lon}`;

export const appleLookAroundUrl = ({lat, lon}: Point) =>
  `https://maps.apple.com/look-around?coordinate=${lat},${lon}`;
