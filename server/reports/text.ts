const en = {
  title: 'Plot report',
  madeOn: (date: string) => `Made on ${date}`,
  page: (page: number, pages: number) => `Page ${page} of ${pages}`,
  legend: {
    plot: 'This plot',
    building: 'Building',
    noBuildings: 'Buildings are not published here',
    pool: 'Swimming pool',
  },
  planCaveat: (scale: string) =>
    `Scale 1:${scale} on A4. Lengths are measured on the land registry plan: they are approximate, and only a boundary survey fixes legal limits.`,
  gaps: 'Sources that were unavailable when this report was made',
  partly: (source: string) => `${source}, in part`,
  nothingKnown:
    'The source did not answer, so nothing is known here. This does not mean that there is nothing to report.',
  notListed: (count: string) => `${count} more are listed in the app.`,
  columns: {
    issuedAt: 'Issued',
    home: 'Home',
    energy: 'Energy',
    ghg: 'GHG',
    certificate: 'Certificate',
  },
};

const fr: typeof en = {
  title: 'Rapport de parcelle',
  madeOn: date => `Établi le ${date}`,
  page: (page, pages) => `Page ${page} sur ${pages}`,
  legend: {
    plot: 'Cette parcelle',
    building: 'Bâtiment',
    noBuildings: 'Bâtiments non publiés ici',
    pool: 'Piscine',
  },
  planCaveat: scale =>
    `Échelle 1/${scale} en A4. Les longueurs sont mesurées sur le plan cadastral : elles sont approximatives, et seul un bornage fixe les limites.`,
  gaps: 'Sources indisponibles lors de la création de ce rapport',
  partly: source => `${source}, en partie`,
  nothingKnown:
    'La source n’a pas répondu : rien n’est connu ici. Cela ne veut pas dire qu’il n’y a rien à signaler.',
  notListed: count => `L’application en présente ${count} de plus.`,
  columns: {
    issuedAt: 'Établi le',
    home: 'Logement',
    energy: 'Énergie',
    ghg: 'GES',
    certificate: 'N° de DPE',
  },
};

export const REPORT_TEXT = {en, fr};
