import type {AtlasLayer} from '@lopin/domain/layers';
import type {Tile} from '@lopin/domain/mercator';
import {workerAtlas} from '../atlas/reader';
import {drawRatedPlots} from './energyLayer';
import {startTile} from './pen';
import {drawZones, drawZoneTags} from './planningLayer';
import {drawPlotLabels, LABEL_REACH} from './plotLabels';
import {drawBoundaries, drawBuildings, drawPools} from './registryLayer';

type Order = {tile: Tile; layers: AtlasLayer[]; today: string};

/** A worker's task. Layers are interleaved: all fills, then lines, then labels. */
const drawAtlasTile = ({tile, layers, today}: Order) => {
  const atlas = workerAtlas();
  const pen = startTile(tile);
  const bounds = pen.boundsWithin(2);
  const labelBounds = pen.boundsWithin(LABEL_REACH);
  const ifShown = <Shape>(layer: AtlasLayer, read: () => Shape[]) =>
    layers.includes(layer) ? read() : [];

  const zones = ifShown('planning', () => atlas.zonesIn(bounds));
  const rated = ifShown('energy', () => atlas.ratedPlotsIn(labelBounds, today));
  const plots = ifShown('registry', () => atlas.plotsIn(labelBounds));
  const buildings = ifShown('registry', () => atlas.buildingsIn(bounds));
  const pools = ifShown('registry', () => atlas.poolsIn(bounds));

  const tags = drawZones(pen, zones);
  drawBuildings(pen, buildings);
  drawRatedPlots(pen, rated);
  drawPools(pen, pools);
  drawBoundaries(pen, plots);
  drawPlotLabels(pen, plots, rated, tags);
  drawZoneTags(pen, tags);
  return pen.toPng();
};

export default drawAtlasTile;
