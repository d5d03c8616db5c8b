import type en from '../en/legal';

export default {
  credits: {
    title: 'Mentions légales et crédits',
    notAffiliated:
      'Lopin n’est pas affilié à l’État. Il présente des données publiques ouvertes et renvoie à chaque source d’origine.',
    source: 'Source',
    sources: {
      registry: 'Cadastre',
      addresses: 'Adresses',
      sales: 'Ventes immobilières',
      energy: 'Diagnostics de performance énergétique',
      risks: 'Risques',
      noise: 'Plans d’exposition au bruit',
      planning: 'Documents d’urbanisme',
      boundaries: 'Limites des communes',
      roads: 'Routes, pour les zones de trajet',
    },
    sections: [
      {
        title: 'Fond de carte et vues de rue',
        text: 'Ils proviennent d’Apple ou de Google, selon leurs propres conditions.',
      },
      {
        title: 'Police et icônes',
        text: 'Inter, par The Inter Project Authors (SIL Open Font License 1.1). Material Design Icons, par Pictogrammers (licence Apache 2.0).',
      },
      {
        title: 'Éditeur',
        text: 'Le nom et les coordonnées de l’éditeur figurent sur la page de Lopin dans votre boutique d’applications.',
      },
    ],
  },
  privacy: {
    title: 'Confidentialité',
    complain: 'Saisir la CNIL',
    sections: [
      {
        title: 'En bref',
        text: 'Lopin ne contient ni publicité ni traceur tiers, et ne vend aucune donnée. La carte et les fiches se consultent sans compte.',
      },
      {
        title: 'Ce que vous consultez',
        text: 'Notre serveur voit les parcelles, lieux et recherches que vous demandez, pour y répondre. Ses journaux ne gardent que le type de requête, son résultat et sa durée. Il met en cache les données publiques des parcelles, sans trace de qui les a demandées. Votre adresse IP reste en mémoire pour limiter les abus et n’est jamais enregistrée.',
      },
      {
        title: 'Ce qui parvient à des tiers',
        text: 'Les adresses que vous saisissez parviennent au géocodeur national (IGN) par notre serveur, avec le centre de votre carte. Les services des risques, du bruit, de l’urbanisme, de l’énergie et des ventes reçoivent de même la position d’une parcelle. Ils voient notre serveur, pas vous.\n\nQuand vous partagez une annonce, notre serveur peut en lire la page une fois, sans garder ni page ni lien. Les éléments relevés restent dix minutes en mémoire, et l’adresse est transmise au géocodeur. Notre prestataire de messagerie achemine vos codes de connexion. Apple ou Google fournit le fond de carte et les vues de rue, et voit donc la zone affichée.',
      },
      {
        title: 'Votre position',
        text: 'Avec votre accord, elle centre la carte et peut servir de départ à une recherche, qui l’envoie à notre serveur. Elle n’y est écrite que si vous enregistrez cette recherche.',
      },
      {
        title: 'Votre compte',
        text: 'Pour fournir le service, nous conservons votre adresse e-mail, vos parcelles, notes, recherches, achats et votre choix sur les statistiques jusqu’à la suppression du compte. Demander un code de connexion laisse une empreinte de votre adresse pendant un jour, pour limiter les abus. Une session prend fin après {{idleDays}} jours d’inactivité. Apple ou Google encaisse les paiements et reçoit un numéro de compte aléatoire ; nous ne voyons jamais votre carte.',
      },
      {
        title: 'Statistiques d’usage',
        text: 'Elles sont désactivées tant que vous ne les activez pas, et se désactivent dans les réglages. L’application envoie alors à notre serveur le nom d’une action, comme « fiche ouverte », et rien d’autre. Seuls des totaux par jour sont conservés.',
      },
      {
        title: 'Sur votre téléphone',
        text: 'Vos favoris et les {{recent}} dernières fiches ouvertes sont conservés pour l’usage hors ligne. La déconnexion les efface.',
      },
      {
        title: 'Vos droits',
        text: 'Dans les réglages, vous pouvez exporter vos données ou supprimer votre compte immédiatement. Les traces d’achat restent alors {{years}} ans, détachées du compte, comme l’exige la loi comptable ; les sauvegardes disparaissent sous 30 jours. Pour toute autre demande, écrivez à l’éditeur indiqué sur la page de Lopin dans la boutique, qui est responsable du traitement. Vous pouvez aussi saisir la CNIL.',
      },
    ],
  },
  terms: {
    title: 'Conditions d’utilisation',
    sections: [
      {
        title: 'Ce qu’est Lopin',
        text: 'Lopin présente des données publiques à titre d’information. Elles peuvent être anciennes, incomplètes ou erronées, et une source peut être indisponible. Vérifiez la source et sa date avant de décider.',
      },
      {
        title: 'Ce qu’il ne remplace pas',
        text: 'Une fiche ou un rapport n’est ni une estimation, ni un bornage, ni un état des risques, ni un certificat d’urbanisme. Le plan cadastral ne prouve ni la propriété ni les limites.',
      },
      {
        title: 'Bon usage',
        text: 'Il est interdit d’utiliser les ventes pour identifier les personnes concernées, ou de les laisser indexer par un moteur de recherche. Quand vous transmettez une donnée, gardez sa source et sa date. N’extrayez pas de données de Lopin par des moyens automatisés.',
      },
      {
        title: 'Pro et le pass',
        text: 'Tous deux sont vendus par votre boutique d’applications, qui gère paiement, résiliation et remboursement. L’abonnement se renouvelle chaque mois jusqu’à sa résiliation dans la boutique ; supprimer le compte ne le résilie pas. Un pass donne 24 heures à partir de sa confirmation, ou de la fin du pass en cours. Un remboursement retire la durée correspondante. Vos droits de consommateur restent entiers.',
      },
    ],
  },
} satisfies typeof en;
