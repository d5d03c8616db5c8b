import {departmentOf, registryCodesOf} from '@lopin/domain/commune';
import {
  boundsAround,
  type Bounds,
  type Outline,
  type Point,
} from '@lopin/domain/geo';
import {distanceToOutlineM} from '../../geometry/outline';
import {decodeOutline} from '../../geometry/twkb';
import {MEETS_BOUNDS, type Db} from '../database';
import {idRangeOf} from '../ids';

/** How far a plot may lie outside its municipality's simplified outline. */
export const BORDER_MARGIN_M = 300;

export type Municipality = {
  code: string;
  name: string;
  department: string;
  /** Always inside the municipality. */
  centre: Point;
  bounds: Bounds;
};

type Row = {code: string; name: string} & Point & Bounds;

const SELECT = `
  SELECT code, name, lat, lon, west, south, east, north
  FROM municipality_bounds JOIN municipalities USING (id)`;

const toMunicipality = ({code, name, lat, lon, ...bounds}: Row) => ({
  code,
  name,
  department: departmentOf(code),
  centre: {lat, lon},
  bounds,
});

/** False for Paris, Lyon and Marseille, whose arrondissements hold the plots. */
export const holdsPlots = ({code}: {code: string}) =>
  registryCodesOf(code).includes(code);

export const municipalityQueries = (db: Db) => {
  const all = db.prepare<[], Row>(`${SELECT} ORDER BY id`);
  const byId = db.prepare<[number], Row>(`${SELECT} WHERE id = ?`);
  const inBounds = db.prepare<Bounds, Row>(`${SELECT} WHERE ${MEETS_BOUNDS}`);
  const outlineById = db
    .prepare<[number], Buffer>(
      'SELECT outline FROM municipality_outlines WHERE id = ?',
    )
    .pluck();

  const municipalitiesIn = (bounds: Bounds): Municipality[] =>
    inBounds.all(bounds).filter(holdsPlots).map(toMunicipality);

  const municipalityOutline = (code: string): Outline | null => {
    const bytes = outlineById.get(idRangeOf(code).first);
    return bytes ? decodeOutline(bytes) : null;
  };

  return {
    /** By code; the three cities are there as well as their arrondissements. */
    municipalities: (): Municipality[] => all.all().map(toMunicipality),

    municipality: (code: string): Municipality | null => {
      const row = byId.get(idRangeOf(code).first);
      return row?.code === code ? toMunicipality(row) : null;
    },

    municipalityOutline,

    /** Those that hold plots and whose box meets the bounds. */
    municipalitiesIn,

    /** Those that may hold a plot within the radius, nearest outline first. */
    municipalitiesNear: (point: Point, radiusM = 0) =>
      municipalitiesIn(boundsAround(point, radiusM + BORDER_MARGIN_M))
        .map(municipality => {
          const outline = municipalityOutline(municipality.code);
          return {
            ...municipality,
            distanceM: outline ? distanceToOutlineM(outline, point) : Infinity,
          };
        })
        .filter(({distanceM}) => distanceM <= radiusM + BORDER_MARGIN_M)
        .sort((one, other) => one.distanceM - other.distanceM),
  };
};
