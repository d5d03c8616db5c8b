import type {ListingAnswer, ListingRequest} from '@lopin/domain/listing';
import {useEffect, useEffectEvent, useState} from 'react';
import type {ApiFailure} from '../../services/api/failure';
import {listingsApi} from '../../services/api/listingsApi';

/** Some ten minutes: the largest cities load in less. */
const MAX_WAITS = 40;

type Attempt = {request: ListingRequest; waits: number; failure?: ApiFailure};

/** Sends a listing to the server, and again for as long as its town is loading. */
export const useListingResolver = (
  first: ListingRequest | null,
  onAnswer: (answer: ListingAnswer) => void,
) => {
  const [resolveListing] = listingsApi.useResolveListingMutation();
  const [attempt, setAttempt] = useState<Attempt | null>(
    first && {request: first, waits: 0},
  );
  const handleAnswer = useEffectEvent(onAnswer);

  useEffect(() => {
    if (!attempt || attempt.failure) {
      return undefined;
    }
    const {request, waits} = attempt;
    const call = resolveListing(request);
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout>;

    call.then(({data, error}) => {
      const failure = error as ApiFailure;
      if (!isCurrent) {
        return;
      }
      if (data) {
        setAttempt(null);
        handleAnswer(data);
      } else if (failure.code === 'still_loading' && waits < MAX_WAITS) {
        timer = setTimeout(
          () => setAttempt({request, waits: waits + 1}),
          (failure.retryAfterS ?? 1) * 1000,
        );
      } else {
        setAttempt({request, waits, failure});
      }
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
      call.abort();
    };
  }, [attempt, resolveListing]);

  const send = (request: ListingRequest) => setAttempt({request, waits: 0});
  const isBusy = !!attempt && !attempt.failure;
  return {
    send,
    retry: () => attempt && send(attempt.request),
    isBusy,
    isLoadingTown: isBusy && attempt.waits > 0,
    failure: attempt?.failure,
  };
};
