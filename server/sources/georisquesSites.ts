import {toPoint, type Outline, type Point} from '@lopin/domain/geo';
import type {Cavity, PollutedSite, SevesoSite} from '@lopin/domain/geohazard';
import {z} from 'zod';
import {optionalLink, optionalText} from './contextFields';
import {latlonOf, type GeorisquesApi} from './georisquesApi';
import type {CallOptions} from './httpClient';
import {readOutline} from './readOutline';

/** A site with where it lies, from which each plot measures its own distance. */
export type Placed<Site> = {
  site: Omit<Site, 'distanceM'>;
  place: Point | Outline | null;
  /** Shared by the records of one site, where it can have several. */
  siteId?: string;
};

export type FindSites<Site> = (
  centre: Point,
  radiusM: number,
  options?: CallOptions,
) => Promise<Placed<Site>[]>;

const INSTALLATION_PAGE =
  'https://www.georisques.gouv.fr/risques/installations/donnees/details';

// The provider documents the filters 1 and 2, but answers them with no site.
const SEVESO_TIERS = [
  {tier: 'upper', filter: 'SEUIL_HAUT', status: /seuil.haut/i},
  {tier: 'lower', filter: 'SEUIL_BAS', status: /seuil.bas/i},
] as const;

const SOIL_REGISTERS = [
  {kind: 'formerActivity', path: 'ssp/casias'},
  {kind: 'polluted', path: 'ssp/instructions'},
  {kind: 'polluted', path: 'ssp/conclusions_sis'},
  {kind: 'polluted', path: 'ssp/conclusions_sup'},
] as const;

const locatedSchema = z.object({
  longitude: z.number().nullable().default(null),
  latitude: z.number().nullable().default(null),
});
const cavitySchema = locatedSchema.extend({
  nom: optionalText,
  type: optionalText,
});
const installationSchema = locatedSchema.extend({
  raisonSociale: optionalText,
  statutSeveso: optionalText,
  codeAIOT: optionalText,
});
const soilSchema = z.object({
  identifiant_ssp: z.string(),
  nom: optionalText,
  nom_etablissement: optionalText,
  adresse: optionalText,
  fiche_risque: optionalLink,
  geom: z.unknown().optional(),
});
const pointSchema = z.object({coordinates: z.tuple([z.number(), z.number()])});

const pointOf = ({longitude, latitude}: z.infer<typeof locatedSchema>) =>
  longitude === null || latitude === null
    ? null
    : {lat: latitude, lon: longitude};

const placeOf = (geometry: unknown) => {
  const {data} = pointSchema.safeParse(geometry);
  return data ? toPoint(data.coordinates) : readOutline(geometry);
};

const around = (centre: Point, radiusM: number) => ({
  latlon: latlonOf(centre),
  rayon: Math.ceil(radiusM),
});

/** Géorisques' inventories of sites around a point. */
export const siteCalls = (api: GeorisquesApi) => {
  const cavities: FindSites<Cavity> = async (centre, radiusM, options) => {
    const query = around(centre, radiusM);
    const rows = await api.rows('cavites', query, cavitySchema, options);
    return rows.map(row => ({
      site: {name: row.nom, type: row.type, url: null},
      place: pointOf(row),
    }));
  };

  const sevesoSites: FindSites<SevesoSite> = async (
    centre,
    radiusM,
    options,
  ) => {
    const byTier = SEVESO_TIERS.map(async ({tier, filter, status}) => {
      const rows = await api.rows(
        'installations_classees',
        {...around(centre, radiusM), statutSeveso: filter},
        installationSchema,
        options,
      );
      return rows
        .filter(row => status.test(row.statutSeveso ?? ''))
        .map(row => ({
          site: {
            name: row.raisonSociale,
            tier,
            url:
              row.codeAIOT &&
              `${INSTALLATION_PAGE}/${encodeURIComponent(row.codeAIOT)}`,
          },
          place: pointOf(row),
        }));
    });
    return (await Promise.all(byTier)).flat();
  };

  const pollutedSites: FindSites<PollutedSite> = async (
    centre,
    radiusM,
    options,
  ) => {
    const query = around(centre, radiusM);
    const byRegister = SOIL_REGISTERS.map(async ({kind, path}) => {
      const rows = await api.rows(path, query, soilSchema, options);
      return rows.map(row => ({
        site: {
          name: row.nom ?? row.nom_etablissement ?? row.adresse,
          kind,
          url: row.fiche_risque,
        },
        place: placeOf(row.geom),
        // A site's inquiries and their conclusions add digits to its own id.
        siteId: row.identifiant_ssp.slice(0, 10),
      }));
    });
    return (await Promise.all(byRegister)).flat();
  };

  return {cavities, sevesoSites, pollutedSites};
};
