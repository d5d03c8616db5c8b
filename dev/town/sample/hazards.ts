import type {Position} from '@lopin/domain/geo';
import {toDay} from '@lopin/domain/wire';
import {subDays} from 'date-fns/subDays';
import {
  CONTEXT_FILES,
  type ClayArea,
  type FloodArea,
  type MunicipalityRisks,
  type NoiseArea,
  type RiskSite,
} from '../../sources/contextFiles';
import {feature, type Earth} from '../files/earth';
import type {Folder} from '../files/folder';
import {ellipse, step, turn} from '../layout/plane';
import type {Town} from './buildTown';
import {RIVER_COURSE, RIVER_NAME, RUNWAY} from './geography';
import {nearest, type Stage} from './stageStops';

const FLOOD_REACHES_M = [
  ['04Fai', 190],
  ['02Moy', 125],
  ['01For', 45],
] as const;
const NOISE_CONTOURS_M = [
  ['A', 950, 130],
  ['B', 1500, 260],
  ['C', 2750, 520],
  ['D', 3200, 860],
] as const;
const FLOODS = 'Inondations et/ou Coulées de Boue';

/** Land on both banks, wider in some places than in others. */
export const floodPlain = (reachM: number) => {
  const bank = (side: number) =>
    RIVER_COURSE.filter((_, index) => index % 2 === 0).map(
      ([x, y]): Position => [
        x,
        y + side * reachM * (1 + 0.25 * Math.sin(x / 170 + side * 2)),
      ],
    );
  return [...bank(-1), ...bank(1).reverse()];
};

const outcrop = (centre: Position, radiusM: number) =>
  Array.from({length: 90}, (_, index) => {
    const angle = (index * Math.PI) / 45;
    const swell =
      1 + 0.2 * Math.sin(2 * angle + 1) + 0.08 * Math.sin(5 * angle);
    return step(centre, turn([1, 0], angle), radiusM * swell);
  });

const risksOf = ({all, main}: Town, earth: Earth, today: Date) => {
  const order = (label: string, daysAgo: number) => ({
    label,
    date: toDay(subDays(today, daysAgo)),
  });
  return all.map((town, index): MunicipalityRisks => ({
    code: town.code,
    name: town.name,
    postcode: town.postcode,
    outline: earth.polygon(town.outline),
    radonClass: index === 3 ? 3 : 1,
    seismicZone: 2,
    otherRisks: town === main ? ['ruptureBarrage', 'feuForet'] : ['feuForet'],
    plans: [
      {kind: 'pprn', name: 'PPR Retrait-gonflement des argiles'},
      ...(town === main
        ? ([
            {kind: 'pprn', name: 'PPR Inondation de la Lorelle'},
            {kind: 'pprt', name: 'PPRT du dépôt de gaz de Valcérou'},
          ] as const)
        : []),
    ],
    disasters: [
      order('Sécheresse', 1630),
      order('Tempête', 16_130),
      ...(town === main ? [1140, 3010, 8430] : []).map(daysAgo =>
        order(FLOODS, daysAgo),
      ),
    ],
  }));
};

const sitesOf = ({main}: Town, {plots}: Stage, earth: Earth): RiskSite[] => {
  const site = (name: string, at: Position) => ({
    name,
    communeCode: main.code,
    point: earth.point(at),
  });
  const works = (to: Position) =>
    nearest(main, to, ({use}) => use === 'business').centre;
  const {centre} = plots.riverside;
  return [
    {
      ...site('Carrière des Sablières', step(centre, [0.6, 0.8], 140)),
      kind: 'cavity',
      type: 'carrière',
    },
    {
      ...site('Caves du Moulin', step(centre, [-1, 0.2], 310)),
      kind: 'cavity',
      type: 'cave',
    },
    {
      ...site('Dépôt de gaz de Valcérou', works([3000, 3000])),
      kind: 'sevesoUpper',
    },
    {...site('Ancienne tannerie', [150, -260]), kind: 'polluted'},
    {...site('Ancienne station-service', [-215, 130]), kind: 'formerActivity'},
  ];
};

/** Each zone is a band around the louder one. */
const noiseZones = ({withAirfield}: Town, earth: Earth) => {
  const contours = NOISE_CONTOURS_M.map(([, length, width]) =>
    ellipse(RUNWAY.centre, RUNWAY.along, length, width),
  );
  return NOISE_CONTOURS_M.map(([zone], index) => {
    const louder = index > 0 ? [contours[index - 1]!.toReversed()] : [];
    return feature(earth.multiPolygon([contours[index]!, ...louder]), {
      zone,
      nom: withAirfield.name.toUpperCase(),
      code_oaci: 'LFZZ',
      date_arret: '2014-06-19Z',
      ref_doc: null,
    } satisfies NoiseArea);
  });
};

export const writeHazards = (
  folder: Folder,
  earth: Earth,
  town: Town,
  stage: Stage,
  today: Date,
) => {
  const clay = (
    exposure: ClayArea['exposure'],
    at: Position,
    radiusM: number,
  ) => feature(earth.polygon(outcrop(at, radiusM)), {exposure});
  return Promise.all([
    folder.write(
      CONTEXT_FILES.municipalityRisks,
      JSON.stringify(risksOf(town, earth, today)),
    ),
    folder.write(
      CONTEXT_FILES.riskSites,
      JSON.stringify(sitesOf(town, stage, earth)),
    ),
    folder.writeFeatures(CONTEXT_FILES.noise, noiseZones(town, earth)),
    folder.writeFeatures(
      CONTEXT_FILES.flood,
      FLOOD_REACHES_M.map(([scenario, reachM]) =>
        feature(earth.polygon(floodPlain(reachM)), {
          scenario,
          river: RIVER_NAME,
        } satisfies FloodArea),
      ),
    ),
    folder.writeFeatures(CONTEXT_FILES.clay, [
      clay(1, [-450, 550], 780),
      clay(2, [-520, 520], 480),
      clay(3, [-700, 620], 190),
      clay(1, [1300, -2200], 900),
      clay(2, [1150, -2350], 450),
    ]),
  ]);
};
