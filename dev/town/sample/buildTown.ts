import type {Position} from '@lopin/domain/geo';
import pointInPolygon from 'point-in-polygon-hao';
import {createBend} from '../layout/bend';
import {bordersAround} from '../layout/borders';
import {ribbon, within, without} from '../layout/clip';
import {layOutMunicipality} from '../layout/layOutMunicipality';
import {areaOf, closed, leftOf, rectangle, step} from '../layout/plane';
import type {Municipality, Street, Zone} from '../model';
import {createRandom} from '../random';
import {settle, type Registrar} from '../records/settle';
import {
  AIRFIELD,
  MUNICIPALITIES,
  RIVER_BED,
  RIVER_COURSE,
  riverAt,
  RUNWAY,
  SEED,
  SURROUNDINGS,
} from './geography';

const KNOT_M = 22;
const RIVER_BANK_M = 26;

/** Lays a zone over those that were there. */
export const rezone = (town: Municipality, {code, rings}: Zone) => {
  town.zones = [
    ...town.zones.flatMap(zone =>
      without(zone.rings, rings).map(rest => ({...zone, rings: rest})),
    ),
    ...within(rings, town.outline).map(part => ({code, rings: part})),
  ];
};

/** Streets stop at the airfield's fence, and only main roads bridge the river. */
const passablePartsOf = (street: Street): Street[] => {
  const fence = [closed(AIRFIELD)];
  const isBlocked = (at: Position) =>
    pointInPolygon(at, fence) ||
    (street.kind !== 'main' && Math.abs(at[1] - riverAt(at[0])) < RIVER_BANK_M);
  const runs: Position[][] = [[]];
  for (const at of street.line) {
    if (isBlocked(at)) {
      runs.push([]);
    } else {
      runs.at(-1)!.push(at);
    }
  }
  return runs.filter(line => line.length > 1).map(line => ({...street, line}));
};

const addAirfield = (town: Municipality) => {
  const {centre, along} = RUNWAY;
  const apron = step(centre, leftOf(along), -66);
  town.plots.push({
    ref: `${town.code}000ZA0001`,
    ring: AIRFIELD,
    centre,
    areaM2: Math.round(areaOf(AIRFIELD)),
    use: 'airfield',
    buildings: [-42, 0, 42].map(offset => ({
      ring: rectangle(step(apron, along, offset), along, 30, 20),
      isLight: true,
    })),
    pool: null,
    address: null,
    homes: [],
    certificates: [],
  });
  rezone(town, {code: 'UZ', rings: [AIRFIELD]});
};

/** A market town on a river, a village with an airfield, one across the river, and one without a plan. */
export const buildTown = (registrar: Registrar) => {
  const terrain = {
    bend: createBend(KNOT_M, createRandom(SEED)),
    obstacles: [RIVER_BED, AIRFIELD],
  };
  const borders = bordersAround(
    [...MUNICIPALITIES.map(({centre}) => centre), ...SURROUNDINGS],
    10_000,
  );
  const banks = ribbon(RIVER_COURSE, 70);
  const all = MUNICIPALITIES.map(({code, name, postcode, ...site}, index) => {
    const town = layOutMunicipality(
      {code, name, postcode},
      {...site, border: borders[index]!},
      terrain,
      createRandom(SEED + Number(code)),
    );
    town.streets = town.streets.flatMap(passablePartsOf);
    rezone(town, {code: 'N', rings: [banks]});
    settle(town, registrar);
    return town;
  });
  const [main, withAirfield, acrossRiver, withoutPlan] = [
    all[0]!,
    all[1]!,
    all[2]!,
    all[3]!,
  ];
  addAirfield(withAirfield);
  withoutPlan.zones = [];
  return {all, main, withAirfield, acrossRiver, withoutPlan};
};

export type Town = ReturnType<typeof buildTown>;
