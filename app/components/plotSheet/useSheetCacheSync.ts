import {useEffect, useRef} from 'react';
import {useIsPro} from '../../auth/useIsPro';
import {useAppDispatch, useAppSelector, useIsOnline} from '../../redux/hooks';
import {syncSheetCache} from '../../services/storage/sheetCacheSync';

/** Keeps the phone's sheets in step with the saved plots and the history. */
export const useSheetCacheSync = () => {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  const saved = useAppSelector(state => state.saved.plots);
  const recent = useAppSelector(state => state.recent.items);
  const settled = useRef(new Map());

  useEffect(() => settled.current.clear(), [isOnline, isPro]);

  useEffect(() => {
    const pass = new AbortController();
    dispatch(
      syncSheetCache({isOnline, isPro, settled: settled.current}, pass.signal),
    ).catch(console.warn);
    return () => pass.abort();
  }, [dispatch, isOnline, isPro, recent, saved]);
};
