import type {Point} from '@lopin/domain/geo';
import type {Place} from '@lopin/domain/places';
import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {usePlaceSuggestions} from '../../common/usePlaceSuggestions';
import {useAppNavigation} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {draftChanged, type Origin} from '../../redux/searchDraftSlice';
import type {MapHandle} from '../../services/device/MapView';
import {useDevice} from '../../services/device/useDevice';
import {townAround} from '../map/framing';

const textOf = (origin: Origin | null) =>
  origin?.kind === 'place' ? origin.label : '';

export const useOriginPicker = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {location} = useDevice();
  const map = useRef<MapHandle>(null);
  const drafted = useAppSelector(state => state.searchDraft.origin);
  const [origin, setOrigin] = useState(drafted);
  const [text, setText] = useState(textOf(drafted));
  const [locating, setLocating] = useState<'busy' | 'denied' | 'unavailable'>();
  const suggestions = usePlaceSuggestions(text === textOf(origin) ? '' : text);

  const choose = (chosen: Origin) => {
    Keyboard.dismiss();
    setOrigin(chosen);
    setText(textOf(chosen));
    setLocating(undefined);
    if (chosen.kind !== 'point') {
      map.current?.show(townAround(chosen.point));
    }
  };

  const handleLocate = async () => {
    setLocating('busy');
    const result = await location.locate();
    if (result.status === 'found') {
      choose({kind: 'position', point: result.point});
    } else {
      setLocating(result.status);
    }
  };

  return {
    map,
    origin,
    text,
    locating,
    suggestions,
    handleLocate,
    handleType: setText,
    handleSettings: location.openSettings,
    handleTap: (point: Point) => choose({kind: 'point', point}),
    handlePick: ({label, point}: Place) =>
      choose({kind: 'place', label, point}),
    handleConfirm: () => {
      dispatch(draftChanged({origin}));
      navigation.goBack();
    },
  };
};
