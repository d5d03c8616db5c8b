import {
  boundsOf,
  boundsOfPositions,
  centreOf,
  polygonsOf,
  toPosition,
  type Position,
} from '@lopin/domain/geo';
import type {Pen} from '../../server/tiles/pen';
import {lazyJson} from '../sources/context/featureFiles';
import type {Feature} from '../sources/contextFiles';
import {SCENERY_FILE, type Scenery} from '../town/scenery';

// Enough for half a river, or a street's name.
const REACH_M = 25;

/** Finds the items that may show on a tile. */
const indexed = <Item>(
  items: Item[],
  positionsOf: (item: Item) => Position[],
) => {
  const boxes = items.map(item => boundsOfPositions(positionsOf(item)));
  return (pen: Pen) => {
    const seen = pen.boundsWithin(REACH_M * pen.pixelsPerM + 16);
    return items.filter((_, index) => {
      const {west, south, east, north} = boxes[index]!;
      return (
        west < seen.east &&
        east > seen.west &&
        south < seen.north &&
        north > seen.south
      );
    });
  };
};

/** What the base map knows of a data folder. Only the sample has a `town`. */
export const loadScene = (dataDir: string | null) => {
  const read = <Content>(name: string) =>
    dataDir ? lazyJson<Content | null>(dataDir, name, null)() : null;
  const scenery = read<Scenery>(SCENERY_FILE);
  const municipalities =
    read<{features: Feature<{nom: string}>[]}>('boundaries/communes.geojson.gz')
      ?.features ?? [];

  return {
    bordersOn: indexed(
      municipalities.flatMap(({geometry}) => polygonsOf(geometry).flat()),
      ring => ring,
    ),
    places:
      scenery?.places ??
      municipalities.map(({geometry, properties}) => ({
        name: properties.nom,
        at: toPosition(centreOf(boundsOf(geometry))),
      })),
    town: scenery && {
      river: scenery.river,
      tarmac: scenery.tarmac,
      landOn: indexed(scenery.land, ({ring}) => ring),
      buildingsOn: indexed(scenery.buildings, ({ring}) => ring),
      poolsOn: indexed(scenery.pools, ring => ring),
      streetsOn: indexed(scenery.streets, ({line}) => line),
    },
  };
};

export type Scene = ReturnType<typeof loadScene>;
export type TownScene = NonNullable<Scene['town']>;
