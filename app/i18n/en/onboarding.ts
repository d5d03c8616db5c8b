export default {
  title: 'Know a plot before you buy',
  message:
    'Tap any plot in France. Lopin gathers what the public records say about it, with each source and date.',
  topics: {
    sales: 'Sales',
    energy: 'Energy',
    risks: 'Risks',
    planning: 'Planning',
  },
  signedInAs: 'Signed in as {{email}}',
};
