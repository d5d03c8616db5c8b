import {MAX_SAVED_PLOTS, MAX_SAVED_SEARCHES} from '@lopin/domain/limits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFailureText} from '../../i18n/useFailureText';
import {useIsOnline} from '../../redux/hooks';
import {failureCode} from '../../services/api/failure';
import {showToast} from '../../ui/Toasts';

type Change = Promise<{error?: unknown}>;

/** What every change to a saved item shares: it needs the server, and says why it failed. */
export const useSavedChange = () => {
  const {t} = useTranslation(['saved', 'common']);
  const failureText = useFailureText();
  const isOnline = useIsOnline();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<unknown>();

  const explain = (error: unknown) =>
    failureCode(error) === 'limit_reached'
      ? t('limitReached', {
          plots: MAX_SAVED_PLOTS,
          searches: MAX_SAVED_SEARCHES,
        })
      : failureText(error);

  const attempt = async (change: Change): Promise<boolean> => {
    setIsBusy(true);
    setFailure(undefined);
    const {error} = await change;
    setIsBusy(false);
    setFailure(error);
    return !error;
  };

  // The item's row is gone by now, so a failed undo is offered again in a toast.
  const offerUndo = (message: string, undo: () => Change) =>
    showToast(message, {
      label: t('common:undo'),
      onPress: async () => {
        const {error} = await undo();
        if (error) {
          offerUndo(explain(error), undo);
        }
      },
    });

  return {
    attempt,
    offerUndo,
    isBusy,
    error: failure ? explain(failure) : null,
    blockedReason: isOnline ? null : t('offline'),
  };
};
