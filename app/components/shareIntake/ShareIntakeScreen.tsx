import {joined} from '@lopin/domain/wording/parts';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import Screen from '../../common/Screen';
import {useFailureText} from '../../i18n/useFailureText';
import type {ScreenProps} from '../../navigation/routes';
import Banner from '../../ui/Banner';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import IconButton from '../../ui/IconButton';
import Candidates from './Candidates';
import type {FieldName} from './factsDraft';
import FactsForm from './FactsForm';
import FormIntro from './FormIntro';
import LeaveGuard from './LeaveGuard';
import {useShareIntake} from './useShareIntake';

const ShareIntakeScreen = ({route}: ScreenProps<'ShareIntake'>) => {
  const {t} = useTranslation(['listing', 'common']);
  const failureText = useFailureText();
  const intake = useShareIntake(route.params.listing);
  const {step, answer, failure} = intake;
  const scrollRef = useRef<ScrollView>(null);

  // Each answer is explained at the top of the form.
  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0});
  }, [answer]);

  const manualSearch = (
    <Button
      variant="plain"
      icon="magnify"
      label={t('manualSearch')}
      onPress={intake.searchManually}
    />
  );

  if (step === 'form') {
    // Named here, since they may have scrolled out of sight.
    const fields = joined(
      ...Object.keys(intake.faults).map(name => t(`form.${name as FieldName}`)),
    );
    const footer = (
      <>
        {!!fields && (
          <Banner tone="danger" message={t('form.check', {fields})} />
        )}
        {failure && <Banner tone="danger" message={failureText(failure)} />}
        {intake.isLoadingTown && <Banner message={t('loadingTown')} />}
        <Button
          label={t(intake.isBusy ? 'locating' : 'form.submit')}
          isBusy={intake.isBusy}
          onPress={intake.submit}
        />
      </>
    );
    return (
      <Screen
        title={t('title')}
        scrolls
        scrollRef={scrollRef}
        footer={footer}
        actions={
          <IconButton
            icon="magnify"
            label={t('manualSearch')}
            onPress={intake.searchManually}
          />
        }>
        <FormIntro answer={answer} />
        <FactsForm
          draft={intake.draft}
          faults={intake.faults}
          onChange={intake.change}
        />
        {manualSearch}
        <LeaveGuard hasTyped={intake.hasTyped} onStepBack={intake.stepBack} />
      </Screen>
    );
  }

  return (
    <Screen title={t('title')} scrolls={!answer} footer={manualSearch}>
      {answer && <Candidates answer={answer} onRefine={intake.refine} />}
      {!answer && !failure && (
        <EmptyState
          title={t('locating')}
          message={t(intake.isLoadingTown ? 'loadingTown' : 'comparing')}
        />
      )}
      {!answer && failure && (
        <EmptyState
          icon="cloud-off-outline"
          title={t('unmatched')}
          message={failureText(failure)}
          action={{label: t('common:retry'), onPress: intake.retry}}
        />
      )}
    </Screen>
  );
};

export default ShareIntakeScreen;
