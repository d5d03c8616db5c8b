const en = {
  reference: 'Cadastral reference',
  address: 'Address',
  noAddress: 'None recorded',
  addressUnknown: 'Not known yet',
  alsoAt: (streets: string, more: number) =>
    `Also ${streets}${more > 0 ? ` and ${more} more` : ''}`,
  municipality: 'Municipality',
  inseeCode: (code: string) => `INSEE code ${code}`,
  registeredArea: 'Registered area',
  measuredArea: 'Measured area',
  buildings: 'Buildings',
  footprint: 'Built footprint',
  ofThePlot: (share: string) => `${share} of the plot`,
  pools: 'Swimming pools',
  noBuilding: 'None on the plan',
  noPool: 'None on the plan',
  notPublished: 'Not published',
  measuredNote:
    'No area is registered for this plot, so it was measured on the plan.',
};

const fr: typeof en = {
  reference: 'Référence cadastrale',
  address: 'Adresse',
  noAddress: 'Aucune répertoriée',
  addressUnknown: 'Pas encore connue',
  alsoAt: (streets, more) =>
    `Aussi ${streets}${more > 0 ? ` et ${more} de plus` : ''}`,
  municipality: 'Commune',
  inseeCode: code => `Code INSEE ${code}`,
  registeredArea: 'Contenance',
  measuredArea: 'Surface mesurée',
  buildings: 'Bâtiments',
  footprint: 'Emprise bâtie',
  ofThePlot: share => `${share} de la parcelle`,
  pools: 'Piscines',
  noBuilding: 'Aucun au plan',
  noPool: 'Aucune au plan',
  notPublished: 'Non publiés',
  measuredNote:
    'Le cadastre n’indique pas de contenance : la surface a été mesurée sur le plan.',
};

export const IDENTITY_TEXT = {en, fr};
