import {toPosition, type Point} from '@lopin/domain/geo';
import type {FastifyReply} from 'fastify';
import type {MunicipalityRisks, RiskSite} from '../contextFiles';
import type {Provider} from '../startSources';
import type {RiskData} from './riskData';
import {riskListOf, riskReportAt} from './riskReport';

type Query = Record<string, string | undefined>;

const DEFAULT_RADIUS_M = 1000;
const CLAY_WORDS = ['faible', 'moyenne', 'forte'];
const SEVESO = {
  sevesoUpper: {filter: 'SEUIL_HAUT', status: 'Seveso seuil haut'},
  sevesoLower: {filter: 'SEUIL_BAS', status: 'Seveso seuil bas'},
};

const pointOf = ({latlon = ''}: Query): Point => {
  const [lon = NaN, lat = NaN] = latlon.split(',').map(Number);
  return {lat, lon};
};

const pageOf = (rows: object[], {page = '1', page_size = '10'}: Query) => {
  const [number, size] = [Number(page), Number(page_size)];
  return {
    number,
    size,
    count: Math.ceil(rows.length / size),
    rows: rows.slice((number - 1) * size, number * size),
  };
};

const envelope = (rows: object[], query: Query) => {
  const page = pageOf(rows, query);
  return {
    results: rows.length,
    page: page.number,
    total_pages: page.count,
    data: page.rows,
    response_code: 200,
    message: null,
    // The provider's link names a host that only it can reach.
    next:
      page.number < page.count
        ? `http://georisques.invalid/?page=${page.number + 1}`
        : null,
    previous: null,
  };
};

const soilRow = (site: RiskSite, id: number) => ({
  identifiant_ssp: `SSP${String(id).padStart(7, '0')}`,
  nom_etablissement: site.name,
  code_insee: site.communeCode,
  fiche_risque: null,
  geom: {type: 'Point', coordinates: toPosition(site.point)},
});

/** Version 1 of the Géorisques API. As there, a filter with the wrong name is ignored. */
export const georisquesProvider =
  (data: RiskData): Provider =>
  routes => {
    const answer = (
      path: string,
      handle: (query: Query, reply: FastifyReply) => unknown,
    ) =>
      routes.get(`/${path}`, ({query}, reply) => handle(query as Query, reply));

    const townsNamed = (codes: string | undefined) =>
      data
        .municipalities()
        .filter(({code}) => codes?.split(',').includes(code) ?? true);

    const byMunicipality = (
      path: string,
      rowsOf: (town: MunicipalityRisks) => object[],
    ) =>
      answer(path, query => {
        const rows = townsNamed(query.code_insee).flatMap(town =>
          rowsOf(town).map(row => ({
            ...row,
            code_insee: town.code,
            libelle_commune: town.name.toUpperCase(),
          })),
        );
        return envelope(rows, query);
      });

    /** `rowOf` gives false for a site that the path does not list. */
    const byDistance = (
      path: string,
      rowOf: (site: RiskSite, id: number, query: Query) => object | false,
    ) =>
      answer(path, query => {
        const rows = data
          .sitesNear(pointOf(query), Number(query.rayon ?? DEFAULT_RADIUS_M))
          .map(site => rowOf(site, data.sites().indexOf(site), query))
          .filter(row => row !== false);
        return envelope(rows, query);
      });

    answer('resultats_rapport_risque', query =>
      riskReportAt(data, pointOf(query)),
    );
    answer('rga', (query, reply) => {
      const exposure = data.clayExposureAt(pointOf(query));
      return exposure === 0
        ? reply.send()
        : {
            codeExposition: String(exposure),
            exposition: `Exposition ${CLAY_WORDS[exposure - 1]}`,
          };
    });
    answer('tri_zonage', query => {
      const rows = data.floodsAt(pointOf(query)).map(({scenario, river}) => ({
        cours_deau: river,
        scenario: {code: scenario},
      }));
      return {results: rows.length, data: rows, response_code: 200};
    });

    byMunicipality('gaspar/risques', town => [
      {risques_detail: riskListOf(data, town)},
    ]);
    byMunicipality('radon', town => [
      {classe_potentiel: String(town.radonClass)},
    ]);
    byMunicipality('zonage_sismique', town => [
      {code_zone: String(town.seismicZone)},
    ]);
    byMunicipality('gaspar/catnat', town =>
      town.disasters.map(({label, date}) => ({
        libelle_risque_jo: label,
        date_debut_evt: date.split('-').reverse().join('/'),
      })),
    );

    for (const kind of ['pprn', 'pprt', 'pprm']) {
      answer(`gaspar/${kind}`, query => {
        const plans = townsNamed(query.codeInsee).flatMap(town =>
          town.plans
            .filter(plan => plan.kind === kind)
            .map(({name}, index) => ({
              idGaspar: `${town.code}${kind}${index}`,
              libPpr: name,
            })),
        );
        const page = pageOf(plans, query);
        return {
          totalElements: plans.length,
          totalPages: page.count,
          pageNumber: page.number - 1,
          pageSize: page.size,
          content: page.rows,
        };
      });
    }

    byDistance(
      'cavites',
      site =>
        site.kind === 'cavity' && {
          nom: site.name,
          type: site.type,
          longitude: site.point.lon,
          latitude: site.point.lat,
        },
    );
    byDistance(
      'installations_classees',
      ({kind, name, point}, _id, {statutSeveso}) =>
        (kind === 'sevesoUpper' || kind === 'sevesoLower') &&
        (!statutSeveso || statutSeveso === SEVESO[kind].filter) && {
          raisonSociale: name,
          statutSeveso: SEVESO[kind].status,
          codeAIOT: null,
          longitude: point.lon,
          latitude: point.lat,
        },
    );
    byDistance(
      'ssp/casias',
      (site, id) => site.kind === 'formerActivity' && soilRow(site, id),
    );
    byDistance(
      'ssp/instructions',
      (site, id) => site.kind === 'polluted' && soilRow(site, id),
    );
    byDistance('ssp/conclusions_sis', () => false);
    byDistance('ssp/conclusions_sup', () => false);
  };
