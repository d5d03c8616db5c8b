import {RESULT_CAPS} from '@lopin/domain/search';
import type {SearchAnswer} from '@lopin/domain/searchAnswer';
import {useTranslation} from 'react-i18next';
import {useFailureText} from '../../../i18n/useFailureText';
import {useAppNavigation} from '../../../navigation/routes';
import Banner from '../../../ui/Banner';
import type {Results} from './useResults';

type Props = {answer: SearchAnswer; results: Results};

/** Says what the rows leave out, and how to get it. */
const Notices = ({answer: {coverage, truncated, cap}, results}: Props) => {
  const {t} = useTranslation(['search', 'common']);
  const navigation = useAppNavigation();
  const failureText = useFailureText();
  const {ready, total, failed, complete} = coverage;
  const retry = {label: t('common:retry'), onPress: results.askAgain};
  const raiseCap = {
    label: t('notices.raiseCap', {cap: RESULT_CAPS.pro}),
    onPress: () => navigation.navigate('Paywall', {feature: 'moreResults'}),
  };

  return (
    <>
      {!!results.error && (
        <Banner
          tone="danger"
          message={failureText(results.error)}
          action={retry}
        />
      )}
      {failed.length > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message={t('notices.failed', {
            names: failed.map(({name}) => name).join(', '),
          })}
          action={results.isFinal ? retry : undefined}
        />
      )}
      {results.isFinal && !complete && ready + failed.length < total && (
        <Banner
          tone="info"
          message={t('notices.partial', {ready, total})}
          action={{label: t('notices.further'), onPress: results.askAgain}}
        />
      )}
      {results.isFinal && truncated && (
        <Banner
          message={t('notices.truncated', {cap})}
          action={cap < RESULT_CAPS.pro ? raiseCap : undefined}
        />
      )}
    </>
  );
};

export default Notices;
