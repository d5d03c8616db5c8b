export default {
  credits: {
    title: 'Legal notices and credits',
    notAffiliated:
      'Lopin is not affiliated with the government. It shows open public data and links to each original source.',
    source: 'Source',
    sources: {
      registry: 'Land registry',
      addresses: 'National address database',
      sales: 'Property sales records',
      energy: 'Energy certificates',
      risks: 'Risks',
      noise: 'Aircraft noise plans',
      planning: 'Local urban plans',
      boundaries: 'Municipal boundaries',
      roads: 'Roads, for travel zones',
    },
    sections: [
      {
        title: 'Base map and street imagery',
        text: 'They come from Apple or Google, under their own terms.',
      },
      {
        title: 'Typeface and icons',
        text: 'Inter, by the Inter Project Authors (SIL Open Font License 1.1). Material Design Icons, by Pictogrammers (Apache License 2.0).',
      },
      {
        title: 'Publisher',
        text: 'The publisher’s name and contact details are on Lopin’s page in your app store.',
      },
    ],
  },
  privacy: {
    title: 'Privacy notice',
    complain: 'Contact the CNIL',
    sections: [
      {
        title: 'In short',
        text: 'Lopin has no advertising and no third-party tracker, and sells no data. You can read the map and the sheets without an account.',
      },
      {
        title: 'What you look up',
        text: 'Our server sees the plots, places and searches that you ask for, in order to answer. Its logs hold only the kind of request, its result and its duration. It caches public data about plots, with no trace of who asked. Your IP address is held in memory to limit abuse, and is never written down.',
      },
      {
        title: 'What reaches others',
        text: 'Addresses that you type reach the national geocoder (IGN) through our server, with the centre of your map. The risk, noise, planning, energy and sales services receive a plot’s position in the same way. They see our server, not you.\n\nWhen you share a listing, our server may read its page once, and keeps neither page nor link. The facts that it finds stay in memory for ten minutes, and the address goes to the geocoder. Our mail provider carries your sign-in codes. Apple or Google draws the base map and street imagery, and so sees the area shown.',
      },
      {
        title: 'Your position',
        text: 'With your permission, it centres the map and can start a search, which sends it to our server. It is written down only if you save that search.',
      },
      {
        title: 'Your account',
        text: 'To provide the service, we keep your email address, saved plots, notes, searches, purchases and analytics choice until you delete the account. Asking for a sign-in code leaves a fingerprint of your address for a day, to limit abuse. A session ends after {{idleDays}} days without use. Apple or Google takes payments and receives a random account number; we never see your card.',
      },
      {
        title: 'Usage analytics',
        text: 'They are off until you turn them on, and you can turn them off in Settings. The app then sends our own server the name of an action, such as “sheet opened”, and nothing else. Only daily totals are kept.',
      },
      {
        title: 'On your phone',
        text: 'Your saved items and the last {{recent}} sheets that you opened are kept for offline use. Signing out removes them.',
      },
      {
        title: 'Your rights',
        text: 'In Settings you can export your data, or delete your account at once. Purchase records then stay for {{years}} years, detached from the account, as accounting law requires; backups are gone within 30 days. For any other request, write to the publisher named on Lopin’s store page, who is the data controller. You may also complain to the CNIL.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    sections: [
      {
        title: 'What Lopin is',
        text: 'Lopin presents public records for your information. They can be late, incomplete or wrong, and a source can be unavailable. Check the source and its date before you decide.',
      },
      {
        title: 'What it does not replace',
        text: 'A sheet or a report is not a valuation, a boundary survey, a statutory risk statement or a planning certificate. The land registry plan does not prove ownership or boundaries.',
      },
      {
        title: 'Fair use',
        text: 'You must not use sales records to identify the people involved, or let search engines index them. When you pass data on, keep its source and date. Do not extract data from Lopin by automated means.',
      },
      {
        title: 'Pro and the pass',
        text: 'Both are sold through your app store, which handles payment, cancellation and refunds. The subscription renews monthly until you cancel it there; deleting your account does not cancel it. A pass gives 24 hours from its confirmation, or from the end of your current pass. A refund takes back the time that it paid for. Your statutory rights as a consumer are not affected.',
      },
    ],
  },
};
