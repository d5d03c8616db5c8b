import {createContext, useContext} from 'react';

export type SignInGateValue = {
  /** Asks a guest to sign in, and tells whether the action can go on. */
  requireSignIn: (reason: 'save' | 'purchase') => Promise<boolean>;
  /** Answers whoever is waiting. The sign-in screen calls it as it leaves. */
  settle: () => void;
};

export const SignInGateContext = createContext<SignInGateValue | null>(null);

export const useSignInGate = (): SignInGateValue => {
  const gate = useContext(SignInGateContext);
  if (!gate) {
    throw new Error('useSignInGate needs <Providers> above it.');
  }
  return gate;
};
