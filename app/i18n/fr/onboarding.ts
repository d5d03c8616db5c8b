import type en from '../en/onboarding';

export default {
  title: 'Connaissez la parcelle avant d’acheter',
  message:
    'Touchez une parcelle, partout en France. Lopin réunit ce qu’en disent les données publiques, sources et dates à l’appui.',
  topics: {
    sales: 'Ventes',
    energy: 'Énergie',
    risks: 'Risques',
    planning: 'Urbanisme',
  },
  signedInAs: 'Compte connecté : {{email}}',
} satisfies typeof en;
