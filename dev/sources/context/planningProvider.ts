import {
  boundsOf,
  toPoint,
  type Bounds,
  type Outline,
  type Position,
} from '@lopin/domain/geo';
import {containsPoint} from '../../../server/geometry/outline';
import {
  planningFile,
  type Geometry,
  type PlanningLayers,
} from '../contextFiles';
import type {Provider} from '../startSources';
import {featureFile, pathsOf} from './featureFiles';
import {parametersOf, sendException} from './ogc';

const MAX_COUNT = 5000;
const LAYER_NAME =
  /^(?:wfs_du:(municipality|document|zone_urba|secteur_cc|(?:prescription|info)_(?:surf|lin|pct))|wfs_sup:(assiette_sup_[slp]))$/;

type Side = [Position, Position];

const sidesOf = (geometry: Geometry): Side[] =>
  pathsOf(geometry).flatMap(path =>
    path.slice(1).map((end, index): Side => [path[index]!, end]),
  );

const straddles = ([[ax, ay], [bx, by]]: Side, other: Side) =>
  other
    .map(([x, y]) => (bx - ax) * (y - ay) - (by - ay) * (x - ax))
    .reduce((first, second) => first * second) < 0;

const holdsCornerOf = (area: Geometry, other: Geometry) =>
  (area.type === 'Polygon' || area.type === 'MultiPolygon') &&
  pathsOf(other).some(path =>
    path.some(position => containsPoint(area, toPoint(position))),
  );

/** As in PostGIS, a shared edge is enough. */
const intersects = (one: Geometry, other: Geometry) => {
  const otherSides = sidesOf(other);
  return (
    holdsCornerOf(one, other) ||
    holdsCornerOf(other, one) ||
    sidesOf(one).some(a =>
      otherSides.some(b => straddles(a, b) && straddles(b, a)),
    )
  );
};

const readFilter = (cql = ''): {bounds: Bounds; shape?: Outline} | null => {
  const box = cql.match(/^BBOX\(the_geom,(.+),'EPSG:4326'\)$/)?.[1];
  if (box) {
    const [west, south, east, north] = JSON.parse(`[${box}]`);
    return {bounds: {west, south, east, north}};
  }
  const [, srid, rings] =
    cql.match(/^INTERSECTS\(the_geom,(SRID=4326;)?MULTIPOLYGON(.+)\)$/) ?? [];
  if (!rings) {
    return null;
  }
  const json = rings
    .replace(/([-\de.]+) ([-\de.]+)/g, srid ? '[$1,$2]' : '[$2,$1]')
    .replaceAll('(', '[')
    .replaceAll(')', ']');
  const shape: Outline = {type: 'MultiPolygon', coordinates: JSON.parse(json)};
  return {bounds: boundsOf(shape), shape};
};

/** The planning portal's WFS, for the two filters that the adapter sends. */
export const planningProvider =
  (dataDir: string): Provider =>
  routes => {
    const open = (layer: string) =>
      featureFile<Record<string, unknown>, Geometry>(
        dataDir,
        planningFile(layer as keyof PlanningLayers),
      );
    const layers: Record<string, ReturnType<typeof open>> = {};

    routes.addContentTypeParser(
      'application/x-www-form-urlencoded',
      {parseAs: 'string'},
      (_request, form, done) =>
        done(null, Object.fromEntries(new URLSearchParams(String(form)))),
    );

    routes.all('/', (request, reply) => {
      const asked = parametersOf(request);
      const layer = asked.TYPENAMES?.match(LAYER_NAME)?.findLast(Boolean);
      const filter = readFilter(asked.CQL_FILTER);
      if (!layer || !filter || (asked.STARTINDEX && !asked.SORTBY)) {
        return sendException(reply, 'InvalidParameterValue');
      }
      const matched = (layers[layer] ??= open(layer))(filter.bounds).filter(
        ({geometry}) => !filter.shape || intersects(geometry, filter.shape),
      );
      const start = Number(asked.STARTINDEX ?? 0);
      const count = Math.min(Number(asked.COUNT ?? MAX_COUNT), MAX_COUNT);
      const names = asked.PROPERTYNAME?.split(',');
      const features = matched
        .slice(start, start + count)
        .map(({geometry, properties}) => ({
          type: 'Feature',
          geometry: !names || names.includes('the_geom') ? geometry : null,
          properties: Object.fromEntries(
            (names ?? Object.keys(properties))
              .filter(name => name !== 'the_geom')
              .map(name => [name, properties[name] ?? null]),
          ),
        }));
      return {
        type: 'FeatureCollection',
        features,
        totalFeatures: matched.length,
        numberMatched: matched.length,
        numberReturned: features.length,
      };
    });
  };
