import {departmentOf} from '@lopin/domain/commune';
import type {Municipality} from '../model';
import {writeAddresses} from './addresses';
import {writeCadastre} from './cadastre';
import {appendCertificates} from './certificates';
import {feature, type Earth} from './earth';
import type {Folder} from './folder';
import {createRoadWriter} from './roads';
import {createSalesWriter} from './sales';
import {appendZoning} from './zoning';

/** Writes municipalities in the providers' own formats, keeping none of them in memory. */
export const createDataWriter = (folder: Folder, earth: Earth, today: Date) => {
  const appendSales = createSalesWriter(folder, today);
  const roads = createRoadWriter(folder, earth);
  return {
    add: (town: Municipality) =>
      Promise.all([
        writeCadastre(folder, earth, town),
        writeAddresses(folder, earth, town),
        appendCertificates(folder, earth, town),
        appendZoning(folder, earth, town),
        appendSales(town, earth),
        roads.append(town.streets),
        folder.appendFeatures('boundaries/communes.geojson.gz', [
          feature(earth.polygon(town.outline), {
            code: town.code,
            nom: town.name,
            departement: departmentOf(town.code),
          }),
        ]),
      ]),
    close: () => Promise.all([roads.close(), folder.close()]),
  };
};
