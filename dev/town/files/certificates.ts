import {departmentOf} from '@lopin/domain/commune';
import {RATINGS} from '@lopin/domain/energy';
import {toDay} from '@lopin/domain/wire';
import {add} from 'date-fns/add';
import type {Address, Certificate, Heating, Municipality} from '../model';
import {addressId, addressLabel, streetId} from './addresses';
import type {Earth} from './earth';
import type {Folder} from './folder';

// The upper bounds of classes A to F.
const KWH_BOUNDS = [70, 110, 180, 250, 330, 420];
const CO2_BOUNDS = [6, 11, 30, 50, 70, 100];
const HEATING_LABELS: Record<Heating, string> = {
  electricity: 'Électricité',
  gas: 'Gaz naturel',
  oil: 'Fioul domestique',
  wood: 'Bois – Bûches',
  district: 'Réseau de Chauffage urbain',
};

const rankIn = (bounds: number[], value: number) =>
  bounds.filter(bound => value > bound).length;

/** The energy class is the worse of the two ladders. */
export const classesOf = (kwhPerM2: number, kgCo2PerM2: number) => {
  const ghgRank = rankIn(CO2_BOUNDS, kgCo2PerM2);
  return {
    energyClass: RATINGS[Math.max(rankIn(KWH_BOUNDS, kwhPerM2), ghgRank)]!,
    ghgClass: RATINGS[ghgRank]!,
  };
};

const placeOf = (
  town: Municipality,
  address: Address,
  {isStreetOnly, lacksNumber}: Certificate,
  earth: Earth,
) => {
  const {street} = address;
  const {lat, lon} = earth.point(
    isStreetOnly
      ? street.line[Math.floor(street.line.length / 2)]!
      : address.at,
  );
  return {
    ...(isStreetOnly
      ? {
          identifiant_ban: streetId(town, street),
          adresse_ban: `${street.name} ${town.postcode} ${town.name}`,
        }
      : {
          identifiant_ban: addressId(town, address),
          adresse_ban: addressLabel(town, address),
          numero_voie_ban: String(address.number),
        }),
    adresse_brut: lacksNumber
      ? street.name
      : `${address.number} ${street.name}`,
    nom_rue_ban: street.name,
    nom_commune_ban: town.name,
    code_postal_ban: town.postcode,
    code_insee_ban: town.code,
    code_departement_ban: departmentOf(town.code),
    _geopoint: `${lat},${lon}`,
  };
};

const figuresOf = (certificate: Certificate) => {
  const {home, issuedOn, kwhPerM2, kgCo2PerM2} = certificate;
  const {energyClass, ghgClass} = classesOf(kwhPerM2, kgCo2PerM2);
  return {
    numero_dpe: certificate.id,
    numero_dpe_remplace: certificate.replaces,
    date_etablissement_dpe: toDay(issuedOn),
    date_visite_diagnostiqueur: toDay(certificate.visitedOn),
    date_fin_validite_dpe: toDay(add(issuedOn, {years: 10, days: -1})),
    etiquette_dpe: energyClass,
    etiquette_ges: ghgClass,
    conso_5_usages_par_m2_ep: kwhPerM2,
    emission_ges_5_usages_par_m2: kgCo2PerM2,
    cout_total_5_usages: certificate.yearlyCostEur,
    type_energie_principale_chauffage: HEATING_LABELS[certificate.heating],
    type_batiment: home.type === 'house' ? 'maison' : 'appartement',
    surface_habitable_logement: home.areaM2,
    annee_construction: certificate.isNewHome ? undefined : home.builtYear,
  };
};

export const appendCertificates = async (
  folder: Folder,
  earth: Earth,
  town: Municipality,
) => {
  const datasets = {dpe03existant: [] as string[], dpe02neuf: [] as string[]};
  for (const {address, certificates} of town.plots) {
    for (const certificate of certificates) {
      datasets[certificate.isNewHome ? 'dpe02neuf' : 'dpe03existant'].push(
        JSON.stringify({
          ...figuresOf(certificate),
          ...placeOf(town, address!, certificate, earth),
        }),
      );
    }
  }
  for (const [name, lines] of Object.entries(datasets)) {
    await folder.appendLines(`certificates/${name}.ndjson.gz`, lines);
  }
};
