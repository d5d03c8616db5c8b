import type en from '../en/settings';

export default {
  guest: 'Mode invité',
  whySignIn: 'Connectez-vous pour garder vos favoris.',
  memberSince: 'Compte créé en {{month}}',
  groups: {
    plan: 'Abonnement',
    phone: 'Sur ce téléphone',
    about: 'À propos',
    account: 'Compte',
  },
  plan: {
    free: 'Offre gratuite',
    seePro: 'Voir Pro',
    pro: 'Pro mensuel',
    paidUntil: 'Valable jusqu’au {{date}}',
    pass: 'Pass 24 heures',
    timeLeft: 'Encore {{time}}',
    active: 'Actif',
    extend: 'Prolonger ou s’abonner',
    manage: 'Gérer l’abonnement',
  },
  language: {
    title: 'Langue',
    automatic: 'Auto',
    detail:
      'Auto suit la langue du téléphone. Les rapports et les e-mails de connexion utilisent aussi cette langue.',
  },
  analytics: 'Statistiques d’usage',
  analyticsDetail: 'De simples totaux par jour, sans nom, lieu ni parcelle.',
  clearCache: 'Vider le cache',
  clearCacheDetail:
    'Efface les récents et les fiches hors ligne. Les favoris seront retéléchargés.',
  cacheCleared: 'Cache vidé',
  export: 'Exporter mes données',
  exportFile: 'lopin-mes-donnees.json',
  signOut: 'Se déconnecter',
  signedOut: 'Déconnexion effectuée',
  deleteAccount: 'Supprimer le compte',
  deletion: {
    title: 'Supprimer votre compte ?',
    message:
      'Votre compte, vos parcelles, notes et recherches sont effacés immédiatement, et tous vos téléphones déconnectés. C’est irréversible. Seules les traces d’achat sont conservées {{years}} ans, sans lien avec vous, comme l’exige la loi.',
    subscription:
      'Supprimer le compte ne résilie pas votre abonnement. Résiliez-le d’abord dans la boutique.',
    pass: 'Le temps restant sur votre pass sera perdu.',
    confirm: 'Supprimer définitivement',
    keep: 'Garder mon compte',
    done: 'Votre compte est supprimé.',
  },
} satisfies typeof en;
