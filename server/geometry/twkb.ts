import {
  polygonsOf,
  type Outline,
  type Position,
  type Ring,
} from '@lopin/domain/geo';
import {PbfReader, PbfWriter} from 'pbf';

// Tiny well-known binary: https://github.com/TWKB/Specification
const POLYGON = 3;
const MULTI_POLYGON = 6;
const NO_METADATA = 0;

/** The land registry's own precision, about a centimetre. */
const DECIMALS = 7;
export const UNITS_PER_DEGREE = 10 ** DECIMALS;
// Zigzag-coded, in the upper half of the first byte.
const PRECISION_BITS = DECIMALS * 2 * 16;

export const toUnits = (degrees: number) =>
  Math.round(degrees * UNITS_PER_DEGREE);

// One buffer for every call: allocating is most of the cost of a small outline.
const writer = new PbfWriter(new Uint8Array(4096));

export const encodeOutline = (outline: Outline): Buffer => {
  const isMulti = outline.type === 'MultiPolygon';
  writer.pos = 0;
  writer.buf[writer.pos++] =
    PRECISION_BITS + (isMulti ? MULTI_POLYGON : POLYGON);
  writer.buf[writer.pos++] = NO_METADATA;
  if (isMulti) {
    writer.writeVarint(outline.coordinates.length);
  }
  let [lastX, lastY] = [0, 0];
  for (const rings of polygonsOf(outline)) {
    writer.writeVarint(rings.length);
    for (const ring of rings) {
      writer.writeVarint(ring.length);
      for (const position of ring) {
        const x = toUnits(position[0]);
        const y = toUnits(position[1]);
        writer.writeSVarint(x - lastX);
        writer.writeSVarint(y - lastY);
        lastX = x;
        lastY = y;
      }
    }
  }
  return Buffer.from(writer.buf.subarray(0, writer.pos));
};

/** `cursor` is the last position read: deltas run on across rings and parts. */
const readRings = (reader: PbfReader, cursor: Position): Ring[] => {
  const rings: Ring[] = [];
  for (let ringsLeft = reader.readVarint(); ringsLeft > 0; ringsLeft--) {
    const ring: Ring = [];
    for (let left = reader.readVarint(); left > 0; left--) {
      cursor[0] += reader.readSVarint();
      cursor[1] += reader.readSVarint();
      ring.push([cursor[0] / UNITS_PER_DEGREE, cursor[1] / UNITS_PER_DEGREE]);
    }
    rings.push(ring);
  }
  return rings;
};

export const decodeOutline = (bytes: Uint8Array): Outline => {
  const reader = new PbfReader(bytes);
  reader.pos = 2;
  const cursor: Position = [0, 0];
  if (bytes[0] === PRECISION_BITS + POLYGON) {
    return {type: 'Polygon', coordinates: readRings(reader, cursor)};
  }
  return {
    type: 'MultiPolygon',
    coordinates: Array.from({length: reader.readVarint()}, () =>
      readRings(reader, cursor),
    ),
  };
};
