import {useTranslation} from 'react-i18next';
import {useDevice} from '../services/device/useDevice';
import {showToast} from '../ui/Toasts';

export const useOpenLink = () => {
  const {t} = useTranslation();
  const {openUrl} = useDevice();
  return (url: string) => openUrl(url).catch(() => showToast(t('linkFailed')));
};
