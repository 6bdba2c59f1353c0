export const discover = {
  openProfitChecker: 'Profit Checker',
  search: 'Search sets',
  searchCount_one: 'Search {{count, number}} set',
  searchCount_other: 'Search {{count, number}} sets',
  list: {
    new: 'New',
    retiring: 'Retiring soon',
    upcoming: 'Coming soon',
    gainers: 'Fastest gainers',
  },
  order: {
    new: 'newest first',
    retiring: 'soonest first',
    upcoming: 'soonest first',
    gainers: 'the highest gains',
  },
  filter: {
    verdict: 'Verdict',
    unowned: 'Not owned',
    unownedOnly: 'Only sets I don’t own',
    matchCount: '{{matchCount, number}} of {{totalText}}',
    show_one: 'Show {{count, number}} set',
    show_other: 'Show {{count, number}} sets',
    clear: 'Clear filters',
    noResults: { title: 'No sets match', message: 'Try another list, or fewer filters.' },
  },
  thisWeek: 'This week',
  retiresIn: 'Retires {{month}}',
  launchesOn: 'Out {{date}}',
  wished: 'On a wishlist',
  refresh: 'Check again',
  empty: {
    new: {
      title: 'No new sets',
      message: 'Sets appear here for the first 90 days after they launch.',
    },
    retiring: {
      title: 'Nothing is retiring soon',
      message: 'Sets appear here in their last nine months on sale.',
    },
    upcoming: {
      title: 'Nothing announced yet',
      message: 'Sets appear here as soon as they are announced.',
    },
    gainers: {
      title: 'No gainers yet',
      message: 'Sets appear here once their market price has risen.',
    },
  },
} as const;
