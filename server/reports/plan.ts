import {shortRef, splitRef} from '@lopin/domain/cadastralRef';
import type {Format} from '@lopin/domain/format';
import {
  boundsAround,
  boundsOf,
  centreOf,
  distanceM,
  polygonsOf,
  projectAround,
  toPosition,
  type Outline,
  type Position,
  type Ring,
} from '@lopin/domain/geo';
import {BRAND_COLORS, MAP_COLORS} from '@lopin/domain/palette';
import type {Plot} from '@lopin/domain/plot';
import type {AtlasReader} from '../atlas/reader';
import {TEXT_WIDTH} from './look';
import {headingOf, sidesOf, windingOf} from './sides';
import {drawing, label, shapes} from './svg';

type Surroundings = Pick<AtlasReader, 'plotsIn' | 'buildingsIn' | 'poolsIn'>;

const [WIDTH, HEIGHT] = [TEXT_WIDTH, 400];
/** Kept free around the plot, for its side lengths and its neighbours. */
const INSET = 50;
const METRES_PER_POINT = 0.0254 / 72;
const SCALES = [100, 1000, 10_000, 100_000].flatMap(power =>
  [2, 2.5, 3, 4, 5, 7.5, 10, 15].map(step => step * power),
);
/** Of each kind: a forest's plan can span whole villages. */
const MAX_SHAPES = 1000;
const LABEL_SIZE = 8;
const LABEL_ROOM = 24;

const {accent, accentSoft, accentText, hairline, muted, surface, text} =
  BRAND_COLORS;

const rectangle = (
  x: number,
  y: number,
  width: number,
  height: number,
): Ring => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

/** The largest round scale at which the plot fits, north up. */
const frame = (outline: Outline) => {
  const bounds = boundsOf(outline);
  const centre = centreOf(bounds);
  const project = projectAround(centre);
  const [east, north] = project([bounds.east, bounds.north]);
  const tightest =
    Math.max(east / (WIDTH / 2 - INSET), north / (HEIGHT / 2 - INSET)) /
    METRES_PER_POINT;
  const scale = SCALES.find(round => round >= tightest) ?? Math.ceil(tightest);
  const metresPerPoint = scale * METRES_PER_POINT;
  const toPage = (position: Position): Position => {
    const [x, y] = project(position);
    return [WIDTH / 2 + x / metresPerPoint, HEIGHT / 2 - y / metresPerPoint];
  };
  return {centre, scale, metresPerPoint, toPage};
};

/** Labels that would leave the page, or crowd an earlier one, are left out. */
const createLabeller = () => {
  const taken: Position[] = [];
  return (...[words, [x, y], look]: Parameters<typeof label>) => {
    const fits =
      Math.min(x, y, WIDTH - x, HEIGHT - y) > LABEL_ROOM / 2 &&
      taken.every(other => Math.hypot(other[0] - x, other[1] - y) > LABEL_ROOM);
    if (!fits) {
      return '';
    }
    taken.push([x, y]);
    return label(words, [x, y], look);
  };
};

/** A spot beside each side, outside the plot, longest side first. */
const sideMarks = (polygons: Ring[][]) =>
  polygons
    .flatMap(rings =>
      rings.flatMap((ring, index) => {
        const sides = sidesOf(ring);
        const outwards =
          (LABEL_SIZE + 1) * windingOf(sides) * (index === 0 ? 1 : -1);
        return sides.map(side => {
          const heading = headingOf(side);
          const centre: Position = [
            (side.from[0] + side.to[0]) / 2 + outwards * Math.sin(heading),
            (side.from[1] + side.to[1]) / 2 - outwards * Math.cos(heading),
          ];
          const upright = Math.atan(Math.tan(heading));
          return {...side, centre, degrees: (upright * 180) / Math.PI};
        });
      }),
    )
    .filter(({length}) => length > LABEL_ROOM)
    .sort((a, b) => b.length - a.length);

