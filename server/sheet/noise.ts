import {milliseconds} from 'date-fns/milliseconds';
import type {Noise} from '../sources/noise';
import {
  editionOf,
  retrievedAt,
  type ContextStores,
  type Reader,
} from './reading';

const MAX_AGE_MS = milliseconds({days: 90});

export const noiseReader = ({
  cache,
  sources,
}: ContextStores): Reader<'noise'> => {
  const zones = cache.answers<Noise>('noise', MAX_AGE_MS);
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
