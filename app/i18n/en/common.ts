export default {
  tabs: {Map: 'Map', Search: 'Search', Saved: 'Saved', Settings: 'Settings'},
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  clear: 'Clear',
  retry: 'Retry',
  undo: 'Undo',
  openMap: 'Open the map',
  loading: 'Loading…',
  pro: 'Pro',
  locked: 'Locked: needs Pro',
  certificate: 'Energy certificate (DPE)',
  scales: {energy: 'Energy rating', ghg: 'Greenhouse gas rating'},
  scaleMarks: {energy: 'DPE', ghg: 'CO₂'},
  energyClass: 'Energy class {{rating}}',
  ghgClass: 'Greenhouse gas class {{rating}}',
  linkFailed: 'This link could not be opened.',
  failure: {
    offline: 'You are offline. Reconnect and try again.',
    unreachable:
      'Lopin cannot be reached. Check your connection and try again.',
    rateLimited: 'Too many requests. Wait a minute and try again.',
    sourceUnavailable: 'A public source is not answering. Try again shortly.',
    stillLoading: 'This area is still loading. Try again in a moment.',
    unexpected: 'Something went wrong. Try again.',
  },
  places: {
    townHint: 'Name or postcode',
    none: 'Nothing found. Check the spelling, or add the town.',
    refNotOnPlan:
      'This reference is not on the current plan. The plot may have been divided or renumbered.',
    registryUnavailable:
      'The land registry is not answering, so references cannot be looked up right now.',
    geocoderUnavailable:
      'The address service is not answering. Municipalities and references still work.',
  },
};
