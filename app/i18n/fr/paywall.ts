import type en from '../en/paywall';

export default {
  title: 'Lopin Pro',
  everything: {
    title: 'Tout savoir sur chaque parcelle',
    pitch:
      'Une journée pour vérifier un achat, ou un mois si l’immobilier est votre métier.',
  },
  features: {
    geohazard: {
      title: 'Analyse détaillée des géorisques',
      pitch:
        'Argiles, radon, séismes, inondations et cavités, avec les sites pollués et Seveso alentour.',
    },
    planningDetail: {
      title: 'Règles d’urbanisme en détail',
      pitch:
        'Les servitudes, emplacements réservés et protections qui touchent la parcelle, en mots simples.',
    },
    report: {
      title: 'Rapports PDF complets',
      pitch:
        'Le plan et chaque rubrique avec sa source, à remettre à un client, une banque ou un notaire.',
    },
    zones: {
      title: 'Recherche par trajet ou distance',
      pitch:
        'Trouvez les parcelles proches d’un lieu en voiture, à vélo ou à pied, d’après le réseau routier.',
    },
    municipalities: {
      title: 'Recherche sur {{municipalities}} communes à la fois',
      pitch:
        'Couvrez tout votre secteur en une recherche, plutôt que commune par commune.',
    },
    zoneType: {
      title: 'Filtre par zone d’urbanisme',
      pitch: 'Ne gardez que les terrains en zone urbaine ou à urbaniser.',
    },
    moreResults: {
      title: 'Jusqu’à {{results}} résultats par recherche',
      pitch:
        'L’offre gratuite s’arrête à {{freeResults}}. Découvrez les parcelles suivantes.',
    },
    export: {
      title: 'Export des résultats vers un tableur',
      pitch:
        'Références, adresses, surfaces et classes dans un fichier CSV qui s’ouvre dans Excel.',
    },
  },
  included: 'Dans les deux offres',
  alsoIncluded: 'Également dans les deux offres',
  choose: 'Choisir une offre',
  offers: {
    pro_month: {
      name: 'Pro mensuel',
      price: '{{price}}/mois',
      detail: 'Renouvelé jusqu’à résiliation',
      buy: 'S’abonner à Pro',
    },
    pass_24h: {
      name: 'Pass 24 heures',
      price: '{{price}}',
      detail: 'Paiement unique, sans abonnement',
      buy: 'Acheter le pass 24 h',
    },
  },
  passRuns:
    'Votre pass court jusqu’au {{date}}. Un nouveau pass ajoute 24 heures.',
  signInFirst: 'Vous vous connecterez d’abord par e-mail.',
  restore: 'Restaurer un achat',
  sendAgain: 'Activer mon achat',
  renewalTerms:
    'Le paiement est débité sur le compte de votre boutique d’applications. L’abonnement se renouvelle chaque mois au prix affiché, sauf résiliation dans ce compte au moins 24 heures avant l’échéance. Le pass démarre dès sa confirmation et ne se renouvelle jamais.',
  notices: {
    active: 'Pro est actif sur ce compte.',
    pending:
      'La boutique n’a pas encore confirmé votre paiement. Pro s’activera dès sa confirmation.',
    nothing: 'La boutique ne connaît aucun achat en cours pour vous.',
    taken:
      'Cet achat appartient à un autre compte Lopin. Connectez-vous à ce compte pour en profiter.',
    unrecorded:
      'Votre achat est conservé, mais Lopin n’a pas encore pu l’activer. Réessayez, sinon il sera renvoyé au prochain lancement.',
    storeDown: 'La boutique ne répond pas. Réessayez dans un instant.',
  },
  farewells: {
    unlocked: 'Pro est activé.',
    refused: 'La boutique a refusé le paiement. Rien n’a été débité.',
    timeout:
      'La boutique n’a pas répondu à temps. Si le paiement aboutit, Pro s’activera tout seul.',
  },
} satisfies typeof en;
