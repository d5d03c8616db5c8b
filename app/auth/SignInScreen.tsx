import {CODE_LIFE_MINUTES, codeSchema} from '@lopin/domain/account';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Screen from '../common/Screen';
import LegalLinks from '../components/settings/LegalLinks';
import type {ScreenProps} from '../navigation/routes';
import {useLeaveWhen} from '../navigation/useLeaveWhen';
import {useAppSelector} from '../redux/hooks';
import {space} from '../styles/tokens';
import Button from '../ui/Button';
import Text from '../ui/Text';
import TextField from '../ui/TextField';
import {showToast} from '../ui/Toasts';
import {useSignIn} from './useSignIn';
import {useSignInGate} from './useSignInGate';

const SignInScreen = ({route}: ScreenProps<'SignIn'>) => {
  const {t} = useTranslation('account');
  const {settle} = useSignInGate();
  const signIn = useSignIn();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');

  useLeaveWhen(useAppSelector(state => state.account.user !== null));
  useEffect(() => settle, [settle]);

  const handleEmailChange = (text: string) => {
    setEmail(text);
    signIn.clearError();
  };
  const handleCodeChange = (text: string) => {
    setCode(text);
    signIn.clearError();
    if (codeSchema.safeParse(text).success) {
      signIn.checkCode(text);
    }
  };
  const handleSend = async () => {
    setCode('');
    if ((await signIn.sendCode(email)) && signIn.sentTo) {
      showToast(t('codeResent'));
    }
  };

  return (
    <Screen title={t('signIn')} isModal scrolls>
      <View style={styles.intro}>
        <Text variant="title">
          {signIn.sentTo
            ? t('checkMail')
            : t(`reasons.${route.params.reason ?? 'none'}`)}
        </Text>
        <Text color="muted">
          {signIn.sentTo
            ? t('codeSent', {email: signIn.sentTo, minutes: CODE_LIFE_MINUTES})
            : t('howItWorks')}
        </Text>
      </View>
      {signIn.sentTo ? (
        <>
          <TextField
            key="code"
            label={t('code')}
            value={code}
            error={signIn.error}
            onChangeText={handleCodeChange}
            onSubmitEditing={() => signIn.checkCode(code)}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
          <Button
            label={t('signIn')}
            isBusy={signIn.isChecking}
            onPress={() => signIn.checkCode(code)}
          />
          <View>
            <Button
              variant="plain"
              label={t('resend')}
              isBusy={signIn.isSending}
              onPress={handleSend}
            />
            <Button
              variant="plain"
              label={t('changeAddress')}
              onPress={signIn.changeAddress}
            />
          </View>
        </>
      ) : (
        <>
          <TextField
            key="email"
            label={t('email')}
            value={email}
            error={signIn.error}
            onChangeText={handleEmailChange}
            onSubmitEditing={handleSend}
            inputMode="email"
            enterKeyHint="send"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
          />
          <Button
            label={t('sendCode')}
            isBusy={signIn.isSending}
            onPress={handleSend}
          />
          <LegalLinks />
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  intro: {gap: space.sm, marginVertical: space.sm},
});

export default SignInScreen;
