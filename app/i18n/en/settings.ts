export default {
  guest: 'You are browsing as a guest',
  whySignIn: 'Sign in to save plots and searches.',
  memberSince: 'Account created in {{month}}',
  groups: {
    plan: 'Subscription',
    phone: 'On this phone',
    about: 'About',
    account: 'Account',
  },
  plan: {
    free: 'Free plan',
    seePro: 'See Pro',
    pro: 'Pro monthly',
    paidUntil: 'Runs until {{date}}',
    pass: '24-hour pass',
    timeLeft: '{{time}} remaining',
    active: 'Active',
    extend: 'Extend or subscribe',
    manage: 'Manage subscription',
  },
  language: {
    title: 'Language',
    automatic: 'Auto',
    detail:
      'Auto follows the phone. Reports and sign-in emails use this language too.',
  },
  analytics: 'Share usage analytics',
  analyticsDetail: 'Daily totals: no name, place or plot.',
  clearCache: 'Clear cache',
  clearCacheDetail:
    'Removes Recent and the offline sheets. Saved plots download again.',
  cacheCleared: 'Cache cleared',
  export: 'Export my data',
  exportFile: 'lopin-my-data.json',
  signOut: 'Sign out',
  signedOut: 'Signed out',
  deleteAccount: 'Delete account',
  deletion: {
    title: 'Delete your account?',
    message:
      'Your account, saved plots, notes and searches are erased at once, and every phone is signed out. This cannot be undone. Only purchase records are kept, for {{years}} years and with no link to you, as accounting law requires.',
    subscription:
      'Deleting your account does not cancel your subscription. Cancel it in the store first.',
    pass: 'The time left on your pass will be lost.',
    confirm: 'Delete for good',
    keep: 'Keep my account',
    done: 'Your account is deleted.',
  },
};
