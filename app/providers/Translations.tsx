import {useMemo, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../i18n/createI18n';
import {useLanguage} from '../i18n/useLanguage';

type Props = {children: ReactNode};

const Translations = ({children}: Props) => {
  const language = useLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
};

export default Translations;
