import {CODE_LIFE_MINUTES} from '@lopin/domain/account';
import type {Language} from '@lopin/domain/language';
import type {Mail} from './mailer';

const WORDING = {
  fr: {
    subject: 'Votre code de connexion Lopin',
    before: 'Saisissez ce code dans Lopin pour vous connecter\u00a0:',
    after: `Il est valable ${CODE_LIFE_MINUTES} minutes et ne sert qu’une fois. Si vous ne l’avez pas demandé, ignorez ce message.`,
  },
  en: {
    subject: 'Your Lopin sign-in code',
    before: 'Type this code in Lopin to sign in:',
    after: `It works once, for ${CODE_LIFE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
  },
};

export const codeMail = (
  to: string,
  code: string,
  language: Language,
): Mail => {
  const {subject, before, after} = WORDING[language];
  return {to, subject, text: [before, code, after].join('\n\n')};
};
