import {writeFile} from 'node:fs/promises';
import type {Position} from '@lopin/domain/geo';
import type {Tour} from '../../tour';
import {addressLabel} from '../files/addresses';
import {createDataWriter} from '../files/createDataWriter';
import {placeOnEarth, type Earth} from '../files/earth';
import {openFolder} from '../files/folder';
import {heading, leftOf, rectangle, step} from '../layout/plane';
import {createRegistrar} from '../records/settle';
import {SCENERY_FILE, type Scenery} from '../scenery';
import {buildTown, type Town} from './buildTown';
import {
  ORIGIN,
  RIVER_COURSE,
  RIVER_NAME,
  RIVER_WIDTH_M,
  RUNWAY,
  SEED,
} from './geography';
import {writeHazards} from './hazards';
import {writePlanningRules} from './planningRules';
import {stageStops, type Stage} from './stageStops';

const STOPS = [
  ['house', 'A house with a pool'],
  ['block', 'A block of 200 flats'],
  ['field', 'A bare field'],
  ['riverside', 'A house in the flood plain'],
  ['airfield', 'A house under the flight path'],
  ['split', 'A garden in two planning zones'],
  ['rnu', 'A village without a local plan'],
] as const;

const tourOf = ({all, main}: Town, {plots}: Stage, earth: Earth): Tour => {
  const door = plots.house.address!.at;
  return {
    townName: main.name,
    home: earth.point(step(door, heading(plots.house.centre, door), 5)),
    municipalities: all.map(({code, name, postcode}) => ({
      code,
      name,
      postcode,
    })),
    stops: STOPS.map(([id, label]) => {
      const {ref, centre, address} = plots[id];
      const town = all.find(({code}) => ref.startsWith(code))!;
      return {
        id,
        label,
        cadastralRef: ref,
        point: earth.point(centre),
        address: address && addressLabel(town, address),
      };
    }),
  };
};

const sceneryOf = ({all}: Town, earth: Earth): Scenery => {
  const plots = all.flatMap(town => town.plots);
  const place = (line: Position[]) => line.map(earth.position);
  const {centre, along, lengthM} = RUNWAY;
  return {
    land: plots.map(({use, ring}) => ({use, ring: place(ring)})),
    buildings: plots.flatMap(({use, buildings}) =>
      buildings.map(({ring, isLight}) => ({
        ring: place(ring),
        hasTiledRoof: !isLight && use !== 'business' && use !== 'flats',
      })),
    ),
    pools: plots.flatMap(({pool}) => (pool ? [place(pool)] : [])),
    streets: all
      .flatMap(town => town.streets)
      .map(street => ({...street, line: place(street.line)})),
    river: {name: RIVER_NAME, widthM: RIVER_WIDTH_M, line: place(RIVER_COURSE)},
    tarmac: [
      rectangle(step(centre, leftOf(along), 20), along, lengthM, 24),
      rectangle(step(centre, leftOf(along), -10), along, 12, 40),
      rectangle(step(centre, leftOf(along), -41), along, 130, 30),
    ].map(place),
    places: all.map(town => ({
      name: town.name,
      at: earth.position(town.centre),
    })),
  };
};

export const writeSampleTown = async (dir: string, today: Date) => {
  const registrar = createRegistrar(today, SEED);
  const town = buildTown(registrar);
  const stage = stageStops(town, registrar);

  const folder = openFolder(dir);
  const earth = placeOnEarth(ORIGIN);
  const writer = createDataWriter(folder, earth, today);
  for (const municipality of town.all) {
    await writer.add(municipality);
  }
  await Promise.all([
    writer.close(),
    writeHazards(folder, earth, town, stage, today),
    writePlanningRules(folder, earth, town, stage),
    folder.write(SCENERY_FILE, JSON.stringify(sceneryOf(town, earth))),
    writeFile(
      folder.pathOf('tour.json'),
      JSON.stringify(tourOf(town, stage, earth), null, 2),
    ),
  ]);
};
