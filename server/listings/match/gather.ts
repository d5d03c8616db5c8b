import type {ListingFacts} from '@lopin/domain/listing';
import type {Plot} from '@lopin/domain/plot';
import type {Point} from '@lopin/domain/geo';
import {plotIdOf} from '../../atlas/ids';
import type {StoredCertificate} from '../../atlas/read/certificates';
import type {AtlasReader} from '../../atlas/reader';
import {TOLERANCE} from './thresholds';

export type PlotFigures = Point &
  Pick<Plot, 'cadastralRef' | 'areaM2' | 'poolCount' | 'buildingCount'>;

/** A public record that may be the listing's: a certificate with its plot, or bare land. */
export type Prospect = {certificate?: StoredCertificate; plot?: PlotFigures};

/** Everything of about the right size. Judging it is left to the scoring. */
export const gatherProspects = (
  atlas: AtlasReader,
  communeCodes: string[],
  {propertyType, livingAreaM2, landAreaM2 = 0}: ListingFacts,
): Prospect[] => {
  // Thousands of plots are weighed, so their outlines and addresses stay on disk.
  const figures = atlas.db.prepare<[string, number], PlotFigures>(
    `SELECT ? AS cadastralRef, lat, lon, area AS areaM2,
       pool_count AS poolCount, building_count AS buildingCount
     FROM plots WHERE id = ?`,
  );
  const plots = new Map<string, PlotFigures | undefined>();
  const plotOf = (ref: string) => {
    if (!plots.has(ref)) {
      plots.set(ref, figures.get(ref, plotIdOf(ref)));
    }
    return plots.get(ref);
  };

  const land = (code: string) =>
    atlas
      .refsByArea(
        code,
        landAreaM2 * (1 - TOLERANCE.landShare),
        landAreaM2 * (1 + TOLERANCE.landShare),
      )
      .map(ref => ({plot: plotOf(ref)}));

  const livingArea = livingAreaM2
    ? {
        minAreaM2: livingAreaM2 * (1 - TOLERANCE.areaShare),
        maxAreaM2: livingAreaM2 * (1 + TOLERANCE.areaShare),
      }
    : undefined;
  const homes = (code: string) =>
    atlas.certificatesIn(code, livingArea).map(certificate => ({
      certificate,
      plot: certificate.plotRef ? plotOf(certificate.plotRef) : undefined,
    }));

  return atlas.db.transaction(() =>
    communeCodes.flatMap<Prospect>(propertyType === 'land' ? land : homes),
  )();
};
