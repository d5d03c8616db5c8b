export default {
  lists: 'Which list',
  delete: 'Delete',
  offline: 'You are offline, so saved items cannot be changed.',
  limitReached:
    'An account holds {{plots}} plots and {{searches}} searches. Delete some to save more.',
  swipeHint: 'Swipe left to delete.',
  startSearch: 'Start a search',
  signInToSync: 'Have an account? Sign in',
  plots: {
    tab: 'Plots',
    emptyTitle: 'No saved plot yet',
    emptyMessage:
      'Save a plot from its sheet to find it here, with your notes, even offline.',
    saved: 'Plot saved',
    deleted: 'Plot removed from Saved',
  },
  note: {
    add: 'Add a note',
    edit: 'Edit the note: {{note}}',
    title: 'Your note on this plot',
    label: 'Note',
    placeholder: 'Asking price, who to call, what to check…',
    tooLong: 'This note is too long: {{length}} characters.',
    save: 'Save the note',
    unsaved: 'Keep your changes?',
    discard: 'Discard the changes',
  },
  searches: {
    tab: 'Searches',
    emptyTitle: 'No saved search yet',
    emptyMessage: 'Save a search from its results to run it again in one tap.',
    saved: 'Search saved',
    deleted: 'Search deleted',
    edit: 'Edit {{name}}',
    editTitle: 'Saved search',
    name: 'Name',
    badName: 'Give it a name of 1 to {{max}} characters.',
    rename: 'Rename',
  },
  recent: {
    tab: 'Recent',
    emptyTitle: 'Nothing viewed yet',
    emptyMessage:
      'The last {{max}} plots that you open stay here, even offline and without an account.',
  },
};
