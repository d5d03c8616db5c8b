import {foldText} from '@lopin/domain/text';
import type {Address, Identity, Municipality, Street} from '../model';
import type {Earth} from './earth';
import type {Folder} from './folder';

const HEADER =
  'id;id_fantoir;numero;rep;nom_voie;code_postal;code_insee;nom_commune;code_insee_ancienne_commune;nom_ancienne_commune;x;y;lon;lat;type_position;alias;nom_ld;libelle_acheminement;nom_afnor;source_position;source_nom_voie;certification_commune;cad_parcelles';

export type Row = Record<string, string | number | null | undefined>;

/** Lines under a header; no generated value holds the separator. */
export const linesUnder = (header: string, separator: string, rows: Row[]) => {
  const columns = header.split(separator);
  return rows.map(row => columns.map(column => row[column]).join(separator));
};

export const inCapitals = (text: string) =>
  foldText(text).toUpperCase().replace(/['-]/g, ' ');

export const streetId = ({code}: Identity, street: Street) =>
  `${code}_${street.code}`;
export const addressId = (town: Identity, {street, number}: Address) =>
  `${streetId(town, street)}_${String(number).padStart(5, '0')}`;
export const addressLabel = (town: Identity, {street, number}: Address) =>
  `${number} ${street.name} ${town.postcode} ${town.name}`;

export const writeAddresses = (
  folder: Folder,
  earth: Earth,
  town: Municipality,
) => {
  const postTown = inCapitals(town.name);
  const rows = town.plots.flatMap(({ref, address}) => {
    if (!address) {
      return [];
    }
    const [lon, lat] = earth.position(address.at);
    return {
      id: addressId(town, address),
      numero: address.number,
      nom_voie: address.street.name,
      code_postal: town.postcode,
      code_insee: town.code,
      nom_commune: town.name,
      lon: lon.toFixed(6),
      lat: lat.toFixed(6),
      type_position: 'entrée',
      libelle_acheminement: postTown,
      nom_afnor: inCapitals(address.street.name),
      source_position: 'commune',
      source_nom_voie: 'commune',
      certification_commune: 1,
      cad_parcelles: address.declaresPlot ? ref : null,
    };
  });
  return folder.write(
    `addresses/adresses-${town.code}.csv.gz`,
    [HEADER, ...linesUnder(HEADER, ';', rows), ''].join('\n'),
  );
};
