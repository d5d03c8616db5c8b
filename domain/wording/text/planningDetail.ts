import {RULES_EN} from './planningRules.en';
import {RULES_FR} from './planningRules.fr';

const en = {
  rules: RULES_EN,
  headings: {
    prescription: 'Prescriptions',
    easement: 'Public easements',
    notice: 'Notices',
  },
  otherRule: (code: string) => `Other rule (code ${code})`,
  nonePublished: 'None published for this plot',
  document: 'Read the document',
  caveat:
    'A rule may touch only part of the plot. Not every rule is published online, and private easements never are.',
};

const fr: typeof en = {
  rules: RULES_FR,
  headings: {
    prescription: 'Prescriptions',
    easement: 'Servitudes d’utilité publique',
    notice: 'Informations',
  },
  otherRule: code => `Autre règle (code ${code})`,
  nonePublished: 'Rien de publié pour cette parcelle',
  document: 'Lire le document',
  caveat:
    'Une règle peut ne toucher qu’une partie de la parcelle. Toutes ne sont pas publiées en ligne, et les servitudes privées ne le sont jamais.',
};

export const PLANNING_DETAIL_TEXT = {en, fr};
