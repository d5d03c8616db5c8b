import type {Pen} from '../../server/tiles/pen';
import {STREET_WIDTHS_M, type LandUse, type StreetKind} from '../town/model';
import type {TownScene} from './loadScene';
import {fillRing, strokeLine, writeAlong} from './strokes';

const BUILT_UP = '#F1EEE9';
const LAND: Partial<Record<LandUse, string>> = {
  field: '#F1F1E1',
  meadow: '#E6EFD9',
  vineyard: '#EAEFDC',
  wood: '#D0E4C6',
  airfield: '#E3E8E6',
  business: '#ECEAEC',
};
const NAMED_FROM_ZOOM: Record<StreetKind, number> = {
  main: 16,
  lane: 17,
  street: 17,
  alley: 18,
  track: 18,
};

export const drawPlainTown = (pen: Pen, town: TownScene) => {
  for (const {use, ring} of town.landOn(pen)) {
    const color = LAND[use] ?? BUILT_UP;
    fillRing(pen, ring, color);
    // Hides the seam between two plots of one colour.
    pen.context.closePath();
    pen.stroke(color, 1);
  }
  const {river} = town;
  strokeLine(
    pen,
    river.line,
    '#B5D7EC',
    Math.max(3, river.widthM * pen.pixelsPerM),
  );
  town.tarmac.forEach(ring => fillRing(pen, ring, '#CDD1D6'));

  const streets = town
    .streetsOn(pen)
    .filter(({kind}) => pen.zoom >= NAMED_FROM_ZOOM[kind] - 4);
  const widthOf = (kind: StreetKind) =>
    Math.max(
      kind === 'main' ? 4 : 1.5,
      (STREET_WIDTHS_M[kind] - 1) * pen.pixelsPerM,
    );
  streets.forEach(({kind, line}) =>
    strokeLine(pen, line, '#DEDAD2', widthOf(kind) + 2),
  );
  streets.forEach(({kind, line}) =>
    strokeLine(pen, line, '#FFFFFF', widthOf(kind)),
  );
  streets
    .filter(({kind}) => kind === 'main')
    .forEach(({kind, line}) => strokeLine(pen, line, '#FDF4D7', widthOf(kind)));

  if (pen.zoom < 15) {
    return;
  }
  town.buildingsOn(pen).forEach(({ring}) => fillRing(pen, ring, '#E4DFD8'));
  const size = Math.min(22, 14 + (pen.zoom - 16) * 3);
  streets
    .filter(({kind}) => pen.zoom >= NAMED_FROM_ZOOM[kind])
    .forEach(({name, line}) =>
      writeAlong(pen, name, line, {size, color: '#76716B'}),
    );
  writeAlong(pen, river.name, river.line, {size: size + 4, color: '#3F7398'});
};
