const en = {
  zone: (letter: string) => `Zone ${letter}`,
  levels: {A: 'Very loud', B: 'Loud', C: 'Moderate', D: 'Mild'},
  meanings: {
    A: 'The loudest of the four zones. New housing is banned, with rare exceptions.',
    B: 'The second loudest of the four zones. New housing is banned, with rare exceptions.',
    C: 'The third of the four zones. New housing is allowed only by exception.',
    D: 'The quietest of the four zones. New housing is allowed, with soundproofing.',
  },
  none: 'Outside any noise zone',
  noneMeaning:
    'No published aircraft noise exposure plan covers this plot. Aircraft may still be heard.',
  airport: 'Airport',
  orderDate: 'Plan’s order',
  order: 'Read the order',
  statementNote:
    'The loudest zone that touches the plot counts. Selling or letting a home or building land here requires an aircraft noise statement.',
};

const fr: typeof en = {
  zone: letter => `Zone ${letter}`,
  levels: {A: 'Très fort', B: 'Fort', C: 'Modéré', D: 'Faible'},
  meanings: {
    A: 'La plus bruyante des quatre zones. Les nouveaux logements sont interdits, sauf rares exceptions.',
    B: 'La deuxième plus bruyante des quatre zones. Les nouveaux logements sont interdits, sauf rares exceptions.',
    C: 'La troisième des quatre zones. Les nouveaux logements ne sont admis que par exception.',
    D: 'La moins bruyante des quatre zones. Les nouveaux logements sont admis, avec isolation acoustique.',
  },
  none: 'Hors de toute zone de bruit',
  noneMeaning:
    'Aucun plan d’exposition au bruit publié ne couvre cette parcelle. Des avions peuvent tout de même s’y entendre.',
  airport: 'Aérodrome',
  orderDate: 'Arrêté du plan',
  order: 'Lire l’arrêté',
  statementNote:
    'La zone retenue est la plus bruyante qui touche la parcelle. Vendre ou louer ici un logement ou un terrain à bâtir impose un état des nuisances sonores aériennes.',
};

export const NOISE_TEXT = {en, fr};
