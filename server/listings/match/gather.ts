import type {Point} from '@lopin/domain/geo';
import type {ListingFacts} from '@lopin/domain/listing';
import type {Plot} from '@lopin/domain/plot';
import type {Db} from '../../atlas/database';
import {idRangeOf} from '../../atlas/ids';
import type {CertificateFacts} from '../../atlas/read/certificates';
import {TOLERANCE} from './thresholds';

type PlotFigures = Point &
  Pick<Plot, 'areaM2' | 'poolCount' | 'buildingCount'> & {plotId: number};

export type CertificateFigures = Omit<CertificateFacts, 'expiresAt'> & {
  isSuperseded: number;
};

/** A public record that may be the listing's: a certificate with its plot, or bare land. */
export type Prospect = {certificate?: CertificateFigures; plot?: PlotFigures};

const PLOT = `
  plots.id AS plotId, plots.lat, plots.lon, area AS areaM2,
  pool_count AS poolCount, building_count AS buildingCount`;

const LAND = `
  SELECT ${PLOT} FROM plots
  WHERE id BETWEEN :first AND :last
    AND abs(area - :area) <= :area * ${TOLERANCE.landShare}`;

// No new electricity factor changes the greenhouse gas class, so a certificate
// of another class is worth reading only if its day or its consumption is the listing's.
const HOMES = `
  SELECT number AS id, energy_class AS energyClass, ghg_class AS ghgClass,
    consumption AS consumptionKwhM2Year, emissions AS emissionsKgCo2M2Year,
    issued_at AS issuedAt, visited_at AS visitedAt, dwelling_type AS dwellingType,
    living_area AS livingAreaM2, heating_energy AS heatingEnergy,
    yearly_cost AS yearlyCostEur, is_superseded AS isSuperseded, address, ${PLOT}
  FROM certificates LEFT JOIN plots ON plots.id = plot_id
  WHERE certificates.id BETWEEN :first AND :last
    AND (:area IS NULL OR abs(living_area - :area) <= :area * ${TOLERANCE.areaShare})
    AND (:ghgClass IS NULL OR ghg_class = :ghgClass
      OR :day IN (issued_at, visited_at)
      OR abs(consumption - :kwh) < ${TOLERANCE.wholeUnit})`;

/** Everything of about the right size in a municipality. Judging it is left to the ranking. */
export const gatherProspects = (
  db: Db,
  communeCode: string,
  facts: ListingFacts,
): Prospect[] => {
  const range = idRangeOf(communeCode);
  if (facts.propertyType === 'land') {
    return db
      .prepare<object, PlotFigures>(LAND)
      .all({...range, area: facts.landAreaM2})
      .map(plot => ({plot}));
  }
  return db
    .prepare<object, CertificateFigures & PlotFigures>(HOMES)
    .all({
      ...range,
      area: facts.livingAreaM2,
      ghgClass: facts.ghgClass,
      day: facts.certificateDate,
      kwh: facts.consumptionKwhM2Year,
    })
    .map(row => ({certificate: row, plot: row.plotId ? row : undefined}));
};
