import assert from 'node:assert/strict';
import {it} from 'node:test';
import {FORMATS} from '@lopin/domain/format';
import type {Outline, Ring} from '@lopin/domain/geo';
import {drawPlan} from '../../../server/reports/plan';
import {sidesOf} from '../../../server/reports/sides';
import {at, box} from '../../support/dataFolder';
import {aPlot} from '../../support/sheets';

const ring = (corners: string) =>
  corners.split(' ').map(corner => corner.split(',').map(Number)) as Ring;
const lengthsOf = (corners: string) =>
  sidesOf(ring(corners)).map(({length}) => Math.round(length));

const planOf = (geometry: Outline) => {
  const nothingAround = {
    plotsIn: () => [],
    buildingsIn: () => [],
    poolsIn: () => [],
  };
  const {scale, picture} = drawPlan(
    aPlot({geometry, centroid: at(10, 10)}),
    nothingAround,
    FORMATS.en,
  );
  const labels = [
    ...(picture as any).svg.matchAll(/translate\((\S+) (\S+)\).*?>(.*?)</g),
  ].map(([, x, y, text]) => ({x: +x, y: +y, text: text.replace(/\s/, ' ')}));
  return {scale, labels};
};

it('measures a straight boundary as one side, wherever its vertices fall', () => {
  assert.deepEqual(
    lengthsOf('10,0 30,0 30,0 30,8 30,20 0,20 0,0 10,0'),
    [30, 20, 30, 20],
  );
});

it('keeps two sides apart at a real bend', () => {
  assert.deepEqual(lengthsOf('0,0 20,0 40,5 0,30 0,0'), [20, 21, 47, 30]);
});

it('labels each side outside the plot, whichever way its ring runs', () => {
  const square = box(0, 0, 37) as Extract<Outline, {type: 'Polygon'}>;
  const reversed = {
    ...square,
    coordinates: [square.coordinates[0].toReversed()],
  };
  for (const outline of [square, reversed]) {
    const {scale, labels} = planOf(outline);
    const xs = labels.filter(({text}) => text === '37 m').map(({x}) => x);
    assert.equal(xs.length, 4);
    const sidePoints = (37 / scale / 0.0254) * 72;
    assert.ok(Math.max(...xs) - Math.min(...xs) > sidePoints);
  }
});

it('picks a round scale that fits a courtyard or a forest', () => {
  assert.equal(planOf(box(0, 0, 3)).scale, 200);
  assert.equal(planOf(box(0, 0, 5000)).scale, 50_000);
});
