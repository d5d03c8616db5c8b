const en = {
  zone: (code: string) => `Zone ${code}`,
  unzoned: 'No published zone',
  kinds: {
    U: {
      name: 'Urban',
      meaning:
        'Already built up or serviced: building is generally possible, within the zone’s rules.',
    },
    AU: {
      name: 'To be developed',
      meaning:
        'Meant for future development: building may have to wait for roads, networks or a change to the plan.',
    },
    A: {
      name: 'Agricultural',
      meaning:
        'Protected farmland: building is mostly limited to what farming needs.',
    },
    N: {
      name: 'Natural',
      meaning:
        'Protected natural land or forest: new building is tightly restricted.',
    },
    buildable: {
      name: 'Buildable',
      meaning:
        'The municipal map allows building here, under the national rules.',
    },
    business: {
      name: 'Business',
      meaning:
        'The municipal map reserves this sector for business activities.',
    },
    notBuildable: {
      name: 'Not buildable',
      meaning:
        'The municipal map allows no building here, with a few exceptions.',
    },
    national: {
      name: 'National rules',
      meaning:
        'The municipality has no local plan. As a rule, building is allowed only in its already built-up parts.',
    },
  },
  documents: {
    PLU: 'Local plan (PLU)',
    PLUi: 'Joint local plan (PLUi)',
    POS: 'Land use plan (POS)',
    PSMV: 'Heritage conservation plan (PSMV)',
    carte: 'Municipal map (carte communale)',
    RNU: 'National planning rules (RNU)',
  },
  quoted: (words: string) => `“${words}”`,
  regulation: 'Read the regulation',
};

const fr: typeof en = {
  zone: code => `Zone ${code}`,
  unzoned: 'Aucune zone publiée',
  kinds: {
    U: {
      name: 'Urbaine',
      meaning:
        'Secteur déjà bâti ou équipé : on peut en général y construire, dans les règles de la zone.',
    },
    AU: {
      name: 'À urbaniser',
      meaning:
        'Secteur destiné à être bâti : construire peut supposer d’attendre la voirie, les réseaux ou une évolution du plan.',
    },
    A: {
      name: 'Agricole',
      meaning:
        'Terres agricoles protégées : on n’y construit guère que pour les besoins d’une exploitation.',
    },
    N: {
      name: 'Naturelle',
      meaning:
        'Espace naturel ou forestier protégé : les constructions nouvelles sont très limitées.',
    },
    buildable: {
      name: 'Constructible',
      meaning:
        'La carte communale permet de construire ici, selon les règles nationales.',
    },
    business: {
      name: 'Activités',
      meaning: 'La carte communale réserve ce secteur aux activités.',
    },
    notBuildable: {
      name: 'Non constructible',
      meaning:
        'La carte communale ne permet pas de construire ici, sauf exceptions.',
    },
    national: {
      name: 'Règles nationales',
      meaning:
        'La commune n’a pas de plan local. En principe, on ne peut construire que dans ses parties déjà urbanisées.',
    },
  },
  documents: {
    PLU: 'Plan local d’urbanisme (PLU)',
    PLUi: 'Plan local d’urbanisme intercommunal (PLUi)',
    POS: 'Plan d’occupation des sols (POS)',
    PSMV: 'Plan de sauvegarde et de mise en valeur (PSMV)',
    carte: 'Carte communale',
    RNU: 'Règlement national d’urbanisme (RNU)',
  },
  quoted: words => `« ${words} »`,
  regulation: 'Lire le règlement',
};

export const PLANNING_TEXT = {en, fr};
