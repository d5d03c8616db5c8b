import {
  boundsAround,
  outlineOf,
  toPosition,
  type Point,
} from '@lopin/domain/geo';
import {toWorld} from '@lopin/domain/mercator';
import {createCanvas, loadImage} from '@napi-rs/canvas';
import type {ContextSources} from '../../sources/contextSources';
import {LAST_RISK_MAP_ZOOM, type RiskTheme} from '../../sources/riskMaps';
import type {Landmarks} from './landmarks';
import {distinct, someOf, type Checks} from './runChecks';

const SITES_RADIUS_M = 3000;
const PLOT_RADIUS_M = 15;
const DISTRICT_RADIUS_M = 300;

const squareAround = (point: Point, radiusM: number) =>
  outlineOf(boundsAround(point, radiusM));

const known = (value: string | number | null | undefined) => ({
  holds: !!value && value !== 'none',
  seen: String(value ?? 'nothing'),
});

export const contextChecks = (
  {georisques, riskMaps, planning, noise}: ContextSources,
  {
    home,
    townAtRisk,
    clay,
    floodPlain,
    nearCavities,
    nearIndustry,
    runway,
  }: Landmarks,
): Checks => {
  const drawnAt = async (theme: RiskTheme, point: Point) => {
    const z = LAST_RISK_MAP_ZOOM;
    const [x = 0, y = 0] = toWorld(toPosition(point)).map(share =>
      Math.floor(share * 2 ** z),
    );
    const image = await loadImage(await riskMaps.image(theme, {z, x, y}));
    const context = createCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const {data} = context.getImageData(0, 0, image.width, image.height);
    const drawn = data.filter((value, at) => at % 4 === 3 && value).length;
    return {holds: drawn > 0, seen: `${drawn} pixels`};
  };

  return {
    georisques: {
      'the report lists risks': async () =>
        someOf((await georisques.reportAt(floodPlain)).risks),
      'a municipality has risks': async () =>
        someOf(await georisques.risksIn(townAtRisk)),
      'prevention plans are paged as we ask': async () =>
        someOf(await georisques.preventionPlansIn(townAtRisk)),
      'disaster orders have a date': async () =>
        someOf(
          (await georisques.disastersIn(townAtRisk)).filter(({date}) => date),
        ),
      'a radon class is given': async () =>
        known(await georisques.radonClassOf(home.communeCode)),
      'a seismic zone is given': async () =>
        known(await georisques.seismicZoneOf(home.communeCode)),
      'clay is graded': async () =>
        known(await georisques.clayAt(clay.point, clay.communeCode)),
      'a flood scenario is recognised': async () =>
        known((await georisques.floodAt(floodPlain))?.frequency),
      'cavities are found': async () =>
        someOf(await georisques.cavities(nearCavities, SITES_RADIUS_M)),
      'Seveso sites are found': async () =>
        someOf(await georisques.sevesoSites(nearIndustry, SITES_RADIUS_M)),
      'polluted sites are found': async () =>
        someOf(await georisques.pollutedSites(nearIndustry, SITES_RADIUS_M)),
    },

    riskMaps: {
      'clay is drawn at the closest zoom': () => drawnAt('clay', clay.point),
      'floods are drawn': () => drawnAt('flood', floodPlain),
    },

    planning: {
      'every zone type is recognised': async () => {
        const bounds = boundsAround(home.point, DISTRICT_RADIUS_M);
        const {zones} = await planning.zoningOf(home.communeCode, bounds);
        return {
          holds: zones.length > 0 && zones.every(({zoneType}) => zoneType),
          seen: distinct(zones.map(({sourceType}) => sourceType)),
        };
      },
      ...Object.fromEntries(
        (['prescription', 'easement', 'notice'] as const).map(kind => [
          `${kind}s are found`,
          async () =>
            someOf(
              await planning.rulesOn(
                kind,
                squareAround(home.point, DISTRICT_RADIUS_M),
              ),
            ),
        ]),
      ),
    },

    noise: {
      'a runway is in a noise zone': async () => {
        const geometry = squareAround(runway, PLOT_RADIUS_M);
        return known((await noise.zoneOf({centroid: runway, geometry})).zone);
      },
    },
  };
};
