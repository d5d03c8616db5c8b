import {boundsOf, type Point} from '@lopin/domain/geo';
import {
  containsPoint,
  distanceToOutlineM,
} from '../../../server/geometry/outline';
import type {MunicipalityRisks, RiskSite} from '../contextFiles';
import type {RiskData} from './riskData';

const NATURAL = {
  inondation: 'Inondation',
  remonteeNappe: 'Remontée de nappe',
  risqueCotier: 'Risques côtiers (submersion marine, tsunami)',
  seisme: 'Séisme',
  mouvementTerrain: 'Mouvements de terrain',
  reculTraitCote: 'Recul du trait de cote',
  retraitGonflementArgile: 'Retrait gonflement des argiles',
  avalanche: 'Avalanche',
  feuForet: 'Feu de foret',
  eruptionVolcanique: 'Volcan',
  cyclone: 'Vent violent',
  radon: 'Radon',
};
const TECHNOLOGICAL = {
  icpe: 'Installations industrielles classées (ICPE)',
  nucleaire: 'Nucléaire',
  canalisationsMatieresDangereuses:
    'Canalisations de transport de matières dangereuses',
  pollutionSols: 'Pollution des sols',
  ruptureBarrage: 'Rupture de barrage',
  risqueMinier: 'Risques miniers',
};

const REPORT_PAGE =
  'https://www.georisques.gouv.fr/mes-risques/connaitre-les-risques-pres-de-chez-moi/rapport2';
/** Outlines are simplified, so a plot may lie just outside its own. */
const BORDER_MARGIN_M = 100;

const EXISTS = 'Risque Existant';
const UNKNOWN = 'Risque non Connu';
const CONCERNED = 'Risque Concerne';
const graded = (grade: number) =>
  `${EXISTS} - ${['faible', 'modéré', 'important'][grade - 1]}`;
const concerned = (isSo: boolean) => (isSo ? CONCERNED : 'Risque non Concerne');

/** For the municipality, then for the point; false when the municipality is free of the risk. */
type Statuses = Record<string, [string, string] | false>;

const statusesAt = (
  data: RiskData,
  town: MunicipalityRisks,
  point: Point,
): Statuses => {
  const isOf = (kind: RegExp) => (site: RiskSite) => kind.test(site.kind);
  const inTown = (kind: RegExp) =>
    data
      .sites()
      .filter(isOf(kind))
      .some(site => site.communeCode === town.code);
  const within = (radiusM: number, kind: RegExp) =>
    data.sitesNear(point, radiusM).some(isOf(kind));
  const bounds = boundsOf(town.outline);
  const worstClay = Math.max(
    0,
    ...data.clayIn(bounds).map(({properties}) => properties.exposure),
  );
  const clay = data.clayExposureAt(point);
  const earthquake = graded(Math.min(3, Math.max(1, town.seismicZone - 1)));
  const soils = /polluted|formerActivity/;

  return {
    ...Object.fromEntries(
      town.otherRisks.map(key => [
        key,
        key in NATURAL ? [EXISTS, UNKNOWN] : [CONCERNED, concerned(false)],
      ]),
    ),
    inondation: data.floodsIn(bounds).length > 0 && [
      EXISTS,
      data.floodsAt(point).length > 0 ? EXISTS : UNKNOWN,
    ],
    seisme: [earthquake, earthquake],
    radon: [graded(town.radonClass), graded(town.radonClass)],
    retraitGonflementArgile: worstClay > 0 && [
      graded(worstClay),
      clay ? graded(clay) : UNKNOWN,
    ],
    mouvementTerrain: inTown(/cavity/) && [
      EXISTS,
      within(500, /cavity/) ? EXISTS : UNKNOWN,
    ],
    icpe: inTown(/seveso/) && [CONCERNED, concerned(within(1000, /seveso/))],
    pollutionSols: inTown(soils) && [CONCERNED, concerned(within(500, soils))],
  };
};

const groupOf = (labels: Record<string, string>, statuses: Statuses) =>
  Object.fromEntries(
    Object.entries(labels).map(([key, libelle]) => {
      const [inTown = null, atPoint = null] = statuses[key] || [];
      const risk = {
        present: inTown !== null,
        libelle,
        libelleStatutCommune: inTown,
        libelleStatutAdresse: atPoint,
        specifique: null,
      };
      return [key, risk];
    }),
  );

/** A point in no known municipality gets a report with nothing in it, not an error. */
export const riskReportAt = (data: RiskData, point: Point) => {
  const towns = data.municipalities();
  const town =
    towns.find(({outline}) => containsPoint(outline, point)) ??
    towns.find(
      ({outline}) => distanceToOutlineM(outline, point) < BORDER_MARGIN_M,
    );
  const statuses = town ? statusesAt(data, town, point) : {};
  return {
    commune: town && {
      libelle: town.name,
      codePostal: town.postcode,
      codeInsee: town.code,
    },
    url:
      town &&
      `${REPORT_PAGE}?typeForm=adresse&codeInsee=${town.code}&lon=${point.lon}&lat=${point.lat}`,
    risquesNaturels: groupOf(NATURAL, statuses),
    risquesTechnologiques: groupOf(TECHNOLOGICAL, statuses),
  };
};

const LIST_NUMBERS = {
  inondation: '11',
  remonteeNappe: '116',
  mouvementTerrain: '12',
  retraitGonflementArgile: '127',
  seisme: '13',
  feuForet: '16',
  icpe: '21',
  ruptureBarrage: '23',
  canalisationsMatieresDangereuses: '24',
};

/** The municipality's own list, which numbers the same risks. */
export const riskListOf = (data: RiskData, town: MunicipalityRisks) => {
  const {west: lon, south: lat} = boundsOf(town.outline);
  const statuses = statusesAt(data, town, {lat, lon});
  const labels: Record<string, string> = {...NATURAL, ...TECHNOLOGICAL};
  return Object.entries(LIST_NUMBERS)
    .filter(([key]) => statuses[key])
    .map(([key, id]) => ({num_risque: id, libelle_risque_long: labels[key]}));
};
