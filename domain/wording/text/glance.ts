const en = {
  labels: {
    sales: 'Last sale',
    energy: 'Energy',
    planning: 'Zone',
    risks: 'Main risks',
    noise: 'Aircraft noise',
  },
  states: {
    loading: 'Loading…',
    unavailable: 'Unavailable',
    notPublished: 'Not published',
    noData: 'No data',
  },
  unsureMatch: 'Unsure match',
  lowRisks: (names: string) => `${names} (low)`,
  noRiskAtPlot: 'None recorded at the plot',
  risksUnknown: 'Unknown at the plot',
  inMunicipality: (count: number) => `${count} in the municipality`,
  moreInMunicipality: (count: number) => `${count} more in the municipality`,
  noNoiseZone: 'No zone',
};

const fr: typeof en = {
  labels: {
    sales: 'Dernière vente',
    energy: 'Énergie',
    planning: 'Zone',
    risks: 'Risques principaux',
    noise: 'Bruit aérien',
  },
  states: {
    loading: 'En cours…',
    unavailable: 'Indisponible',
    notPublished: 'Non publié',
    noData: 'Pas de donnée',
  },
  unsureMatch: 'Lien incertain',
  lowRisks: names => `${names} (faible)`,
  noRiskAtPlot: 'Aucun recensé sur la parcelle',
  risksUnknown: 'Inconnus sur la parcelle',
  inMunicipality: count => `${count} dans la commune`,
  moreInMunicipality: count => `${count} de plus dans la commune`,
  noNoiseZone: 'Hors zone',
};

export const GLANCE_TEXT = {en, fr};