const scaleBar = (metresPerPoint: number, format: Format) => {
  const longest = 120 * metresPerPoint;
  const power = 10 ** Math.floor(Math.log10(longest));
  const metres = power * ([5, 2].find(step => step * power <= longest) ?? 1);
  const [left, top, length] = [18, HEIGHT - 18, metres / metresPerPoint];
  return [
    shapes([rectangle(8, top - 18, length + 30, 28)], {
      fill: surface,
      stroke: hairline,
    }),
    shapes([rectangle(left, top, length, 4)], {stroke: text}),
    shapes([rectangle(left, top, length / 2, 4)], {fill: text}),
    label('0', [left, top - 8], {size: LABEL_SIZE}),
    label(format.distance(metres), [left + length, top - 8], {
      size: LABEL_SIZE,
    }),
  ];
};

const northArrow = (x: number) => [
  shapes([rectangle(x - 14, 8, 28, 42)], {fill: surface, stroke: hairline}),
  label('N', [x, 18], {size: 9, isBold: true}),
  shapes(
    [
      [
        [x, 26],
        [x + 6, 44],
        [x, 40],
        [x - 6, 44],
      ],
    ],
    {fill: text},
  ),
];

/** The plot among its neighbours, as vectors, with the scale that it is drawn at. */
export const drawPlan = (plot: Plot, atlas: Surroundings, format: Format) => {
  const {centre, scale, metresPerPoint, toPage} = frame(plot.geometry);
  const view = boundsAround(centre, (WIDTH / 2) * metresPerPoint);
  const polygons = (outline: Outline) =>
    polygonsOf(outline).map(rings => rings.map(ring => ring.map(toPage)));
  const nearestRings = (outlines: Outline[]) =>
    outlines
      .map(outline => ({
        outline,
        far: distanceM(centre, centreOf(boundsOf(outline))),
      }))
      .sort((a, b) => a.far - b.far)
      .slice(0, MAX_SHAPES)
      .flatMap(({outline}) => polygons(outline).flat());

  const own = polygons(plot.geometry);
  const marks = sideMarks(own);
  const ends = new Map(
    marks.flatMap(({from, to}) => [from, to]).map(end => [end.join(), end]),
  ).values();
  const neighbours = atlas
    .plotsIn(view)
    .filter(({cadastralRef}) => cadastralRef !== plot.cadastralRef);
  const {boundary, building, pool} = MAP_COLORS;
  const place = createLabeller();

  const parts = [
    shapes(nearestRings(neighbours.map(({outline}) => outline)), {
      fill: BRAND_COLORS.fill,
      stroke: boundary,
      width: 0.4,
    }),
    shapes(own.flat(), {fill: accentSoft}),
    shapes(nearestRings(atlas.buildingsIn(view)), {
      fill: building,
      stroke: boundary,
      width: 0.3,
    }),
    shapes(nearestRings(atlas.poolsIn(view)), {fill: pool}),
    shapes(own.flat(), {stroke: accent, width: 1.8}),
    shapes(
      [...ends].map(([x, y]) => rectangle(x - 1.8, y - 1.8, 3.6, 3.6)),
      {fill: surface, stroke: accent, width: 0.9},
    ),
    ...marks.map(({centre: spot, length, degrees}) =>
      place(format.quantity(length * metresPerPoint, 'm'), spot, {
        size: LABEL_SIZE,
        isBold: true,
        degrees,
      }),
    ),
    place(shortRef(plot.cadastralRef), toPage(toPosition(plot.centroid)), {
      size: 11,
      color: accentText,
      isBold: true,
    }),
    ...neighbours
      .filter(({clearanceM}) => clearanceM / metresPerPoint > LABEL_SIZE)
      .map(({cadastralRef, centroid}) =>
        place(
          String(Number(splitRef(cadastralRef).number)),
          toPage(toPosition(centroid)),
          {size: LABEL_SIZE, color: muted},
        ),
      ),
    ...scaleBar(metresPerPoint, format),
    ...northArrow(WIDTH - 22),
    shapes([rectangle(0, 0, WIDTH, HEIGHT)], {stroke: muted, width: 1}),
  ];
  return {scale, picture: drawing([WIDTH, HEIGHT], parts)};
};

export type Plan = ReturnType<typeof drawPlan>;
