import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Screen from '../../common/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {selectUser} from '../../redux/accountSlice';
import {decideConsent} from '../../redux/consentSlice';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {colors, radius, space} from '../../styles/tokens';
import Button from '../../ui/Button';
import SwitchRow from '../../ui/SwitchRow';
import Text from '../../ui/Text';
import LegalLinks from '../settings/LegalLinks';
import IntroPicture from './IntroPicture';

const OnboardingScreen = ({navigation}: ScreenProps<'Onboarding'>) => {
  const {t} = useTranslation(['onboarding', 'settings', 'account', 'common']);
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const [analytics, setAnalytics] = useState(false);

  const handleFinish = () => {
    dispatch(decideConsent(analytics));
    navigation.reset({routes: [{name: 'Map'}]});
  };

  const footer = (
    <>
      <Button label={t('common:openMap')} onPress={handleFinish} />
      {user ? (
        <Text variant="small" color="muted" style={styles.signedIn}>
          {t('signedInAs', {email: user.authSubject})}
        </Text>
      ) : (
        <Button
          variant="plain"
          label={t('account:signIn')}
          onPress={() => navigation.navigate('SignIn', {})}
        />
      )}
    </>
  );

  return (
    <Screen scrolls footer={footer}>
      <IntroPicture />
      <View style={styles.intro}>
        <Text variant="title" role="heading">
          {t('title')}
        </Text>
        <Text color="muted">{t('message')}</Text>
      </View>
      <View style={styles.privacy}>
        <View style={styles.consent}>
          <SwitchRow
            label={t('settings:analytics')}
            detail={t('settings:analyticsDetail')}
            isOn={analytics}
            onChange={setAnalytics}
            isLast
          />
        </View>
        <LegalLinks />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  intro: {gap: space.sm},
  privacy: {marginBottom: -space.lg},
  consent: {
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  signedIn: {paddingVertical: space.sm, textAlign: 'center'},
});

export default OnboardingScreen;
