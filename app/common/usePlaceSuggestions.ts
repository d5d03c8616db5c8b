import {isOnMap, type PlacesQuery} from '@lopin/domain/places';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFailureText} from '../i18n/useFailureText';
import {placesApi} from '../services/api/placesApi';

const TYPING_PAUSE_MS = 180;

/** Suggestions for what is being typed, and a sentence when there is something to explain. */
export const usePlaceSuggestions = (
  text: string,
  options: Omit<PlacesQuery, 'q'> = {},
) => {
  const {t} = useTranslation();
  const failureText = useFailureText();
  const typed = text.trim();
  const [q, setQ] = useState(typed);

  useEffect(() => {
    const timer = setTimeout(() => setQ(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const {data, error, isFetching} = placesApi.usePlacesQuery(
    {...options, q},
    {skip: !q, refetchOnMountOrArgChange: true},
  );
  const isSearching = !!typed && (isFetching || q !== typed);
  const places = (typed && q && !error && data?.items.filter(isOnMap)) || [];

  const explain = () => {
    if (error) {
      return failureText(error);
    }
    if (data?.notice) {
      return t(`places.${data.notice}`);
    }
    return places.length === 0 && typed.length > 2 ? t('places.none') : null;
  };

  return {
    places,
    isSearching,
    message: typed && !isSearching ? explain() : null,
  };
};

export type Suggestions = ReturnType<typeof usePlaceSuggestions>;
