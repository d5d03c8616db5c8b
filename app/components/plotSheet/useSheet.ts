import type {Plot} from '@lopin/domain/plot';
import {isAnswered, isPartial} from '@lopin/domain/sectionState';
import type {SectionName, Sheet} from '@lopin/domain/sheet';
import {lruMemoize} from '@reduxjs/toolkit';
import {startTransition, useCallback, useEffect, useRef, useState} from 'react';
import {useIsPro} from '../../auth/useIsPro';
import {useTrack} from '../../common/useTrack';
import {useAppDispatch, useAppSelector, useIsOnline} from '../../redux/hooks';
import {plotViewed} from '../../redux/recentSlice';
import {toFailure, type ApiFailure} from '../../services/api/failure';
import {
  createSheetLoader,
  type SheetLoader,
} from '../../services/api/sheetLoader';
import {useDevice} from '../../services/device/useDevice';
import {mergeSheets} from '../../services/storage/mergeSheets';
import {
  sheetCacheOf,
  type CachedSheet,
} from '../../services/storage/sheetCache';
import type {Trouble} from './SectionState';
import {showSections} from './showSections';

const OFFLINE: ApiFailure = {status: null, code: 'unreachable'};

/** The phone's copy of a sheet at once, then the server's as it arrives. */
export const useSheet = (cadastralRef: string, knownPlot?: Plot) => {
  const dispatch = useAppDispatch();
  const {storage, clock} = useDevice();
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  // A purchase, a refund or signing out changes the server's answer. Expiry needs no request.
  const rights = useAppSelector(({account: {user}}) =>
    [user?.proUntil, user?.passUntil].join(),
  );
  const track = useTrack();
  /** Undefined until the phone's storage has answered. */
  const [kept, setKept] = useState<CachedSheet | null>();
  const [live, setLive] = useState<Sheet>();
  const [refusal, setRefusal] = useState<ApiFailure>();
  const [attempt, setAttempt] = useState(0);
  const loader = useRef<SheetLoader>(undefined);

  useEffect(() => {
    const visit = new AbortController();
    // Before the sheet is stored, since the cache evicts what the history lacks.
    const remember = lruMemoize((plot: Plot) =>
      dispatch(plotViewed({plot, viewedAt: clock.now().toISOString()})),
    );

    sheetCacheOf(storage)
      .read(cadastralRef)
      .then(copy => {
        if (copy && !visit.signal.aborted) {
          remember(copy.sheet.plot);
        }
        startTransition(() => setKept(copy));
      });

    if (isOnline) {
      setRefusal(undefined);
      loader.current = dispatch(
        createSheetLoader(cadastralRef, visit.signal, sheet => {
          remember(sheet.plot);
          startTransition(() => setLive(sheet));
        }),
      );
      loader.current
        .load()
        .catch(error => visit.signal.aborted || setRefusal(toFailure(error)));
    }
    return () => visit.abort();
  }, [attempt, cadastralRef, clock, dispatch, isOnline, rights, storage]);

  useEffect(() => {
    track('sheet_opened');
  }, [track]);

  const cause = isOnline ? refusal : OFFLINE;
  const failure = kept === undefined ? undefined : cause;
  const sheet = live ? mergeSheets(kept?.sheet, live) : kept?.sheet;
  const plot = sheet?.plot ?? knownPlot;

  const sections =
    plot &&
    showSections(plot, sheet?.sections, {
      isPro,
      isCutOff: !!failure,
      hasAnswer: !!live,
    });

  const troubleWith = (name: SectionName): Trouble | undefined => {
    const fresh = live?.sections[name];
    if (failure) {
      return sections && isAnswered(sections[name]) ? undefined : 'notStored';
    }
    if (fresh?.status === 'unavailable') {
      return 'failed';
    }
    return fresh && isPartial(fresh) ? 'partial' : undefined;
  };

  return {
    sheet: sections && {plot, sections},
    failure,
    storedAt: kept?.fetchedAt,
    troubleWith,
    reload: () => setAttempt(attempt + 1),
    retrySection: useCallback((name: SectionName) => {
      loader.current?.loadSection(name);
    }, []),
  };
};
