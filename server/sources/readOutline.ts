import type {Outline, Position, Ring} from '@lopin/domain/geo';

// Checked by hand: a schema would copy each of a city's millions of positions.
const isPosition = (value: unknown): value is Position =>
  Array.isArray(value) &&
  typeof value[0] === 'number' &&
  typeof value[1] === 'number' &&
  Math.abs(value[0]) <= 180 &&
  Math.abs(value[1]) <= 90;

// Three corners, and the first one again.
const MIN_RING_LENGTH = 4;

const readRing = (value: unknown): Ring | null => {
  if (!Array.isArray(value) || !value.every(isPosition)) {
    return null;
  }
  const [first, last] = [value[0], value.at(-1)];
  const isOpen = first && (first[0] !== last?.[0] || first[1] !== last[1]);
  const ring = isOpen ? [...value, first] : value;
  return ring.length >= MIN_RING_LENGTH ? ring : null;
};

const readPolygon = (value: unknown): Ring[] | null => {
  const rings = Array.isArray(value) ? value.map(readRing) : [];
  return rings[0] ? rings.filter(ring => ring !== null) : null;
};

/** A GeoJSON surface with its rings closed and the broken ones dropped; null if none is left. */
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
