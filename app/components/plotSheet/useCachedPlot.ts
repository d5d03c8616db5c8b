import type {Plot} from '@lopin/domain/plot';
import type {Sheet} from '@lopin/domain/sheet';
import {useEffect, useState} from 'react';
import {useDevice} from '../../services/device/useDevice';
import {sheetCacheOf} from '../../services/storage/sheetCache';

/** The plot as the phone keeps it; null until it has been read or fetched. */
export const useCachedPlot = (cadastralRef: string): Plot | null => {
  const cache = sheetCacheOf(useDevice().storage);
  const [plot, setPlot] = useState<Plot>();

  useEffect(() => {
    const show = (sheet?: Sheet) => {
      if (sheet?.plot.cadastralRef === cadastralRef) {
        setPlot(sheet.plot);
      }
    };
    cache.read(cadastralRef).then(kept => show(kept?.sheet));
    return cache.onStored(show);
  }, [cache, cadastralRef]);

  return plot?.cadastralRef === cadastralRef ? plot : null;
};
