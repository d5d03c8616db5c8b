import {departmentOf} from '@lopin/domain/commune';
import {toDay} from '@lopin/domain/wire';
import type {Deed, LandUse, Municipality, Plot, Unit} from '../model';
import {salesPeriod} from '../records/deeds';
import {inCapitals, linesUnder, type Row} from './addresses';
import type {Earth} from './earth';
import type {Folder} from './folder';

const HEADER =
  'id_mutation,date_mutation,numero_disposition,nature_mutation,valeur_fonciere,adresse_numero,adresse_suffixe,adresse_nom_voie,adresse_code_voie,code_postal,code_commune,nom_commune,code_departement,ancien_code_commune,ancien_nom_commune,id_parcelle,ancien_id_parcelle,numero_volume,lot1_numero,lot1_surface_carrez,lot2_numero,lot2_surface_carrez,lot3_numero,lot3_surface_carrez,lot4_numero,lot4_surface_carrez,lot5_numero,lot5_surface_carrez,nombre_lots,code_type_local,type_local,surface_reelle_bati,nombre_pieces_principales,code_nature_culture,nature_culture,code_nature_culture_speciale,nature_culture_speciale,surface_terrain,longitude,latitude';

const NATURES: Record<Deed['nature'], string> = {
  sale: 'Vente',
  offPlan: "Vente en l'état futur d'achèvement",
  buildingLand: 'Vente terrain à bâtir',
  auction: 'Adjudication',
  exchange: 'Echange',
};
const UNIT_TYPES: Record<Unit['type'], [code: number, label: string]> = {
  house: [1, 'Maison'],
  flat: [2, 'Appartement'],
  outbuilding: [3, 'Dépendance'],
  business: [4, 'Local industriel. commercial ou assimilé'],
};
type Crop = [code: string, label: string];
const BUILT_LAND: Crop = ['S', 'sols'];
const LAWN: Crop = ['AG', "terrains d'agrément"];
const CROPS: Partial<Record<LandUse, Crop>> = {
  garden: ['AB', 'terrains a bâtir'],
  field: ['T', 'terres'],
  meadow: ['P', 'prés'],
  vineyard: ['VI', 'vignes'],
  wood: ['BT', 'taillis simples'],
};
// The tax office counts this much round a house as built land, and the rest as lawn.
const HOUSE_GROUND_M2 = 500;

const unitColumns = ({type, areaM2, rooms, lot}: Unit): Row => ({
  lot1_numero: lot,
  nombre_lots: lot ? 1 : 0,
  code_type_local: UNIT_TYPES[type][0],
  type_local: UNIT_TYPES[type][1],
  surface_reelle_bati: areaM2,
  nombre_pieces_principales: rooms,
});

const landColumns = ({use, areaM2}: Plot): Row[] => {
  const land = ([code, label]: Crop, size: number) => ({
    code_nature_culture: code,
    nature_culture: label,
    surface_terrain: size,
  });
  return use === 'house' && areaM2 > HOUSE_GROUND_M2 * 1.8
    ? [land(BUILT_LAND, HOUSE_GROUND_M2), land(LAWN, areaM2 - HOUSE_GROUND_M2)]
    : [land(CROPS[use] ?? BUILT_LAND, areaM2)];
};

/** A row for each plot, unit and land use, every one repeating the whole price. */
const rowsOf = (deed: Deed, id: string, town: Municipality, earth: Earth) =>
  deed.parts.flatMap(({plot, units}) => {
    const [lon, lat] = earth.position(plot.centre);
    const shared: Row = {
      id_mutation: id,
      date_mutation: toDay(deed.signedOn),
      numero_disposition: '000001',
      nature_mutation: NATURES[deed.nature],
      valeur_fonciere: deed.price,
      adresse_numero: plot.address?.number,
      adresse_nom_voie: inCapitals(plot.address?.street.name ?? 'Les Champs'),
      adresse_code_voie: plot.address?.street.code ?? 'B001',
      code_postal: town.postcode,
      code_commune: town.code,
      nom_commune: town.name,
      code_departement: departmentOf(town.code),
      id_parcelle: plot.ref,
      nombre_lots: 0,
      longitude: lon.toFixed(6),
      latitude: lat.toFixed(6),
    };
    const lands = units.some(({lot}) => lot) ? [{}] : landColumns(plot);
    return (units.length > 0 ? units.map(unitColumns) : [{}]).flatMap(unit =>
      lands.map((land): Row => ({...shared, ...unit, ...land})),
    );
  });

export const createSalesWriter = (folder: Folder, today: Date) => {
  const lastDay = toDay(salesPeriod(today).last);
  const fileOf = (year: number) =>
    `sales/full-${year}${lastDay === `${year}-06-30` ? '-s1' : ''}.csv.gz`;
  let written = 0;

  return async (town: Municipality, earth: Earth) => {
    const yearOf = (deed: Deed) => deed.signedOn.getUTCFullYear();
    for (const year of new Set(town.deeds.map(yearOf))) {
      const rows = town.deeds
        .filter(deed => yearOf(deed) === year)
        .flatMap(deed => rowsOf(deed, `${year}-${++written}`, town, earth));
      await folder.appendLines(
        fileOf(year),
        linesUnder(HEADER, ',', rows),
        HEADER,
      );
    }
  };
};
