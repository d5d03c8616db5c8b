import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {boundsOfPositions, outlineOf, polygonsOf} from '@lopin/domain/geo';
import {readFrenchTowns} from '../../../server/places/frenchTowns';
import {readOutline} from '../../../server/sources/readOutline';
import type {Provider} from '../startSources';
import {linesOf, namesIn, sendStoredFile} from './dataFiles';

const boxAroundPlots = async (file: string) => {
  const {features}: {features: {geometry: unknown}[]} = JSON.parse(
    (await linesOf(file)).join(''),
  );
  const corners = features
    .flatMap(({geometry}) => readOutline(geometry) ?? [])
    .flatMap(outline => polygonsOf(outline).flat(2));
  return outlineOf(boundsOfPositions(corners));
};

/** No plot can be reached without boundaries, so a folder that has none gets a box for each municipality. */
const boxesAroundPlots = async (folder: string) => {
  const names = new Map(readFrenchTowns().map(({code, name}) => [code, name]));
  const features = [];
  for (const file of namesIn(folder)) {
    const code = /^cadastre-(\w{5})-parcelles/.exec(file)?.[1];
    if (code) {
      features.push({
        type: 'Feature',
        properties: {code, nom: names.get(code) ?? code},
        geometry: await boxAroundPlots(join(folder, file)),
      });
    }
  }
  return gzipSync(JSON.stringify({type: 'FeatureCollection', features}));
};

export const boundariesProvider =
  (dataDir: string): Provider =>
  routes => {
    routes.get<{Params: {year: string}}>(
      '/:year/geojson/communes-50m.geojson.gz',
      ({params}, reply) => {
        // So that a client has to step back, whatever its clock says.
        const isLate = Number(params.year) % 2 === 1;
        const file = join(dataDir, 'boundaries', 'communes.geojson.gz');
        return isLate || existsSync(file)
          ? sendStoredFile(reply, isLate ? null : file)
          : boxesAroundPlots(join(dataDir, 'cadastre'));
      },
    );
  };
