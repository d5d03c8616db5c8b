import {PURCHASE_RETENTION_YEARS} from '@lopin/domain/account';
import {useTranslation} from 'react-i18next';
import {signOut} from '../../auth/signOut';
import {useRunningUntil} from '../../auth/useIsPro';
import {useOpenLink} from '../../common/useOpenLink';
import {useFailureText} from '../../i18n/useFailureText';
import {useAppDispatch} from '../../redux/hooks';
import {accountApi} from '../../services/api/accountApi';
import {useDevice} from '../../services/device/useDevice';
import Banner from '../../ui/Banner';
import BottomSheet from '../../ui/BottomSheet';
import Button from '../../ui/Button';
import Text from '../../ui/Text';
import {showToast} from '../../ui/Toasts';

type Props = {isVisible: boolean; onClose: () => void};

const DeleteAccountSheet = ({isVisible, onClose}: Props) => {
  const {t} = useTranslation('settings');
  const {billing} = useDevice();
  const dispatch = useAppDispatch();
  const failureText = useFailureText();
  const openLink = useOpenLink();
  const isSubscriber = useRunningUntil('proUntil') !== null;
  const hasPass = useRunningUntil('passUntil') !== null;
  const [deleteAccount, {isLoading, error}] =
    accountApi.useDeleteAccountMutation();

  const handleDelete = async () => {
    const result = await deleteAccount();
    if (!result.error) {
      onClose();
      dispatch(signOut());
      showToast(t('deletion.done'));
    }
  };

  return (
    <BottomSheet
      title={t('deletion.title')}
      isVisible={isVisible}
      onClose={onClose}>
      <Text color="muted">
        {t('deletion.message', {years: PURCHASE_RETENTION_YEARS})}
      </Text>
      {isSubscriber && (
        <Banner
          tone="warning"
          message={t('deletion.subscription')}
          action={{
            label: t('plan.manage'),
            onPress: () => openLink(billing.manageUrl),
          }}
        />
      )}
      {hasPass && <Banner tone="warning" message={t('deletion.pass')} />}
      {error && <Banner tone="danger" message={failureText(error)} />}
      <Button
        variant="danger"
        label={t('deletion.confirm')}
        isBusy={isLoading}
        onPress={handleDelete}
      />
      <Button variant="plain" label={t('deletion.keep')} onPress={onClose} />
    </BottomSheet>
  );
};

export default DeleteAccountSheet;
