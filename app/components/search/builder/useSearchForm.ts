import {
  DISTANCE_KM,
  MAX_MUNICIPALITIES,
  MINUTES,
  type SearchField,
} from '@lopin/domain/search';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, type LayoutChangeEvent, type ScrollView} from 'react-native';
import {useIsPro} from '../../../auth/useIsPro';
import {useWithPro} from '../../../common/useWithPro';
import {useFormat} from '../../../i18n/useLanguage';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {
  draftChanged,
  draftReset,
  type SearchDraft,
  type TypedField,
} from '../../../redux/searchDraftSlice';
import {showToast} from '../../../ui/Toasts';
import {useSavedSearch} from '../useSavedSearch';
import {readDraft} from './readDraft';

export const useSearchForm = () => {
  const {t} = useTranslation(['search', 'common']);
  const format = useFormat();
  const dispatch = useAppDispatch();
  const withPro = useWithPro();
  const isPro = useIsPro();
  const {run} = useSavedSearch();
  const draft = useAppSelector(state => state.searchDraft);
  // A half-typed range is often reversed, so faults wait for a first try.
  const [wasTried, setWasTried] = useState(false);
  const scroll = useRef<ScrollView>(null);
  const filtersTop = useRef(0);

  const {request, faults} = readDraft(draft);
  const faultyFields = Object.keys(faults);
  const change = (fields: Partial<SearchDraft>) =>
    dispatch(draftChanged(fields));

  const faultOf = (field: SearchField) => {
    const code = faults[field];
    const {min, max} = field === 'minutes' ? MINUTES : DISTANCE_KM;
    const limits = {
      min: format.number(min),
      max,
      towns: MAX_MUNICIPALITIES.pro,
    };
    return wasTried && code ? t(`faults.${code}`, limits) : undefined;
  };

  const handleRun = () => {
    Keyboard.dismiss();
    setWasTried(faultyFields.length > 0);
    if (faultyFields.length === 0) {
      run(request);
      return;
    }
    const isAreaSound = faultyFields.every(name => name.startsWith('filters'));
    scroll.current?.scrollTo({y: isAreaSound ? filtersTop.current : 0});
  };

  const handleReset = () => {
    dispatch(draftReset());
    setWasTried(false);
    showToast(t('wasReset'), {
      label: t('common:undo'),
      onPress: () => change(draft),
    });
  };

  return {
    draft,
    isPro,
    scroll,
    faultOf,
    change,
    type: (name: TypedField, text: string) =>
      change({typed: {...draft.typed, [name]: text}}),
    withPro,
    handleRun,
    handleReset,
    handleFiltersLayout: ({nativeEvent}: LayoutChangeEvent) => {
      filtersTop.current = nativeEvent.layout.y;
    },
  };
};

export type SearchForm = ReturnType<typeof useSearchForm>;
