import {workerData} from 'node:worker_threads';
import type {Position} from '@lopin/domain/geo';
import {TILE_PIXELS} from '@lopin/domain/layers';
import type {Tile} from '@lopin/domain/mercator';
import {BRAND_COLORS} from '@lopin/domain/palette';
import {startTile, type Pen} from '../../server/tiles/pen';
import {drawAerialTown} from './aerialTown';
import {CITIES, FRANCE, NEIGHBOURS} from './france';
import {loadScene} from './loadScene';
import {drawPlainTown} from './plainTown';
import {fillRing, strokeLine} from './strokes';

const LOOKS = {
  plain: {
    sea: '#C4DEEE',
    abroad: '#E4E3DF',
    ground: '#F5F3EC',
    border: '#B9A9C4',
    lettering: {color: '#4A4642', halo: '#FFFFFF'},
    drawTown: drawPlainTown,
  },
  aerial: {
    sea: '#27465C',
    abroad: '#5C6650',
    ground: '#66744A',
    border: '#FFFFFF66',
    lettering: {color: '#FFFFFF', halo: '#00000099'},
    drawTown: drawAerialTown,
  },
};
type Look = (typeof LOOKS)[keyof typeof LOOKS];

/** From here in, the rough coast would put real places in the sea. */
const LOCAL_ZOOM = 10;
const LAST_PLACE_NAME_ZOOM = 14;

const scene = loadScene((workerData as {dataDir: string | null}).dataDir);

/** The data's own places come first, marked in the accent; a name with no room is left out. */
const drawPlaces = (pen: Pen, {lettering}: Look) => {
  const taken: Position[] = [];
  for (const place of [...scene.places, ...CITIES]) {
    const [x, y] = pen.toPixels(place.at);
    if (
      taken.some(
        ([left, top]) => Math.abs(left - x) < 190 && Math.abs(top - y) < 50,
      )
    ) {
      continue;
    }
    taken.push([x, y]);
    const hasData = scene.places.includes(place);
    const isDot = pen.zoom < 12;
    if (isDot) {
      pen.context.beginPath();
      pen.context.arc(x, y, hasData ? 10 : 6, 0, 2 * Math.PI);
      pen.fill(hasData ? BRAND_COLORS.accent : BRAND_COLORS.muted);
      pen.stroke(BRAND_COLORS.surface, 3);
    }
    pen.write(place.name, [x, isDot ? y - 28 : y], {
      ...lettering,
      size: hasData ? 26 : 22,
    });
  }
};

/** A worker's task. */
const drawBaseTile = ({
  look: name,
  ...tile
}: Tile & {look: keyof typeof LOOKS}) => {
  const look = LOOKS[name];
  const pen = startTile(tile);
  const isLocal = tile.z >= LOCAL_ZOOM;
  pen.context.fillStyle = isLocal ? look.ground : look.sea;
  pen.context.fillRect(0, 0, TILE_PIXELS, TILE_PIXELS);

  if (isLocal) {
    if (scene.town) {
      look.drawTown(pen, scene.town);
    }
    scene.bordersOn(pen).forEach(ring => strokeLine(pen, ring, look.border, 2));
  } else {
    NEIGHBOURS.forEach(ring => fillRing(pen, ring, look.abroad));
    FRANCE.forEach(ring => fillRing(pen, ring, look.ground));
  }
  if (tile.z <= LAST_PLACE_NAME_ZOOM) {
    drawPlaces(pen, look);
  }
  return pen.toPng();
};

export default drawBaseTile;
