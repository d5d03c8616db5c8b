import {
  PURCHASE_RETENTION_YEARS,
  SESSION_IDLE_DAYS,
} from '@lopin/domain/account';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Screen from '../../common/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {MAX_RECENT_PLOTS} from '../../redux/recentSlice';
import {useDevice} from '../../services/device/useDevice';
import {space} from '../../styles/tokens';
import LinkText from '../../ui/LinkText';
import Text from '../../ui/Text';
import Credits from './Credits';

/** The notices quote the code's own figures, so that they stay true of it. */
const FIGURES = {
  years: PURCHASE_RETENTION_YEARS,
  idleDays: SESSION_IDLE_DAYS,
  recent: MAX_RECENT_PLOTS,
};
const COMPLAINTS_URL = 'https://www.cnil.fr/fr/plaintes';

const LegalScreen = ({route}: ScreenProps<'Legal'>) => {
  const {t} = useTranslation(['legal', 'settings']);
  const {billing} = useDevice();
  const {page} = route.params;
  const sections = t(`${page}.sections`, {...FIGURES, returnObjects: true});

  return (
    <Screen title={t(`${page}.title`)} scrolls>
      {page === 'credits' && <Credits />}
      {sections.map(({title, text}) => (
        <View key={title} style={styles.section}>
          <Text variant="strong" role="heading">
            {title}
          </Text>
          <Text color="muted">{text}</Text>
        </View>
      ))}
      {page === 'privacy' && (
        <LinkText label={t('privacy.complain')} url={COMPLAINTS_URL} />
      )}
      {page === 'terms' && (
        <LinkText label={t('settings:plan.manage')} url={billing.manageUrl} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  section: {gap: space.xs, marginTop: space.xs},
});

export default LegalScreen;
