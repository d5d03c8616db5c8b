import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import type {Point} from '@lopin/domain/geo';
import type {DevInfo, Tour} from './tour';

const PARIS: Point = {lat: 48.8566, lon: 2.3522};

const firstTextIn = (folder: string, suffix: string): string => {
  const name = (existsSync(folder) ? readdirSync(folder) : []).find(file =>
    file.endsWith(suffix),
  );
  return name ? gunzipSync(readFileSync(join(folder, name))).toString() : '';
};

/** Beside a certificate if there is one, since sheets are fullest there; else on a plot. */
const placeWithData = (dataDir: string): Point => {
  const {lat, lon} =
    /"_geopoint":\s*"(?<lat>[-\d.]+),(?<lon>[-\d.]+)"/.exec(
      firstTextIn(join(dataDir, 'certificates'), '.ndjson.gz'),
    )?.groups ??
    /\[(?<lon>[-\d.]+),\s*(?<lat>[-\d.]+)\]/.exec(
      firstTextIn(join(dataDir, 'cadastre'), '-parcelles.json.gz'),
    )?.groups ??
    PARIS;
  return {lat: Number(lat), lon: Number(lon)};
};

export const readTour = (dataDir: string): Tour | null => {
  const file = join(dataDir, 'tour.json');
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : null;
};

export const describeData = (
  dataDir: string | null,
): Omit<DevInfo, 'clockLeadMs'> => {
  if (dataDir === null) {
    return {data: 'live', home: PARIS, tour: null};
  }
  const tour = readTour(dataDir);
  return tour
    ? {data: 'sample', home: tour.home, tour}
    : {data: 'folder', home: placeWithData(dataDir), tour};
};
