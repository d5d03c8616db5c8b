// Hermes has no Intl.PluralRules, and i18next would fall back to English plurals.
import 'intl-pluralrules';
import type {Language} from '@lopin/domain/language';
import {createInstance} from 'i18next';
import * as en from './en';
import * as fr from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const createI18n = (language: Language) => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: {en: {...en}, fr: {...fr}},
    defaultNS: 'common',
    initAsync: false,
    // React escapes what it renders.
    interpolation: {escapeValue: false},
  });
  return i18n;
};
