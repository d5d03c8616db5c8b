import type {SearchRow} from '@lopin/domain/searchAnswer';
import {toDay} from '@lopin/domain/wire';
import {useTranslation} from 'react-i18next';
import {useWithPro} from '../../../common/useWithPro';
import {useDevice} from '../../../services/device/useDevice';
import IconButton from '../../../ui/IconButton';
import {showToast} from '../../../ui/Toasts';
import {resultsCsv} from './resultsCsv';

type Props = {rows: SearchRow[]};

const ExportButton = ({rows}: Props) => {
  const {t} = useTranslation('search');
  const {sharing, clock} = useDevice();
  const withPro = useWithPro();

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
      onPress={() => withPro('export', handleExport)}
    />
  );
};

export default ExportButton;
