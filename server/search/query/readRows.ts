import {splitRef} from '@lopin/domain/cadastralRef';
import type {Point} from '@lopin/domain/geo';
import {plotFiltersOf} from '@lopin/domain/search';
import type {PlotRow, SearchRow} from '@lopin/domain/searchAnswer';
import {IDS_PER_MUNICIPALITY, refOfPlotId} from '../../atlas/ids';
import type {Db} from '../../atlas/database';
import {pointOrNull} from '../../atlas/read/certificates';
import {decodeOutline} from '../../geometry/twkb';
import {ofNewestMatch, SQUARED_DISTANCE, valuesOf} from './conditions';
import type {SearchJob} from './searchJob';
import type {Match} from './shortlist';

/** The address of a listed certificate, which the geocoder has not answered for yet. */
export type Unplaced = {communeCode: string; addressKey: string; text: string};

type Stored = Pick<SearchRow, 'communeName' | 'address' | 'distanceM'> & {
  id: number;
};
type StoredPlot = Stored &
  Point &
  Pick<
    PlotRow,
    'areaM2' | 'buildingCount' | 'builtAreaM2' | 'poolCount' | 'zoneType'
  > & {outline: Buffer; certificateAndDoor: string | null};
type StoredCertificate = Stored & {
  communeCode: string;
  addressKey: string;
  isPlaced: number;
  lat: number | null;
  lon: number | null;
  certificate: string;
};

const CERTIFICATE = `json_object(
  'id', number, 'energyClass', energy_class, 'ghgClass', ghg_class,
  'issuedAt', issued_at, 'dwellingType', dwelling_type, 'livingAreaM2', living_area)`;

/** A corner plot has several addresses, and the row gives its certificate's. */
const CERTIFICATE_AND_DOOR = `json_array(${CERTIFICATE},
  (SELECT street FROM addresses WHERE addresses.ban_id = certificates.ban_id))`;

const rowsOf = (table: string) => `
  json_each(:ids) CROSS JOIN ${table} ON ${table}.id = value
  CROSS JOIN (SELECT id AS first_id, code, name FROM municipalities)
    ON first_id = value - value % ${IDS_PER_MUNICIPALITY}`;

const toPlotRow = (row: StoredPlot): PlotRow => {
  const cadastralRef = refOfPlotId(row.id);
  const [certificate = null, door] = row.certificateAndDoor
    ? JSON.parse(row.certificateAndDoor)
    : [];
  return {
    status: 'resolved',
    cadastralRef,
    communeCode: splitRef(cadastralRef).communeCode,
    communeName: row.communeName,
    address: door ?? row.address,
    distanceM: row.distanceM,
    centroid: {lat: row.lat, lon: row.lon},
    geometry: decodeOutline(row.outline),
    areaM2: row.areaM2,
    buildingCount: row.buildingCount,
    builtAreaM2: row.builtAreaM2,
    poolCount: row.poolCount,
    zoneType: row.zoneType,
    certificate,
  };
};

/** What the list shows of each match, in the same order. */
export const readRows = (db: Db, job: SearchJob, matches: Match[]) => {
  const shared = `value AS id, name AS communeName, lat, lon,
    ${job.zone ? `round(sqrt(${SQUARED_DISTANCE}))` : 'NULL'} AS distanceM`;
  const values = valuesOf(job);
  const read = <Row extends Stored>(isUnresolved: boolean, sql: string) => {
    const ids = matches.flatMap(match =>
      match.isUnresolved === isUnresolved ? match.id : [],
    );
    const found = db
      .prepare<{ids: string}, Row>(sql)
      .all({...values, ids: JSON.stringify(ids)});
    return new Map(found.map(row => [row.id, row]));
  };

  const plots = read<StoredPlot>(
    false,
    `SELECT ${shared}, outline, area AS areaM2, building_count AS buildingCount,
       built_area AS builtAreaM2, pool_count AS poolCount,
       (SELECT main_zone_type FROM plot_zones WHERE plot_id = plots.id) AS zoneType,
       (SELECT street FROM addresses WHERE addresses.id =
         (SELECT min(address_id) FROM plot_addresses WHERE plot_id = plots.id)) AS address,
       (${ofNewestMatch(CERTIFICATE_AND_DOOR, 'plots.id', job.filters)}) AS certificateAndDoor
     FROM ${rowsOf('plots')}`,
  );
  const certificates = read<StoredCertificate>(
    true,
    `SELECT ${shared}, code AS communeCode, address, address_key AS addressKey,
       ${CERTIFICATE} AS certificate,
       EXISTS (SELECT 1 FROM placements
         WHERE commune = code AND address_key = certificates.address_key) AS isPlaced
     FROM ${rowsOf('certificates')}`,
  );

  const uncheckedFilters = plotFiltersOf(job.filters);
  const rows = matches.map(({id, isUnresolved}): SearchRow => {
    if (!isUnresolved) {
      return toPlotRow(plots.get(id)!);
    }
    const row = certificates.get(id)!;
    return {
      status: 'unresolved',
      cadastralRef: null,
      communeCode: row.communeCode,
      communeName: row.communeName,
      address: row.address,
      distanceM: row.distanceM,
      centroid: pointOrNull(row.lat, row.lon),
      certificate: JSON.parse(row.certificate),
      uncheckedFilters,
    };
  });
  const unplaced = [...certificates.values()].flatMap(
    ({communeCode, addressKey, address, isPlaced}): Unplaced[] =>
      address && !isPlaced ? [{communeCode, addressKey, text: address}] : [],
  );
  return {rows, unplaced};
};
