export default {
  picture: 'The plot on the map',
  glance: 'At a glance',
  offline: 'Offline, data from {{date}}',
  outdated: 'Not refreshed, data from {{date}}. {{reason}}',
  notOpened: 'This sheet could not be opened',
  notFound: 'Plot not found',
  otherPlots: 'Not the right plot?',
  seeOtherPlots_one: 'See the other plot',
  seeOtherPlots_other: 'See the {{count}} other plots',
  asking: 'Asking the source…',
  retrySource: 'Source unavailable, retry',
  retryPart: 'Part of the source is unavailable, retry',
  notStored:
    'This section is not stored on your phone. It will load once you are connected.',
  showMore: 'Show {{count}} more',
  showMoreOf: 'Show {{count}} more of {{left}}',
  copyReference: 'Copy the reference',
  referenceCopied: 'Reference copied',
  copyFailed: 'The reference could not be copied.',
  note: 'Your note',
  unlock: 'Unlock with Pro',
  proAdds: {
    geohazard:
      'Pro adds clay, radon, seismic and flood levels, nearby cavities, Seveso and polluted sites with their distances, prevention plans and past disasters.',
    planningDetail:
      'Pro adds what restricts a project here: reserved land, protected woodland, monument surroundings, pre-emption and more, in plain words with their documents.',
  },
  actions: {
    streetView: 'Street view',
    save: 'Save',
    saved: 'Saved',
    pdf: 'PDF',
    share: 'Share',
  },
  needsConnection: 'The PDF and saving need a connection.',
  noImagery: 'No imagery here',
  tryGoogle: 'Try Google Street View',
  shareFailed: 'The share sheet could not be opened. Try again.',
  shared: {
    reference: 'Cadastral reference: {{reference}}',
    map: 'Official map: {{url}}',
    app: 'Open in Lopin: {{url}}',
  },
  report: {
    progress: 'Preparing the report…',
    failed: 'The report could not be made. Try again.',
  },
};
