import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../redux/hooks';
import {failureCode} from '../services/api/failure';

/** Words the failures that any request can meet. */
export const useFailureText = () => {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return useCallback(
    (error: unknown): string => {
      switch (failureCode(error)) {
        case 'unreachable':
          return t(isOnline ? 'failure.unreachable' : 'failure.offline');
        case 'rate_limited':
          return t('failure.rateLimited');
        case 'source_unavailable':
          return t('failure.sourceUnavailable');
        case 'still_loading':
          return t('failure.stillLoading');
        default:
          return t('failure.unexpected');
      }
    },
    [isOnline, t],
  );
};
