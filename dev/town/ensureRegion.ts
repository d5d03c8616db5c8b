import type {Point, Position} from '@lopin/domain/geo';
import {ensureGenerated} from './ensureGenerated';
import {createDataWriter} from './files/createDataWriter';
import {placeOnEarth} from './files/earth';
import {openFolder} from './files/folder';
import {createSalesWriter} from './files/sales';
import {createBend} from './layout/bend';
import type {Site} from './layout/blocks';
import {bordersAround} from './layout/borders';
import {layOutMunicipality} from './layout/layOutMunicipality';
import {distance, turn} from './layout/plane';
import type {Identity} from './model';
import {createRandom, type Random} from './random';
import {deedsOf} from './records/deeds';
import {createRegistrar, settle} from './records/settle';

/** The middle of the first and largest municipality. */
const REGION_CENTRE: Point = {lat: 47.1, lon: 2.4};

const SPACING_M = 4000;
const KNOT_M = 70;
const PLOTS_PER_MUNICIPALITY = 2000;
const MUNICIPALITIES_PER_DEPARTMENT = 250;
// None of these has ever numbered a municipality from 700 up.
const DEPARTMENTS =
  '18 36 41 45 58 03 23 37 86 87 19 15 43 42 53 49 79 85 44 56 29 35 22 72'.split(
    ' ',
  );
export const MAX_REGION_PLOTS =
  DEPARTMENTS.length * MUNICIPALITIES_PER_DEPARTMENT * PLOTS_PER_MUNICIPALITY;

const NAME_STARTS =
  'Aube Belle Brise Chante Claire Fonte Haute Lande Marne Mire Noire Orme Pierre Roche Sauve Tourne Valle Verne Ville Vive'.split(
    ' ',
  );
const NAME_ENDS =
  'bray cerre dour fage gny lisse maure nac prade quière rand sault tal vanne zac'.split(
    ' ',
  );
const NAME_TAILS =
  ' -le-Haut -le-Bas -les-Bois -les-Prés -les-Vignes -la-Forêt -la-Plaine -le-Château -le-Vieux -les-Eaux -les-Champs -la-Tour -le-Moutier -les-Étangs -la-Rivière -le-Pont -les-Monts -la-Côte -le-Bourg'.split(
    ' ',
  );

const identityOf = (index: number): Identity => {
  const department =
    DEPARTMENTS[Math.floor(index / MUNICIPALITIES_PER_DEPARTMENT)];
  const rank = index % MUNICIPALITIES_PER_DEPARTMENT;
  const round = Math.floor(index / NAME_STARTS.length);
  return {
    code: `${department}${701 + rank}`,
    postcode: `${department}${961 + (rank % 9)}`,
    name: [
      NAME_STARTS[index % NAME_STARTS.length],
      NAME_ENDS[round % NAME_ENDS.length],
      NAME_TAILS[Math.floor(round / NAME_ENDS.length)],
    ].join(''),
  };
};

/** Villages on a loose grid around one town, nearest first. */
const regionSites = (count: number, random: Random): Site[] => {
  const reach = Math.ceil(Math.sqrt(count) / 2) + 1;
  const steps = Array.from(
    {length: 2 * reach + 1},
    (_, index) => index - reach,
  );
  const stray = () => random.between(-0.17, 0.17);
  const ringOf = ([x, y]: Position) => Math.max(Math.abs(x), Math.abs(y));
  const centres = steps
    .flatMap(row => steps.map((column): Position => [column, row]))
    .sort(
      (a, b) =>
        ringOf(a) - ringOf(b) || distance(a, [0, 0]) - distance(b, [0, 0]),
    )
    .map(([column, row], index): Position =>
      index === 0
        ? [0, 0]
        : [
            (column + Math.abs(row % 2) / 2 + stray()) * SPACING_M,
            (row + stray()) * SPACING_M,
          ],
    );
  const borders = bordersAround(centres, (reach + 1) * SPACING_M);
  return centres.slice(0, count).map((centre, index) => {
    const townRadiusM =
      index === 0 ? 1150 : Math.min(900, 305 * random.spread(0.3));
    return {
      centre,
      border: borders[index]!,
      townRadiusM,
      coreRadiusM: townRadiusM * 0.27,
    };
  });
};

const writeSites = async (
  dir: string,
  today: Date,
  seed: number,
  sites: Site[],
  certifiedHomes?: number,
) => {
  const random = createRandom(seed);
  const terrain = {bend: createBend(KNOT_M, random), obstacles: []};
  const registrar = createRegistrar(today, seed);
  const writer = createDataWriter(
    openFolder(dir),
    placeOnEarth(REGION_CENTRE),
    today,
  );
  for (const [index, site] of sites.entries()) {
    const town = layOutMunicipality(identityOf(index), site, terrain, random);
    settle(town, registrar, certifiedHomes);
    await writer.add(town);
  }
  await writer.close();
};

/** A data folder of about that many plots: a town of some 7,000, and villages 4 km apart. */
export const ensureRegion = ({plots, seed}: {plots: number; seed: number}) =>
  ensureGenerated(`region-${plots}-${seed}`, (dir, today) => {
    const count = Math.ceil(plots / PLOTS_PER_MUNICIPALITY);
    return writeSites(dir, today, seed, regionSites(count, createRandom(seed)));
  });

/** A data folder of one city, in which 50,000 flats and houses have a certificate. */
export const ensureCity = ({seed}: {seed: number}) =>
  ensureGenerated(`city-${seed}`, (dir, today) => {
    const city: Site = {
      border: [0, 1, 2, 3, 4, 5].map(corner =>
        turn([2900, 0], (corner * Math.PI) / 3),
      ),
      centre: [0, 0],
      coreRadiusM: 760,
      townRadiusM: 2200,
      isCity: true,
    };
    return writeSites(dir, today, seed, [city], 50_000);
  });

/** A data folder of sales alone, some 600,000 rows: one town's plots, sold anew under many names. */
export const ensureSalesFiles = ({seed}: {seed: number}) =>
  ensureGenerated(`sales-${seed}`, async (dir, today) => {
    const registrar = createRegistrar(today, seed);
    const {random} = registrar;
    const terrain = {bend: createBend(KNOT_M, random), obstacles: []};
    const town = layOutMunicipality(
      identityOf(0),
      regionSites(1, random)[0]!,
      terrain,
      random,
    );
    settle(town, registrar);

    const folder = openFolder(dir);
    const appendSales = createSalesWriter(folder, today);
    for (const [index, {centre}] of regionSites(300, random).entries()) {
      const identity = identityOf(index);
      town.plots.forEach(
        plot => (plot.ref = identity.code + plot.ref.slice(5)),
      );
      const deeds = deedsOf(town.plots, today, random);
      const earth = placeOnEarth(placeOnEarth(REGION_CENTRE).point(centre));
      await appendSales({...town, ...identity, deeds}, earth);
    }
    await folder.close();
  });
