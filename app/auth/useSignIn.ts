import {codeSchema, emailSchema, type NewSession} from '@lopin/domain/account';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFailureText} from '../i18n/useFailureText';
import {useLanguage} from '../i18n/useLanguage';
import {signedIn} from '../redux/accountSlice';
import {useAppDispatch} from '../redux/hooks';
import type {AppThunk} from '../redux/store';
import {accountApi} from '../services/api/accountApi';
import {failureCode} from '../services/api/failure';

const REFUSALS = ['wrong_code', 'too_many_codes', 'mail_failed'] as const;

const startSession =
  ({user, ...tokens}: NewSession): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {session}) => {
    await session.start(tokens);
    dispatch(signedIn(user));
  };

export const useSignIn = () => {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const failureText = useFailureText();
  const [requestCode, sending] = accountApi.useSendCodeMutation();
  const [createSession, checking] = accountApi.useCreateSessionMutation();
  const [sentTo, setSentTo] = useState<string>();
  const [error, setError] = useState<string>();

  const showFailure = (failure: unknown) => {
    const refusal = REFUSALS.find(code => code === failureCode(failure));
    setError(refusal ? t(`refusals.${refusal}`) : failureText(failure));
  };

  const sendCode = async (typedEmail: string): Promise<boolean> => {
    const email = emailSchema.safeParse(typedEmail).data;
    setError(email ? undefined : t('badEmail'));
    if (!email || sending.isLoading) {
      return false;
    }
    const result = await requestCode({email, language});
    if (result.error) {
      showFailure(result.error);
    } else {
      setSentTo(email);
    }
    return !result.error;
  };

  const checkCode = async (typedCode: string) => {
    const code = codeSchema.safeParse(typedCode).data;
    setError(code ? undefined : t('badCode'));
    if (!code || !sentTo || checking.isLoading) {
      return;
    }
    const result = await createSession({email: sentTo, code});
    if (result.error) {
      showFailure(result.error);
    } else {
      await dispatch(startSession(result.data));
    }
  };

  return {
    sentTo,
    error,
    isSending: sending.isLoading,
    isChecking: checking.isLoading || checking.isSuccess,
    sendCode,
    checkCode,
    clearError: () => setError(undefined),
    changeAddress: () => {
      setSentTo(undefined);
      setError(undefined);
    },
  };
};
