import {proFeatureOfSearch, type SearchRequest} from '@lopin/domain/search';
import {useEffect, useState} from 'react';
import {useIsPro} from '../../../auth/useIsPro';
import {useTrack} from '../../../common/useTrack';
import {failureCode} from '../../../services/api/failure';
import {searchApi} from '../../../services/api/searchApi';

// Short, since the server itself holds each request while it works.
const PAUSE_BETWEEN_ASKS_MS = 400;

/** Runs a search, and asks again until its answer is final. */
export const useResults = (request: SearchRequest) => {
  const track = useTrack();
  const isPro = useIsPro();
  const [withDetails, setWithDetails] = useState(false);
  const feature = proFeatureOfSearch(request);
  const isLocked = feature !== null && !isPro;
  const {currentData, error, isFetching, requestId, refetch} =
    searchApi.useSearchQuery({request, withDetails, isPro}, {skip: isLocked});

  const code = failureCode(error);
  const goesOn = error
    ? code === 'still_loading'
    : currentData?.coverage.final === false;
  const isSearching = isFetching || goesOn;

  useEffect(() => {
    const timer =
      goesOn && !isFetching && !isLocked
        ? setTimeout(refetch, PAUSE_BETWEEN_ASKS_MS)
        : undefined;
    return () => clearTimeout(timer);
  }, [goesOn, isFetching, isLocked, requestId, refetch]);

  useEffect(() => {
    track('search_run');
  }, [track]);

  const lockedFeature = isLocked || code === 'pro_required' ? feature : null;
  return {
    answer: lockedFeature ? undefined : currentData,
    error: isSearching ? undefined : error,
    lockedFeature,
    isSearching,
    /** Until then, the rows are only those found so far. */
    isFinal: !isFetching && currentData?.coverage.final === true,
    askAgain: refetch,
    loadDetails: () => (withDetails ? refetch() : setWithDetails(true)),
  };
};

export type Results = ReturnType<typeof useResults>;
