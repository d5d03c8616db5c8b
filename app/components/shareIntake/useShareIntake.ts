import {MAX_SHARE_BODY_BYTES} from '@lopin/domain/limits';
import type {ListingAnswer, ListingFacts} from '@lopin/domain/listing';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {useTrack} from '../../common/useTrack';
import {useAppNavigation} from '../../navigation/routes';
import type {SharedListing} from '../../services/device/Device';
import {draftOf, readDraft, type FactsDraft} from './factsDraft';
import {useListingResolver} from './useListingResolver';

/** Quotes and accents take two bytes each on the wire. A listing's data comes well before this. */
const MAX_PAGE_LENGTH = MAX_SHARE_BODY_BYTES / 2;

const requestOf = ({url, text, html}: SharedListing) =>
  url || text || html
    ? {url, text, html: html?.slice(0, MAX_PAGE_LENGTH)}
    : null;

export const useShareIntake = (listing: SharedListing) => {
  const navigation = useAppNavigation();
  const track = useTrack();
  const [shared] = useState(() => requestOf(listing));
  const [step, setStep] = useState<'locating' | 'candidates' | 'form'>(
    shared ? 'locating' : 'form',
  );
  const [answer, setAnswer] = useState<ListingAnswer>();
  // A pasted text completes the share, and not a text pasted before it.
  const [sharedFacts, setSharedFacts] = useState<ListingFacts>({});
  const [draft, setDraft] = useState(() => draftOf({}));
  const [hasTyped, setHasTyped] = useState(false);
  const [showsFaults, setShowsFaults] = useState(false);

  useEffect(() => {
    if (shared) {
      track('listing_shared');
    }
  }, [shared, track]);

  const resolver = useListingResolver(shared, next => {
    const [first, ...others] = next.candidates;
    if (next.outcome === 'match' && first) {
      const {cadastralRef, plot} = first;
      if (others.length === 0) {
        navigation.replace('PlotSheet', {cadastralRef, plot});
        return;
      }
      const otherCandidates = others.length;
      navigation.push('PlotSheet', {cadastralRef, plot, otherCandidates});
    }
    if (step === 'locating') {
      setSharedFacts(next.facts);
    }
    setAnswer(next);
    setDraft(draftOf(next.facts, draft));
    setShowsFaults(false);
    setStep(first ? 'candidates' : 'form');
  });

  const known = draft.mode === 'paste' ? sharedFacts : (answer?.facts ?? {});
  const {request, faults} = readDraft(draft, known);

  return {
    ...resolver,
    step,
    answer,
    draft,
    faults: showsFaults ? faults : {},
    hasTyped,
    change: (changes: Partial<FactsDraft>) => {
      setDraft(current => ({...current, ...changes}));
      setHasTyped(had => had || !changes.mode);
    },
    refine: () => setStep('form'),
    stepBack: answer?.candidates.length
      ? () => setStep('candidates')
      : undefined,
    submit: () => {
      setShowsFaults(true);
      Keyboard.dismiss();
      if (Object.keys(faults).length === 0) {
        resolver.send(request);
      }
    },
    searchManually: () =>
      navigation.popTo('Map', {
        typed:
          answer?.unplacedAddress ??
          `${answer?.facts.address ?? ''} ${draft.town}`.trim(),
      }),
  };
};
