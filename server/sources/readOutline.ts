import type {Outline, Ring} from '@lopin/domain/geo';

// Checked by hand: a schema would copy each of a city's millions of positions.
const isPosition = (value: unknown): boolean =>
  Array.isArray(value) &&
  typeof value[0] === 'number' &&
  typeof value[1] === 'number' &&
  Math.abs(value[0]) <= 180 &&
  Math.abs(value[1]) <= 90;

const isRing = (value: unknown): value is Ring =>
  Array.isArray(value) && value.length >= 4 && value.every(isPosition);

const readPolygon = (rings: unknown): Ring[] | null =>
  Array.isArray(rings) && isRing(rings[0]) ? rings.filter(isRing) : null;

/** A GeoJSON surface without its parts and holes that enclose nothing; null if none is left. */
export const readOutline = (geometry: unknown): Outline | null => {
  const {type, coordinates} = (geometry ?? {}) as Record<string, unknown>;
  if (type === 'Polygon') {
    const rings = readPolygon(coordinates);
    return rings && {type, coordinates: rings};
  }
  if (type === 'MultiPolygon' && Array.isArray(coordinates)) {
    const parts = coordinates.map(readPolygon).filter(part => part !== null);
    return parts.length > 0 ? {type, coordinates: parts} : null;
  }
  return null;
};
