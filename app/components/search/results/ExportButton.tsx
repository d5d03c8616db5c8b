import type {SearchRow} from '@lopin/domain/searchAnswer';
import {toDay} from '@lopin/domain/wire';
import {useTranslation} from 'react-i18next';
import {useIsPro} from '../../../auth/useIsPro';
import {useAppNavigation} from '../../../navigation/routes';
import {useDevice} from '../../../services/device/useDevice';
import IconButton from '../../../ui/IconButton';
import {showToast} from '../../../ui/Toasts';
import {resultsCsv} from './resultsCsv';

type Props = {rows: SearchRow[]};

const ExportButton = ({rows}: Props) => {
  const {t} = useTranslation('search');
  const navigation = useAppNavigation();
  const {sharing, clock} = useDevice();
  const isPro = useIsPro();

  const handleExport = () =>
    sharing
      .shareFile({
        name: `${t('csv.file')}-${toDay(clock.now())}.csv`,
        mimeType: 'text/csv',
        bytes: new TextEncoder().encode(resultsCsv(rows, t)),
      })
      .catch(() => showToast(t('csv.failed')));

  return (
    <IconButton
      icon="tray-arrow-down"
      label={t('csv.export')}
      disabled={rows.length === 0}
      onPress={
        isPro
          ? handleExport
          : () => navigation.navigate('Paywall', {feature: 'export'})
      }
    />
  );
};

export default ExportButton;
