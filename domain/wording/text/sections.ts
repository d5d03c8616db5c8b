const en = {
  titles: {
    identity: 'Identity',
    sales: 'Sales of the last 5 years',
    energy: 'Energy',
    risks: 'Risks',
    noise: 'Aircraft noise',
    planning: 'Planning',
    geohazard: 'Geohazards',
    planningDetail: 'Planning detail',
  },
  noData: 'No data from this source',
  whenEmpty: {
    sales: 'No sale of this plot is recorded.',
    energy: 'No current energy certificate is linked to this plot.',
    risks: 'This does not mean that there is no risk.',
    geohazard: 'This does not mean that there is no hazard.',
    planningDetail:
      'Rules and easements may apply without being published online.',
  },
  unavailable: 'Source unavailable',
  reasons: {
    salesNotPublished:
      'No sales are published for Alsace, Moselle or Mayotte. This plot may still have been sold.',
    planNotPublished:
      'Plan not published: planning rules apply here, but they are not on the national portal. Ask the town hall.',
  },
  source: (name: string) => `Source: ${name}`,
  dated: {
    edition: (date: string) => `Data of ${date}`,
    retrieved: (date: string) => `Retrieved on ${date}`,
  },
  disclaimer:
    'For information only: this replaces neither the statutory risk statement (état des risques) nor a planning certificate (certificat d’urbanisme). Lopin shows open public data and is not affiliated with the government.',
};

const fr: typeof en = {
  titles: {
    identity: 'Identité',
    sales: 'Ventes des 5 dernières années',
    energy: 'Énergie',
    risks: 'Risques',
    noise: 'Bruit aérien',
    planning: 'Urbanisme',
    geohazard: 'Géorisques détaillés',
    planningDetail: 'Urbanisme détaillé',
  },
  noData: 'Aucune donnée dans cette source',
  whenEmpty: {
    sales: 'Aucune vente de cette parcelle n’y figure.',
    energy: 'Aucun DPE en cours de validité n’est rattaché à cette parcelle.',
    risks: 'Cela ne signifie pas qu’il n’y a aucun risque.',
    geohazard: 'Cela ne signifie pas qu’il n’y a aucun aléa.',
    planningDetail:
      'Des règles et servitudes peuvent s’appliquer sans être publiées en ligne.',
  },
  unavailable: 'Source indisponible',
  reasons: {
    salesNotPublished:
      'Les ventes ne sont pas publiées en Alsace, en Moselle ni à Mayotte. Cette parcelle a tout de même pu être vendue.',
    planNotPublished:
      'Plan non publié : des règles d’urbanisme s’appliquent ici, mais elles ne figurent pas sur le portail national. Renseignez-vous en mairie.',
  },
  source: name => `Source : ${name}`,
  dated: {
    edition: date => `Données du ${date}`,
    retrieved: date => `Consultée le ${date}`,
  },
  disclaimer:
    'Ces informations ne remplacent ni l’état des risques réglementaire ni un certificat d’urbanisme. Lopin présente des données publiques ouvertes et n’est pas affilié à l’État.',
};

export const SECTION_TEXT = {en, fr};
