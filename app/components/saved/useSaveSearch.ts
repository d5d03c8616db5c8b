import type {SearchRequest} from '@lopin/domain/search';
import {useTranslation} from 'react-i18next';
import {useSignInGate} from '../../auth/useSignInGate';
import {savedApi} from '../../services/api/savedApi';
import {showToast} from '../../ui/Toasts';
import {useSavedChange} from './useSavedChange';

export const useSaveSearch = () => {
  const {t} = useTranslation('saved');
  const {requireSignIn} = useSignInGate();
  const {attempt, isBusy, error, blockedReason} = useSavedChange();
  const [saveSearch] = savedApi.useSaveSearchMutation();

  return {
    isBusy,
    error,
    blockedReason,
    /** Comes before asking for a name: iOS shows one sheet at a time. */
    signIn: () => requireSignIn('save'),
    save: async (name: string, request: SearchRequest) => {
      const isSaved = await attempt(saveSearch({...request, name}));
      if (isSaved) {
        showToast(t('searches.saved'));
      }
      return isSaved;
    },
  };
};
