import {proFeatureOfSearch, type SearchRequest} from '@lopin/domain/search';
import {useEffect, useRef} from 'react';
import {useIsPro} from '../../../auth/useIsPro';
import {useTrack} from '../../../common/useTrack';
import {failureCode} from '../../../services/api/failure';
import {searchApi, type Question} from '../../../services/api/searchApi';

// Short while the answer changes; a large city's certificates can then take minutes.
const PAUSE_MS = {first: 200, longest: 5000};

/** Asks again until the answer is final. */
const useAnswer = (question: Question, skip: boolean) => {
  const query = searchApi.useSearchQuery(question, {skip});
  const {isFetching, requestId, refetch} = query;
  const answer = skip ? undefined : query.currentData;
  const goesOn = query.error
    ? failureCode(query.error) === 'still_loading'
    : answer?.coverage.final === false;

  const pauseMs = useRef(PAUSE_MS.first);
  useEffect(() => {
    pauseMs.current = PAUSE_MS.first;
  }, [answer]);

  useEffect(() => {
    if (!goesOn || isFetching) {
      return undefined;
    }
    const timer = setTimeout(refetch, pauseMs.current);
    pauseMs.current = Math.min(1.5 * pauseMs.current, PAUSE_MS.longest);
    return () => clearTimeout(timer);
  }, [goesOn, isFetching, requestId, refetch]);

  const isSearching = isFetching || goesOn;
  return {
    answer,
    error: isSearching ? undefined : query.error,
    isSearching,
    /** Until then, the rows are only those found so far. */
    isFinal: !isFetching && answer?.coverage.final === true,
    askAgain: refetch,
  };
};

/** The rows first, which need few sources; then their addresses and ratings, if they lack them. */
export const useResults = (request: SearchRequest) => {
  const track = useTrack();
  const isPro = useIsPro();
  const feature = proFeatureOfSearch(request);
  const isLocked = feature !== null && !isPro;
  const rows = useAnswer({request, isPro}, isLocked);
  const lacksDetails = rows.isFinal && !rows.answer?.coverage.detailed;
  const details = useAnswer({request, isPro, load: 'details'}, !lacksDetails);

  useEffect(() => {
    track('search_run');
  }, [track]);

  const isRefused = failureCode(rows.error) === 'pro_required';
  const lockedFeature = isLocked || isRefused ? feature : null;
  const found = lockedFeature ? undefined : rows.answer;
  return {
    ...rows,
    answer: found && {...(details.answer ?? found), coverage: found.coverage},
    lockedFeature,
    missingDetails:
      lacksDetails && !details.answer?.coverage.detailed ? details : null,
  };
};

export type Results = ReturnType<typeof useResults>;
