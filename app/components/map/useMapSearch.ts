import {centreOf, type Point} from '@lopin/domain/geo';
import {MAX_QUERY_LENGTH} from '@lopin/domain/limits';
import type {Place} from '@lopin/domain/places';
import {useEffect, useRef, useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform, type TextInput} from 'react-native';
import {usePlaceSuggestions} from '../../common/usePlaceSuggestions';
import {useAppNavigation, type Routes} from '../../navigation/routes';
import type {Viewport} from '../../services/device/MapView';

export type MapSearchOptions = {
  /** Another screen's wish to search by hand. */
  request: Routes['Map'];
  viewport: RefObject<Viewport | null>;
  onPick: (place: Place) => void;
};

const LINK = /\b(https?:\/\/|www\.)\S+\.\S/i;
// Farther out, the middle of the screen says nothing about what the user wants.
const MIN_RANKING_ZOOM = 9;

/** Rounded to about 10 km: enough to rank addresses, too little to tell where the user is. */
const roughCentre = (viewport: Viewport | null): Point | undefined => {
  if (!viewport || viewport.zoom < MIN_RANKING_ZOOM) {
    return undefined;
  }
  const {lat, lon} = centreOf(viewport.bounds);
  return {lat: Number(lat.toFixed(1)), lon: Number(lon.toFixed(1))};
};

export const useMapSearch = ({request, viewport, onPick}: MapSearchOptions) => {
  const {t} = useTranslation('map');
  const navigation = useAppNavigation();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [isOpen, setIsOpen] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [near, setNear] = useState<Point>();

  const isLink = LINK.test(text);
  const isTooLong = !isLink && text.length > MAX_QUERY_LENGTH;
  const found = usePlaceSuggestions(
    isOpen && !isLink && !isTooLong ? text : '',
    near,
  );

  useEffect(() => {
    if (request?.typed !== undefined) {
      setText(request.typed);
      setIsOpen(true);
      input.current?.focus();
    }
  }, [request]);

  const handleClose = () => {
    setIsOpen(false);
    setIsSubmitted(false);
    input.current?.blur();
  };

  // Otherwise Android's back button leaves the app with the suggestions still open.
  useEffect(() => {
    if (isOpen && Platform.OS === 'android') {
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        handleClose();
        return navigation.isFocused();
      });
      return () => back.remove();
    }
  }, [isOpen, navigation]);

  const handlePick = (place: Place) => {
    setText(place.label);
    handleClose();
    onPick(place);
  };

  // "Search" may be pressed before the suggestions for the last letters are in.
  useEffect(() => {
    const [first, second] = found.places;
    if (isSubmitted && !found.isSearching && first) {
      // Namesakes and look-alike references are the user's to choose between.
      if (first.kind === 'address' || first.kind !== second?.kind) {
        handlePick(first);
      }
    }
  });

  const openListing = (shared: string) => {
    setText('');
    handleClose();
    navigation.navigate('ShareIntake', {listing: shared ? {text: shared} : {}});
  };

  return {
    input,
    text,
    isOpen,
    offersListing: isLink || !text.trim(),
    suggestions: isTooLong
      ? {...found, message: t('search.tooLong', {max: MAX_QUERY_LENGTH})}
      : found,
    handleClose,
    handlePick,
    handleListing: () => openListing(text.trim()),
    handleFocus: () => {
      setNear(roughCentre(viewport.current));
      setIsOpen(true);
    },
    handleChange: (next: string) => {
      // Typing changes one character at a time; a paste changes many.
      const isTyped =
        text.startsWith(next.slice(0, -1)) ||
        Math.abs(next.length - text.length) === 1;
      setIsSubmitted(false);
      if (LINK.test(next) && !isTyped) {
        openListing(next);
      } else {
        setText(next);
      }
    },
    handleSubmit: () => (isLink ? openListing(text) : setIsSubmitted(true)),
  };
};
