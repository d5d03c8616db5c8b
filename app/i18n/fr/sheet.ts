import type en from '../en/sheet';

export default {
  picture: 'La parcelle sur la carte',
  glance: 'En un coup d’œil',
  offline: 'Hors ligne, données du {{date}}',
  outdated: 'Fiche non actualisée, données du {{date}}. {{reason}}',
  notOpened: 'Impossible d’ouvrir cette fiche',
  notFound: 'Parcelle introuvable',
  otherPlots: 'Ce n’est pas la bonne parcelle ?',
  seeOtherPlots_one: 'Voir l’autre parcelle',
  seeOtherPlots_other: 'Voir les {{count}} autres parcelles',
  asking: 'Interrogation de la source…',
  retrySource: 'Source indisponible, réessayer',
  retryPart: 'Source en partie indisponible, réessayer',
  notStored:
    'Cette rubrique n’est pas sur votre téléphone. Elle se chargera une fois la connexion rétablie.',
  showMore: 'Afficher {{count}} de plus',
  showMoreOf: 'Afficher {{count}} de plus sur {{left}}',
  copyReference: 'Copier la référence',
  referenceCopied: 'Référence copiée',
  copyFailed: 'Impossible de copier la référence.',
  note: 'Votre note',
  unlock: 'Débloquer avec Pro',
  proAdds: {
    geohazard:
      'Pro ajoute les niveaux d’argile, de radon, de séisme et d’inondation, les cavités, sites Seveso et sites pollués voisins avec leur distance, les plans de prévention et les catastrophes passées.',
    planningDetail:
      'Pro ajoute ce qui contraint un projet ici : emplacements réservés, bois classés, abords de monuments, préemption… en termes simples, avec leurs documents.',
  },
  actions: {
    streetView: 'Vue de rue',
    save: 'Enregistrer',
    saved: 'Enregistrée',
    pdf: 'PDF',
    share: 'Partager',
  },
  needsConnection: 'Le PDF et les favoris nécessitent une connexion.',
  noImagery: 'Aucune image ici',
  tryGoogle: 'Essayer Google Street View',
  shareFailed: 'Impossible d’ouvrir le partage. Réessayez.',
  shared: {
    reference: 'Référence cadastrale : {{reference}}',
    map: 'Carte officielle : {{url}}',
    app: 'Ouvrir dans Lopin : {{url}}',
  },
  report: {
    progress: 'Préparation du rapport…',
    failed: 'Le rapport n’a pas pu être créé. Réessayez.',
  },
} satisfies typeof en;
