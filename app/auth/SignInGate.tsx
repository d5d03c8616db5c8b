import {useMemo, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {openScreen} from '../navigation/rootNavigation';
import {selectUser} from '../redux/accountSlice';
import type {RootState} from '../redux/store';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import Text from '../ui/Text';
import {SignInGateContext, type SignInGateValue} from './useSignInGate';

type Props = {children: ReactNode};

/** Guests browse freely. What needs an account waits here while they sign in. */
const SignInGate = ({children}: Props) => {
  const {t} = useTranslation('account');
  const store = useStore<RootState>();
  const [isPrompting, setIsPrompting] = useState(false);
  const isAccepted = useRef(false);
  const waiting = useRef<(isSignedIn: boolean) => void>(null);

  const gate = useMemo((): SignInGateValue => {
    const isSignedIn = () => selectUser(store.getState()) !== null;
    return {
      settle: () => waiting.current?.(isSignedIn()),
      requireSignIn: async reason =>
        isSignedIn() ||
        new Promise(resolve => {
          waiting.current?.(false);
          waiting.current = resolve;
          // The paywall has already said that an account is needed.
          if (reason === 'purchase') {
            openScreen('SignIn', {reason});
          } else {
            setIsPrompting(true);
          }
        }),
    };
  }, [store]);

  const handleAnswer = (accepts: boolean) => {
    isAccepted.current = accepts;
    setIsPrompting(false);
  };
  // Until it has slid away, the prompt keeps the focus from the email field.
  const handleHidden = () =>
    isAccepted.current ? openScreen('SignIn', {reason: 'save'}) : gate.settle();

  return (
    <SignInGateContext value={gate}>
      {children}
      <BottomSheet
        title={t('prompt.title')}
        isVisible={isPrompting}
        onClose={() => handleAnswer(false)}
        onHidden={handleHidden}>
        <Text color="muted">{t('prompt.message')}</Text>
        <Button
          icon="email-outline"
          label={t('prompt.accept')}
          onPress={() => handleAnswer(true)}
        />
      </BottomSheet>
    </SignInGateContext>
  );
};

export default SignInGate;
