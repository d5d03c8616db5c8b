import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {
  boundsOfPositions,
  polygonsOf,
  type Bounds,
  type Outline,
  type Position,
} from '@lopin/domain/geo';
import type {Feature, Geometry} from '../contextFiles';

/** Reads a data file at its first use; `absent` stands for a file that is not there. */
export const lazyJson = <Content>(
  dataDir: string,
  name: string,
  absent: Content,
) => {
  const file = join(dataDir, name);
  let content: Content | undefined;
  return (): Content =>
    (content ??= existsSync(file)
      ? (JSON.parse(gunzipSync(readFileSync(file)).toString()) as Content)
      : absent);
};

/** A geometry's rings, its line or its lone position. */
export const pathsOf = (geometry: Geometry): Position[][] => {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'LineString':
      return [geometry.coordinates];
    default:
      return polygonsOf(geometry).flat();
  }
};

/** Finds the features of a file whose box meets some bounds. */
export const featureFile = <Properties, Shape extends Geometry = Outline>(
  dataDir: string,
  name: string,
) => {
  type Row = Feature<Properties, Shape>;
  const read = lazyJson(dataDir, name, {features: [] as Row[]});
  let boxed: (Bounds & {feature: Row})[] | undefined;
  return ({west, south, east, north}: Bounds): Row[] => {
    boxed ??= read().features.map(feature => ({
      ...boundsOfPositions(pathsOf(feature.geometry).flat()),
      feature,
    }));
    return boxed
      .filter(box => box.west <= east && box.east >= west)
      .filter(box => box.south <= north && box.north >= south)
      .map(({feature}) => feature);
  };
};
