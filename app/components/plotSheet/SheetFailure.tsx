import {useTranslation} from 'react-i18next';
import {useFailureText} from '../../i18n/useFailureText';
import {useFormat} from '../../i18n/useLanguage';
import {useIsOnline} from '../../redux/hooks';
import type {ApiFailure} from '../../services/api/failure';
import Banner from '../../ui/Banner';
import EmptyState from '../../ui/EmptyState';

type Props = {
  failure: ApiFailure;
  /** When the copy on screen was stored, if there is one. */
  storedAt?: string;
  fillsScreen: boolean;
  onRetry: () => void;
};

/** Why the server's sheet is not the one on screen. */
const SheetFailure = ({failure, storedAt, fillsScreen, onRetry}: Props) => {
  const {t} = useTranslation(['sheet', 'common']);
  const format = useFormat();
  const failureText = useFailureText();
  const isOnline = useIsOnline();

  const isCutOff = failure.code === 'unreachable';
  const isGone = !isCutOff && failure.status === 404;
  const reason = isGone
    ? t('common:places.refNotOnPlan')
    : failureText(failure);
  const icon = isGone ? 'map-marker-question-outline' : 'cloud-off-outline';
  const action =
    isOnline && !isGone
      ? {label: t('common:retry'), onPress: onRetry}
      : undefined;

  if (fillsScreen) {
    const title = t(isGone ? 'notFound' : 'notOpened');
    return (
      <EmptyState icon={icon} title={title} message={reason} action={action} />
    );
  }
  const message = storedAt
    ? t(isCutOff ? 'offline' : 'outdated', {
        date: format.date(storedAt),
        reason,
      })
    : reason;
  return (
    <Banner tone="warning" icon={icon} message={message} action={action} />
  );
};

export default SheetFailure;
