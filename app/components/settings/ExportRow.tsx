import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFailureText} from '../../i18n/useFailureText';
import {accountApi} from '../../services/api/accountApi';
import {useDevice} from '../../services/device/useDevice';
import Banner from '../../ui/Banner';
import ListRow from '../../ui/ListRow';
import Spinner from '../../ui/Spinner';

const ExportRow = () => {
  const {t} = useTranslation('settings');
  const {sharing} = useDevice();
  const failureText = useFailureText();
  const [exportData, {isLoading}] = accountApi.useExportDataMutation();
  const [failure, setFailure] = useState<unknown>();

  const handleExport = async () => {
    setFailure(undefined);
    try {
      const json = JSON.stringify(await exportData().unwrap(), null, 2);
      await sharing.shareFile({
        name: t('exportFile'),
        mimeType: 'application/json',
        bytes: new TextEncoder().encode(json),
      });
    } catch (error) {
      setFailure(error);
    }
  };

  return (
    <>
      <ListRow
        icon="tray-arrow-down"
        label={t('export')}
        trailing={isLoading ? <Spinner /> : undefined}
        disabled={isLoading}
        onPress={handleExport}
      />
      {!!failure && <Banner tone="danger" message={failureText(failure)} />}
    </>
  );
};

export default ExportRow;
