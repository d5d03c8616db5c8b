import type en from '../en/account';

export default {
  signIn: 'Se connecter',
  prompt: {
    title: 'Connexion requise',
    message:
      'Un compte gratuit conserve vos parcelles, notes et recherches, sur tous vos téléphones et hors ligne.',
    accept: 'Continuer par e-mail',
  },
  reasons: {
    none: 'Vos parcelles, sur tous vos téléphones',
    save: 'Un compte conserve vos favoris',
    purchase: 'Un compte conserve votre achat',
    expired: 'Votre session a pris fin',
  },
  howItWorks:
    'Pas de mot de passe : nous vous envoyons un code. À la première connexion, votre compte gratuit est créé.',
  email: 'Adresse e-mail',
  badEmail: 'Saisissez une adresse complète, comme nom@exemple.fr.',
  sendCode: 'Recevoir un code',
  checkMail: 'Consultez votre messagerie',
  codeSent:
    'Nous avons envoyé un code à {{email}}. Il est valable {{minutes}} minutes.',
  code: 'Code à 6 chiffres',
  badCode: 'Saisissez les 6 chiffres reçus par e-mail.',
  resend: 'Renvoyer un code',
  codeResent: 'Un nouveau code vient de partir.',
  changeAddress: 'Changer d’adresse',
  refusals: {
    wrong_code:
      'Ce code est incorrect ou n’est plus valable. Vérifiez le dernier e-mail ou demandez un nouveau code.',
    too_many_codes:
      'Trop de codes ont été demandés pour cette adresse. Réessayez plus tard.',
    mail_failed:
      'L’e-mail n’a pas pu partir. Vérifiez l’adresse, puis réessayez.',
  },
} satisfies typeof en;
