import {boundsOfPositions, type Position, type Ring} from '@lopin/domain/geo';
import {TILE_PIXELS} from '@lopin/domain/layers';
import pointInPolygon from 'point-in-polygon-hao';
import type {Pen} from '../../server/tiles/pen';
import {
  closed,
  distance,
  heading,
  leftOf,
  meanOf,
  rectangle,
  step,
} from '../town/layout/plane';
import {STREET_WIDTHS_M, type LandUse} from '../town/model';
import {createRandom, type Random} from '../town/random';
import type {TownScene} from './loadScene';
import {fillRing, strokeLine} from './strokes';

type Cover = {
  colors: string[];
  m2PerTree?: number;
  rows?: {gapM: number; color: string};
};

const PAVED: Cover = {colors: ['#8F8A7C', '#989182', '#858474']};
const GARDEN: Cover = {
  colors: ['#66794A', '#70814F', '#7B8756', '#5F7346'],
  m2PerTree: 170,
};
const COVERS: Partial<Record<LandUse, Cover>> = {
  field: {
    colors: ['#A89868', '#B5A572', '#8E7B58', '#7F8F52', '#6E8447', '#9C9560'],
    rows: {gapM: 7, color: '#0000000D'},
  },
  meadow: {colors: ['#6C8449', '#768C50', '#647C45'], m2PerTree: 2500},
  vineyard: {
    colors: ['#9A8B66', '#8F855F'],
    rows: {gapM: 3.5, color: '#44602FCC'},
  },
  wood: {colors: ['#34492C', '#374D2E'], m2PerTree: 55},
  airfield: {colors: ['#7C9156']},
  townhouse: PAVED,
  business: PAVED,
  church: PAVED,
};
const LEAVES = ['#3C5531', '#466237', '#516C3C', '#38502F'];
const TILES = ['#B9744F', '#A96647', '#C2825D', '#9F6A50'];
const SHEETING = ['#B4B5B2', '#9A9C9C', '#C6C4BC'];
const SHADOW = '#10180F66';
const AWAY_FROM_SUN: Position = [0.6, -0.8];
const DETAIL_ZOOM = 15;

/** The same draws for a shape on every tile that shows it. */
const randomFor = ([corner]: Ring) =>
  createRandom(Math.round((corner![0] + corner![1]) * 1e7) ** 2 % 1e9);

const longestWayOf = (ring: Ring) =>
  ring
    .map((to, index) => ({from: ring.at(index - 1)!, to}))
    .sort((a, b) => distance(b.from, b.to) - distance(a.from, a.to))
    .map(({from, to}) => heading(from, to))[0]!;

const within = (pen: Pen, ring: Ring, draw: () => void) => {
  pen.context.save();
  pen.trace([ring]);
  pen.context.clip();
  draw();
  pen.context.restore();
};

const drawRows = (
  pen: Pen,
  ring: Ring,
  {gapM, color}: NonNullable<Cover['rows']>,
) =>
  within(pen, ring, () => {
    const [centre, way, gap] = [
      meanOf(ring),
      longestWayOf(ring),
      gapM * pen.pixelsPerM,
    ];
    const reach = Math.max(...ring.map(corner => distance(centre, corner)));
    for (let offset = -reach; offset < reach; offset += gap) {
      const middle = step(centre, leftOf(way), offset);
      pen.trace([[step(middle, way, -reach), step(middle, way, reach)]]);
      pen.stroke(color, gap * 0.4);
    }
  });

const drawTrees = (pen: Pen, ring: Ring, m2PerTree: number, random: Random) => {
  const {west, south, east, north} = boundsOfPositions(ring);
  const outline = [closed(ring)];
  const disc = ([x, y]: Position, radius: number, color: string) => {
    pen.context.beginPath();
    pen.context.arc(x, y, radius, 0, 2 * Math.PI);
    pen.fill(color);
  };
  const count =
    ((east - west) * (north - south)) / pen.pixelsPerM ** 2 / m2PerTree;
  for (let tree = 0; tree < Math.round(count); tree++) {
    const at: Position = [
      random.between(west, east),
      random.between(south, north),
    ];
    const radius =
      random.between(1.4, 3) * (m2PerTree < 100 ? 1.8 : 1) * pen.pixelsPerM;
    const color = random.pick(LEAVES);
    const shows = at.every(
      value => value > -2 * radius && value < TILE_PIXELS + 2 * radius,
    );
    if (shows && pointInPolygon(at, outline)) {
      disc(step(at, AWAY_FROM_SUN, radius * 0.6), radius, SHADOW);
      disc(at, radius, color);
      disc(step(at, AWAY_FROM_SUN, -radius * 0.25), radius * 0.6, '#D8E8A01A');
    }
  }
};

const drawRoofs = (pen: Pen, town: TownScene) => {
  const buildings = town.buildingsOn(pen);
  for (const {ring} of buildings) {
    pen.trace([
      ring.map(corner =>
        step(pen.toPixels(corner), AWAY_FROM_SUN, 2 * pen.pixelsPerM),
      ),
    ]);
    pen.fill(SHADOW);
  }
  for (const {ring, hasTiledRoof} of buildings) {
    fillRing(pen, ring, randomFor(ring).pick(hasTiledRoof ? TILES : SHEETING));
    if (pen.zoom > DETAIL_ZOOM) {
      const roof = ring.map(pen.toPixels);
      const ridge = longestWayOf(roof);
      const side = 80 * pen.pixelsPerM;
      const northwards = (-Math.sign(ridge[0]) * side) / 2;
      within(pen, roof, () => {
        pen.trace([
          rectangle(
            step(meanOf(roof), leftOf(ridge), northwards),
            ridge,
            side,
            side,
          ),
        ]);
        pen.fill('#00000026');
      });
    }
  }
};

export const drawAerialTown = (pen: Pen, town: TownScene) => {
  const land = town.landOn(pen).map(({use, ring}) => ({
    ...(COVERS[use] ?? GARDEN),
    ring: ring.map(pen.toPixels),
    random: randomFor(ring),
  }));
  for (const {ring, colors, rows, random} of land) {
    pen.trace([ring]);
    pen.fill(random.pick(colors));
    if (rows && pen.zoom >= DETAIL_ZOOM) {
      drawRows(pen, ring, rows);
    }
  }

  const {river} = town;
  strokeLine(pen, river.line, '#3A5232', (river.widthM + 9) * pen.pixelsPerM);
  strokeLine(pen, river.line, '#44625F', river.widthM * pen.pixelsPerM);
  town.tarmac.forEach(ring => fillRing(pen, ring, '#77787A'));

  const streets = town.streetsOn(pen);
  for (const {kind, line} of streets) {
    const widthM = STREET_WIDTHS_M[kind] - (kind === 'track' ? 2 : 0);
    strokeLine(pen, line, '#A9A28E', widthM * pen.pixelsPerM);
  }
  for (const {kind, line} of streets.filter(
    street => street.kind !== 'track',
  )) {
    strokeLine(
      pen,
      line,
      '#787878',
      STREET_WIDTHS_M[kind] * 0.68 * pen.pixelsPerM,
    );
  }

  for (const {ring, m2PerTree, random} of land) {
    if (m2PerTree && pen.zoom >= DETAIL_ZOOM) {
      drawTrees(pen, ring, m2PerTree, random);
    }
  }
  for (const ring of town.poolsOn(pen)) {
    strokeLine(pen, closed(ring), '#D9D2BF', 2.2 * pen.pixelsPerM);
    pen.fill('#5CC3D6');
  }
  drawRoofs(pen, town);
};
