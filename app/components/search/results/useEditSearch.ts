import type {SearchRequest} from '@lopin/domain/search';
import {useTranslation} from 'react-i18next';
import {useOpenTab} from '../../../common/BottomBar';
import {useAppNavigation} from '../../../navigation/routes';
import {useAppDispatch} from '../../../redux/hooks';
import {draftChanged, draftReset} from '../../../redux/searchDraftSlice';
import type {Action} from '../../../ui/Banner';
import {draftOf} from '../builder/readDraft';

/** Leads to the form, filled with this search even when it came from Saved. */
export const useEditSearch = (request: SearchRequest): Action => {
  const {t} = useTranslation('search');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  return {
    label: t('results.edit'),
    onPress: () => {
      if (navigation.getState().routes.at(-2)?.name === 'Search') {
        navigation.goBack();
        return;
      }
      dispatch(draftReset());
      dispatch(draftChanged(draftOf(request)));
      openTab('Search');
    },
  };
};
