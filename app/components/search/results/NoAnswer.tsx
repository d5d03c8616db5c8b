import type {SearchRequest} from '@lopin/domain/search';
import {useTranslation} from 'react-i18next';
import {useFailureText} from '../../../i18n/useFailureText';
import {useAppNavigation} from '../../../navigation/routes';
import {failureCode} from '../../../services/api/failure';
import EmptyState from '../../../ui/EmptyState';
import SkeletonCards from '../../../ui/SkeletonCards';
import {useEditSearch} from './useEditSearch';
import type {Results} from './useResults';

type Props = {request: SearchRequest; results: Results};

/** Refusals that asking again would not change. */
const REFUSALS = [
  'no_roads',
  'far_from_roads',
  'unknown_municipality',
] as const;

/** Stands where the rows would: a search that is locked, on its way, refused or failed. */
const NoAnswer = ({request, results}: Props) => {
  const {t} = useTranslation(['search', 'common']);
  const navigation = useAppNavigation();
  const failureText = useFailureText();
  const edit = useEditSearch(request);
  const {lockedFeature: feature, error} = results;

  if (feature) {
    return (
      <EmptyState
        icon="lock-outline"
        title={t('results.locked')}
        message={t('results.lockedDetail')}
        action={{
          label: t('results.unlock'),
          onPress: () => navigation.navigate('Paywall', {feature}),
        }}
      />
    );
  }
  if (!error) {
    return <SkeletonCards />;
  }
  const refusal = REFUSALS.find(code => code === failureCode(error));
  return refusal ? (
    <EmptyState
      icon="map-marker-off-outline"
      title={t(`refusals.${refusal}.title`)}
      message={t(`refusals.${refusal}.advice`)}
      action={edit}
    />
  ) : (
    <EmptyState
      icon="cloud-off-outline"
      title={t('results.failed')}
      message={failureText(error)}
      action={{label: t('common:retry'), onPress: results.askAgain}}
    />
  );
};

export default NoAnswer;
