import type en from '../en/listing';

export default {
  title: 'Localiser une annonce',
  locating: 'Localisation…',
  comparing: 'Lopin compare l’annonce aux données publiques.',
  loadingTown:
    'Chargement des données de la commune. Dans une grande ville, la première fois peut prendre quelques minutes.',
  manualSearch: 'Chercher sur la carte',
  unmatched: 'Impossible de localiser cette annonce',
  start: {
    title: 'Où se trouve ce bien ?',
    message:
      'Les annonces donnent rarement l’adresse. Les chiffres du DPE permettent souvent de la retrouver.',
  },
  why: {
    refused: 'Le site n’a pas laissé Lopin lire la page.',
    unsupported:
      'Ce lien n’est pas une annonce de vente sur un site que Lopin sait lire.',
    town: 'Choisissez la commune, puis collez la description ou saisissez ses chiffres.',
    arrondissement:
      'Choisissez l’arrondissement : la ville entière est trop vaste.',
    area: 'Collez sa description, ou saisissez sa surface et les chiffres du DPE.',
    figures:
      'Trop de biens correspondent. La date du DPE, la consommation ou le coût annuel permettent de les départager.',
    none_land:
      'Aucune parcelle de cette commune n’a cette surface. Le terrain est peut-être une partie de parcelle, ou en réunit plusieurs.',
    figures_land:
      'Trop de parcelles ont à peu près cette surface. La surface exacte ou la référence cadastrale permettent de les départager.',
    none: 'Aucune donnée publique de cette commune ne correspond. Le DPE n’est peut-être pas encore publié, ou le bien se trouve dans une commune voisine.',
    unplaced:
      'Le bien semble se trouver à l’adresse « {{address}} », qui ne mène à aucune parcelle.',
  },
  candidates: {
    title_one: '{{count}} parcelle possible',
    title_other: '{{count}} parcelles possibles',
    message: 'Rien n’est certain : comparez avec les photos de l’annonce.',
    matchTitle: 'La parcelle trouvée et ses voisines',
    matchMessage: 'Une adresse est parfois placée sur la parcelle d’à côté.',
    map: 'Vue aérienne des parcelles possibles',
    match: 'Correspond',
    differences: 'Diffère de l’annonce : {{list}}',
    refine: 'Préciser la recherche',
  },
  reasons: {
    reference: 'référence indiquée dans l’annonce',
    address: 'adresse indiquée dans l’annonce',
    street: 'dans la rue indiquée',
    pool: 'piscine',
    certificateId: 'DPE n° {{value}}',
    certificateDate: 'DPE du {{value}}',
    ratings: 'classes {{value}}',
    livingArea: '{{value}}',
    landArea: 'terrain de {{value}}',
    consumption: '{{value}}',
    emissions: '{{value}}',
    yearlyCost: '{{value}} par an',
    distance: 'à {{value}} de la position indiquée',
  },
  form: {
    mode: 'Façon de décrire le bien',
    paste: 'Coller le texte',
    type: 'Saisir les chiffres',
    town: 'Commune',
    description: 'Lien ou description',
    descriptionHint:
      'Copiez tout le texte, avec les mentions sur l’énergie à la fin.',
    propertyType: 'Type de bien',
    types: {house: 'Maison', flat: 'Appartement', land: 'Terrain'},
    livingAreaM2: 'Surface habitable',
    landAreaM2: 'Surface du terrain',
    certificateHint:
      'Recopiez ce que l’annonce indique. La date compte le plus.',
    certificateDate: 'Date',
    datePlaceholder: 'JJ/MM/AAAA',
    consumptionKwhM2Year: 'Consommation',
    yearlyCostMinEur: 'Coût annuel min.',
    yearlyCostMaxEur: 'Coût annuel max.',
    check: 'À vérifier : {{fields}}',
    submit: 'Localiser le bien',
  },
  leave: {
    title: 'Quitter le formulaire ?',
    message: 'Votre saisie sera perdue.',
    stay: 'Continuer la saisie',
    confirm: 'Quitter',
  },
  faults: {
    empty: 'À renseigner.',
    notANumber: 'Saisissez un nombre.',
    ambiguous: 'Écrivez les milliers sans virgule.',
    outOfRange: 'Vérifiez ce chiffre.',
    notADate: 'Exemple : 12/03/2025.',
    reversed: 'Inférieur au minimum.',
  },
} satisfies typeof en;
