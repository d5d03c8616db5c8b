import type en from '../en/saved';

export default {
  lists: 'Liste affichée',
  delete: 'Supprimer',
  offline: 'Les favoris ne sont pas modifiables hors ligne.',
  limitReached:
    'Un compte conserve {{plots}} parcelles et {{searches}} recherches. Supprimez-en pour en enregistrer d’autres.',
  swipeHint: 'Balayez vers la gauche pour supprimer.',
  startSearch: 'Lancer une recherche',
  signInToSync: 'J’ai déjà un compte',
  plots: {
    tab: 'Parcelles',
    emptyTitle: 'Aucune parcelle enregistrée',
    emptyMessage:
      'Enregistrez une parcelle depuis sa fiche pour la retrouver ici, avec vos notes, même hors ligne.',
    saved: 'Parcelle enregistrée',
    deleted: 'Parcelle retirée des favoris',
  },
  note: {
    add: 'Ajouter une note',
    edit: 'Modifier la note : {{note}}',
    title: 'Votre note sur cette parcelle',
    label: 'Note',
    placeholder: 'Prix demandé, contact, points à vérifier…',
    tooLong: 'Cette note est trop longue : {{length}} caractères.',
    save: 'Enregistrer la note',
    unsaved: 'Garder vos modifications ?',
    discard: 'Abandonner les modifications',
  },
  searches: {
    tab: 'Recherches',
    emptyTitle: 'Aucune recherche enregistrée',
    emptyMessage:
      'Enregistrez une recherche depuis ses résultats pour la relancer d’un geste.',
    saved: 'Recherche enregistrée',
    deleted: 'Recherche supprimée',
    edit: 'Modifier {{name}}',
    editTitle: 'Recherche enregistrée',
    name: 'Nom',
    badName: 'Donnez-lui un nom de 1 à {{max}} caractères.',
    rename: 'Renommer',
  },
  recent: {
    tab: 'Récents',
    emptyTitle: 'Aucune parcelle consultée',
    emptyMessage:
      'Les {{max}} dernières parcelles ouvertes restent ici, même hors ligne et sans compte.',
  },
} satisfies typeof en;
