import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {signOut} from '../../auth/signOut';
import {useUser} from '../../auth/useUser';
import Screen from '../../common/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {decideConsent} from '../../redux/consentSlice';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {clearSheetCache} from '../../services/storage/sheetCache';
import ListRow from '../../ui/ListRow';
import SwitchRow from '../../ui/SwitchRow';
import Text from '../../ui/Text';
import {showToast} from '../../ui/Toasts';
import AccountBox from './AccountBox';
import DeleteAccountSheet from './DeleteAccountSheet';
import ExportRow from './ExportRow';
import LanguageRow from './LanguageRow';
import PlanRows from './PlanRows';
import RowGroup from './RowGroup';

const LEGAL_PAGES = [
  {page: 'credits', icon: 'database-outline'},
  {page: 'privacy', icon: 'shield-check-outline'},
  {page: 'terms', icon: 'file-document-outline'},
] as const;

const SettingsScreen = ({navigation}: ScreenProps<'Settings'>) => {
  const {t} = useTranslation(['settings', 'legal', 'common']);
  const dispatch = useAppDispatch();
  const user = useUser();
  const analytics = useAppSelector(state => !!state.consent.record?.analytics);
  const [isDeleting, setIsDeleting] = useState(false);

  const handleClearCache = () =>
    dispatch(clearSheetCache()).then(
      () => showToast(t('cacheCleared')),
      () => showToast(t('common:failure.unexpected')),
    );
  const handleSignOut = () => {
    dispatch(signOut());
    showToast(t('signedOut'));
  };

  return (
    <Screen title={t('common:tabs.Settings')} tab="Settings" scrolls>
      <AccountBox user={user} />
      <RowGroup title={t('groups.plan')}>
        <PlanRows hasEverSubscribed={!!user?.proUntil} />
      </RowGroup>
      <RowGroup title={t('groups.phone')}>
        <LanguageRow />
        <SwitchRow
          icon="chart-box-outline"
          label={t('analytics')}
          detail={t('analyticsDetail')}
          isOn={analytics}
          onChange={isOn => dispatch(decideConsent(isOn))}
        />
        <ListRow
          icon="broom"
          label={t('clearCache')}
          detail={t('clearCacheDetail')}
          trailing={null}
          onPress={handleClearCache}
        />
      </RowGroup>
      <RowGroup title={t('groups.about')}>
        {LEGAL_PAGES.map(({page, icon}) => (
          <ListRow
            key={page}
            icon={icon}
            label={t(`legal:${page}.title`)}
            onPress={() => navigation.navigate('Legal', {page})}
          />
        ))}
      </RowGroup>
      {user && (
        <RowGroup title={t('groups.account')}>
          <ExportRow />
          <ListRow
            icon="logout"
            label={t('signOut')}
            trailing={null}
            onPress={handleSignOut}
          />
          <ListRow
            icon="account-remove-outline"
            label={t('deleteAccount')}
            isDestructive
            onPress={() => setIsDeleting(true)}
          />
        </RowGroup>
      )}
      <Text variant="caption" color="muted">
        {t('legal:credits.notAffiliated')}
      </Text>
      <DeleteAccountSheet
        isVisible={isDeleting}
        onClose={() => setIsDeleting(false)}
      />
    </Screen>
  );
};

export default SettingsScreen;
