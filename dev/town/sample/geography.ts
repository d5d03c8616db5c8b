import type {Point, Position} from '@lopin/domain/geo';
import {ribbon} from '../layout/clip';
import {rectangle, turn} from '../layout/plane';

// The sample town is made up. It lies in the Tarn, whose real codes stop at 81326.

export const SEED = 7;
export const ORIGIN: Point = {lat: 43.8312, lon: 2.0215};

export const MUNICIPALITIES = [
  {
    code: '81901',
    name: 'Valcérou',
    postcode: '81910',
    centre: [0, 0],
    coreRadiusM: 225,
    townRadiusM: 800,
  },
  {
    code: '81902',
    name: 'Puylorier',
    postcode: '81920',
    centre: [2350, 620],
    coreRadiusM: 105,
    townRadiusM: 380,
  },
  {
    code: '81903',
    name: 'Castelvère-sur-Lorelle',
    postcode: '81930',
    centre: [1450, -2050],
    coreRadiusM: 115,
    townRadiusM: 400,
  },
  {
    code: '81904',
    name: 'Montaurel',
    postcode: '81930',
    centre: [-1050, -2250],
    coreRadiusM: 80,
    townRadiusM: 280,
  },
] satisfies (Record<string, unknown> & {centre: Position})[];

/** The villages beyond the sample, which only shape its outer borders. */
export const SURROUNDINGS: Position[] = [
  [-2650, -150],
  [-1500, 2250],
  [1050, 2600],
  [3500, 2700],
  [4900, 500],
  [3800, -1750],
  [2700, -4000],
  [250, -4100],
  [-2000, -4000],
  [-3200, -2300],
];

export const RIVER_NAME = 'La Lorelle';
export const RIVER_WIDTH_M = 30;

/** How far north the river is at a given distance east. */
export const riverAt = (x: number) =>
  -470 -
  0.13 * x +
  95 * Math.sin(x / 215 + 1.2) +
  120 * Math.sin(x / 590 + 3.4);

export const RIVER_COURSE = Array.from({length: 400}, (_, index): Position => {
  const x = -3000 + index * 20;
  return [x, riverAt(x)];
});
export const RIVER_BED = ribbon(RIVER_COURSE, RIVER_WIDTH_M + 8);

export const RUNWAY = {
  centre: [1420, 1000] as Position,
  along: turn([1, 0], 0.5),
  lengthM: 720,
};
export const AIRFIELD = rectangle(
  RUNWAY.centre,
  RUNWAY.along,
  RUNWAY.lengthM + 90,
  170,
);
