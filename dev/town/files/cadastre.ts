import {splitRef} from '@lopin/domain/cadastralRef';
import type {Municipality} from '../model';
import {feature, type Earth} from './earth';
import type {Folder} from './folder';

const SURVEYED = {created: '2006-03-14', updated: '2021-09-27'};
const POOL_SYMBOL = '65';

export const writeCadastre = (
  folder: Folder,
  earth: Earth,
  {code, plots}: Municipality,
) => {
  const parcels = plots.map(({ref, ring, areaM2}) => {
    const {prefix, section, number} = splitRef(ref);
    return {
      type: 'Feature',
      id: ref,
      geometry: earth.polygon(ring),
      properties: {
        id: ref,
        commune: code,
        prefixe: prefix,
        section: section.replace(/^0/, ''),
        numero: String(Number(number)),
        contenance: areaM2,
        arpente: false,
        ...SURVEYED,
      },
    };
  });
  const buildings = plots
    .flatMap(plot => plot.buildings)
    .map(({ring, isLight}) =>
      feature(earth.multiPolygon([ring]), {
        type: isLight ? '02' : '01',
        nom: null,
        commune: code,
        ...SURVEYED,
      }),
    );
  const pools = plots
    .flatMap(({pool}) => (pool ? [pool] : []))
    .map((ring, index) => ({
      type: 'Feature',
      id: `Objet_${index + 1}`,
      properties: {
        SYM: POOL_SYMBOL,
        DATE_OBS: SURVEYED.created,
        DATE_MAJ: SURVEYED.updated,
      },
      layer: 'TSURF',
      geometry: earth.polygon(ring),
    }));

  return Promise.all(
    Object.entries({
      [`cadastre-${code}-parcelles`]: parcels,
      [`cadastre-${code}-batiments`]: buildings,
      [`pci-${code}-tsurf`]: pools,
    })
      .filter(([, features]) => features.length > 0)
      .map(([name, features]) =>
        folder.writeFeatures(`cadastre/${name}.json.gz`, features),
      ),
  );
};
