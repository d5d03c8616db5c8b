import {joinRef, splitRef} from '@lopin/domain/cadastralRef';
import type {LinkMethod} from '@lopin/domain/energy';
import {boundsAround, type Bounds, type Point} from '@lopin/domain/geo';
import type {Plot, PostalAddress} from '@lopin/domain/plot';
import {decodeOutline} from '../../geometry/twkb';
import {MEETS_BOUNDS, type Db} from '../database';
import {idRangeOf, IDS_PER_PREFIX, plotIdOf, refOfPlotId} from '../ids';
import {nearestFirst} from '../linking';

type PlotRow = Point &
  Pick<
    Plot,
    | 'communeName'
    | 'areaM2'
    | 'buildingCount'
    | 'builtAreaM2'
    | 'poolCount'
    | 'editionDate'
  > & {
    areaIsMeasured: number;
    outline: Buffer;
    loadedAt: number;
    addresses: string | null;
  };

type AddressRow = Point & {
  street: string;
  label: string;
  plotId: number | null;
  linkMethod: LinkMethod | null;
};

type StoredAddress = PostalAddress & {
  plotRef: string | null;
  linkMethod: LinkMethod | null;
};

// One statement, so that a load in between cannot mix two editions.
const PLOT = `
  SELECT plots.lat, plots.lon, outline, area AS areaM2,
    area_is_measured AS areaIsMeasured, building_count AS buildingCount,
    built_area AS builtAreaM2, pool_count AS poolCount,
    edition_date AS editionDate, loaded_at AS loadedAt,
    ifnull((SELECT name FROM municipalities WHERE id = :first), :commune) AS communeName,
    CASE WHEN EXISTS (SELECT 1 FROM parts WHERE commune = :commune AND part = 'addresses')
    THEN (
      SELECT json_group_array(
        json_object('street', street, 'label', label,
          'point', json_object('lat', door.lat, 'lon', door.lon)))
      -- Ordered here by the key; in the aggregate it would open a sorter on every tap.
      FROM (
        SELECT street, label, addresses.lat, addresses.lon
        FROM plot_addresses JOIN addresses ON addresses.id = address_id
        WHERE plot_addresses.plot_id = :id ORDER BY address_id) AS door
    ) END AS addresses
  FROM plots JOIN parts ON commune = :commune AND part = 'plots'
  WHERE plots.id = :id`;

export const plotQueries = (db: Db) => {
  const byId = db.prepare<
    {id: number; commune: string; first: number},
    PlotRow
  >(PLOT);
  const inBounds = db.prepare<Bounds, {id: number; outline: Buffer}>(
    `SELECT id, outline FROM plot_bounds CROSS JOIN plots USING (id) WHERE ${MEETS_BOUNDS}`,
  );
  const numbered = db
    .prepare<{id: number; last: number}, number>(
      `WITH RECURSIVE candidates (id) AS (
         SELECT CAST(:id AS INTEGER) UNION ALL
         SELECT id + ${IDS_PER_PREFIX} FROM candidates WHERE id + ${IDS_PER_PREFIX} <= :last)
       SELECT id FROM candidates CROSS JOIN plots USING (id)`,
    )
    .pluck();
  const addressByBanId = db.prepare<[string], AddressRow>(
    `SELECT street, label, lat, lon, plot_id AS plotId, link_method AS linkMethod
     FROM addresses WHERE ban_id = ?`,
  );

  /** By distance to the outline, nearest first. */
  const plotsWithin = (point: Point, radiusM: number) =>
    nearestFirst(
      inBounds.all(boundsAround(point, radiusM)),
      point,
      radiusM,
    ).map(({plot, distanceM}) => ({
      cadastralRef: refOfPlotId(plot.id),
      distanceM,
    }));

  const plot = (ref: string): Plot | null => {
    const {communeCode} = splitRef(ref);
    const row = byId.get({
      id: plotIdOf(ref),
      commune: communeCode,
      first: idRangeOf(communeCode).first,
    });
    if (!row) {
      return null;
    }
    return {
      cadastralRef: ref,
      communeCode,
      communeName: row.communeName,
      areaM2: row.areaM2,
      areaIsMeasured: Boolean(row.areaIsMeasured),
      geometry: decodeOutline(row.outline),
      centroid: {lat: row.lat, lon: row.lon},
      buildingCount: row.buildingCount,
      builtAreaM2: row.builtAreaM2,
      poolCount: row.poolCount,
      addresses: row.addresses === null ? null : JSON.parse(row.addresses),
      editionDate: row.editionDate,
      fetchedAt: new Date(row.loadedAt).toISOString(),
    };
  };

  return {
    plot,
    plotsWithin,

    plotAt: (point: Point): Plot | null => {
      const [found] = plotsWithin(point, 0);
      return found ? plot(found.cadastralRef) : null;
    },

    /** The plots of that section and number, under any prefix. */
    refsNumbered: (communeCode: string, section: string, number: string) =>
      numbered
        .all({
          id: plotIdOf(joinRef({communeCode, prefix: '', section, number})),
          last: idRangeOf(communeCode).last,
        })
        .map(refOfPlotId),

    /** By the address database's id. */
    address: (addressId: string): StoredAddress | null => {
      const row = addressByBanId.get(addressId);
      if (!row) {
        return null;
      }
      const {lat, lon, plotId, ...address} = row;
      const plotRef = plotId === null ? null : refOfPlotId(plotId);
      return {...address, point: {lat, lon}, plotRef};
    },
  };
};
