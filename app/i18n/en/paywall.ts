export default {
  title: 'Lopin Pro',
  everything: {
    title: 'The whole picture of every plot',
    pitch:
      'Take a day to check one purchase, or a month if property is your work.',
  },
  features: {
    geohazard: {
      title: 'In-depth geohazard analysis',
      pitch:
        'Clay, radon, earthquakes, floods and cavities, with the polluted and Seveso sites nearby.',
    },
    planningDetail: {
      title: 'Planning rules in detail',
      pitch:
        'The easements, reserved land and protections that touch the plot, in plain words.',
    },
    report: {
      title: 'Complete PDF reports',
      pitch:
        'The plan and every section with its source, ready for a client, a bank or a notary.',
    },
    zones: {
      title: 'Search by travel time or distance',
      pitch:
        'Find plots within a drive, a ride or a walk of any place, along the real roads.',
    },
    municipalities: {
      title: 'Search {{municipalities}} municipalities at once',
      pitch: 'Cover your whole area in one search instead of town by town.',
    },
    zoneType: {
      title: 'Filter by planning zone',
      pitch:
        'Keep only the land in urban zones, or in those planned for development.',
    },
    moreResults: {
      title: 'Up to {{results}} results per search',
      pitch:
        'The free plan stops at {{freeResults}}. See the plots that come after.',
    },
    export: {
      title: 'Export results to a spreadsheet',
      pitch:
        'References, addresses, areas and ratings in a CSV file that opens in Excel.',
    },
  },
  included: 'Both include',
  alsoIncluded: 'Both also include',
  choose: 'Choose an offer',
  offers: {
    pro_month: {
      name: 'Pro monthly',
      price: '{{price}}/month',
      detail: 'Renews until you cancel',
      buy: 'Subscribe to Pro',
    },
    pass_24h: {
      name: '24-hour pass',
      price: '{{price}}',
      detail: 'One payment, no renewal',
      buy: 'Buy the 24-hour pass',
    },
  },
  passRuns: 'Your pass runs until {{date}}. Another one adds 24 hours.',
  signInFirst: 'You will sign in by email first.',
  restore: 'Restore a purchase',
  sendAgain: 'Activate my purchase',
  renewalTerms:
    'Payment is charged to your app store account. The subscription renews each month at the price shown, unless you cancel it in your store account at least 24 hours before the month ends. The pass starts once it is confirmed and never renews.',
  notices: {
    active: 'Pro is active on this account.',
    pending:
      'The store has not confirmed your payment yet. Pro unlocks as soon as it does.',
    nothing: 'The store has no active purchase for you.',
    taken:
      'This purchase belongs to another Lopin account. Sign in to that account to use it.',
    unrecorded:
      'Your purchase is safe, but Lopin could not activate it yet. Try again now, or it will be sent again at the next launch.',
    storeDown: 'The store is not answering. Try again in a moment.',
  },
  farewells: {
    unlocked: 'Pro is unlocked.',
    refused: 'The store refused the payment. Nothing was charged.',
    timeout:
      'The store did not answer in time. If the payment goes through, Pro unlocks by itself.',
  },
};
