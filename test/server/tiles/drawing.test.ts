import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createRandom} from '../../../dev/town/random';
import {createDrawingQueue} from '../../../server/tiles/drawingQueue';
import {toPalettePng} from '../../../server/tiles/palettePng';
import {startTile} from '../../../server/tiles/pen';
import {decode} from '../../support/pixels';

const SIDE = 64;
const FILL = [217, 165, 143, 153];

const speckled = (specks: number) => {
  const {integer} = createRandom(specks);
  return Uint8ClampedArray.from({length: SIDE * SIDE * 4}, (_, at) => {
    if (at >= specks * 4) {
      return FILL[at % 4];
    }
    return at % 4 === 3 ? 255 : integer(0, 255);
  });
};

test('the palette keeps a fill exact, and a colour of one pixel close', async () => {
  const drawn = speckled(200);
  const read = await decode(toPalettePng(drawn, SIDE));
  assert.deepEqual([...read.subarray(-4)], FILL);
  assert.ok(drawn.every((value, at) => Math.abs(value - read[at]) < 30));
});

test('more colours than a palette holds still make an image', async () => {
  const read = await decode(toPalettePng(speckled(3000), SIDE));
  assert.equal(read.length, SIDE * SIDE * 4);
  assert.deepEqual([...read.subarray(-4)], FILL);
});

test('a tile that nobody waits for any more is not drawn', async t => {
  const inTurn = createDrawingQueue(1);
  const draw = t.mock.fn(async () => new Uint8Array());
  const map = new AbortController();
  const tiles = Array.from({length: 10}, () => inTurn(draw, map.signal));
  map.abort();
  await Promise.allSettled(tiles);
  assert.equal(draw.mock.callCount(), 2);
});

test('a thread that draws without a pause keeps no tile’s megabyte of pixels', async () => {
  const before = process.memoryUsage.rss();
  for (let x = 0; x < 500; x++) {
    await startTile({z: 15, x, y: 0}).toPng();
  }
  assert.ok(process.memoryUsage.rss() - before < 350 * 2 ** 20);
});
