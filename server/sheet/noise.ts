import type {Noise} from '../sources/noise';
import {
  days,
  editionOf,
  retrievedAt,
  type ContextStores,
  type Reader,
} from './reading';

export const noiseReader = ({
  cache,
  sources,
}: ContextStores): Reader<'noise'> => {
  const zones = cache.answers<Noise>('noise', days(90));
  return async (plot, signal) => {
    const {value, fetchedAt} = await zones(
      plot.cadastralRef,
      wanted => sources.noise.zoneOf(plot, wanted),
      signal,
    );
    return {
      status: 'ok',
      data: {plotRef: plot.cadastralRef, ...value},
      url: value.orderUrl,
      ...(value.orderDate
        ? editionOf(value.orderDate)
        : retrievedAt(fetchedAt)),
    };
  };
};
