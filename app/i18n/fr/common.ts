import type en from '../en/common';

export default {
  tabs: {
    Map: 'Carte',
    Search: 'Recherche',
    Saved: 'Favoris',
    Settings: 'Réglages',
  },
  back: 'Retour',
  close: 'Fermer',
  cancel: 'Annuler',
  clear: 'Effacer',
  retry: 'Réessayer',
  undo: 'Annuler',
  openMap: 'Ouvrir la carte',
  loading: 'Chargement…',
  pro: 'Pro',
  locked: 'Réservé à Pro',
  certificate: 'Diagnostic énergétique (DPE)',
  scales: {energy: 'Classe énergie', ghg: 'Classe climat (GES)'},
  scaleMarks: {energy: 'DPE', ghg: 'GES'},
  energyClass: 'Classe énergie {{rating}}',
  ghgClass: 'Classe climat {{rating}}',
  linkFailed: 'Impossible d’ouvrir ce lien.',
  failure: {
    offline: 'Vous êtes hors ligne. Réessayez une fois le réseau revenu.',
    unreachable:
      'Lopin est injoignable. Vérifiez votre connexion, puis réessayez.',
    rateLimited: 'Trop de demandes. Patientez une minute, puis réessayez.',
    sourceUnavailable:
      'Une source publique ne répond pas. Réessayez dans un instant.',
    stillLoading: 'Ce secteur se charge encore. Réessayez dans un instant.',
    unexpected: 'Une erreur est survenue. Réessayez.',
  },
  places: {
    townHint: 'Nom ou code postal',
    none: 'Aucun résultat. Vérifiez l’orthographe ou ajoutez la commune.',
    refNotOnPlan:
      'Cette référence ne figure pas au plan actuel. La parcelle a pu être divisée ou renumérotée.',
    registryUnavailable:
      'Le cadastre ne répond pas : impossible de chercher une référence pour le moment.',
    geocoderUnavailable:
      'Le service d’adresses ne répond pas. Les communes et les références restent disponibles.',
  },
} satisfies typeof en;
