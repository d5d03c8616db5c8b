import {useTranslation} from 'react-i18next';
import Screen from '../../common/Screen';
import {useIsOnline} from '../../redux/hooks';
import Banner from '../../ui/Banner';
import Button from '../../ui/Button';
import AreaModes from './builder/AreaModes';
import CertificateFilters from './builder/CertificateFilters';
import FormSection from './builder/FormSection';
import MunicipalityPicker from './builder/MunicipalityPicker';
import PlotFilters from './builder/PlotFilters';
import {useSearchForm} from './builder/useSearchForm';
import ZoneFields from './builder/ZoneFields';

const SearchScreen = () => {
  const {t} = useTranslation(['search', 'common']);
  const isOnline = useIsOnline();
  const form = useSearchForm();
  return (
    <Screen
      tab="Search"
      title={t('common:tabs.Search')}
      scrolls
      scrollRef={form.scroll}
      actions={
        <Button variant="plain" label={t('reset')} onPress={form.handleReset} />
      }
      footer={
        <>
          {!isOnline && (
            <Banner icon="cloud-off-outline" message={t('offline')} />
          )}
          <Button
            icon="magnify"
            label={t('run')}
            disabled={!isOnline}
            onPress={form.handleRun}
          />
        </>
      }>
      <FormSection title={t('where.title')}>
        <AreaModes form={form} />
        {form.draft.areaMode === 'municipalities' ? (
          <MunicipalityPicker form={form} />
        ) : (
          <ZoneFields form={form} />
        )}
      </FormSection>
      <PlotFilters form={form} />
      <CertificateFilters form={form} />
    </Screen>
  );
};

export default SearchScreen;
