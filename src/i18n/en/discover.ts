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
  retiresIn: 'Retires\u00a0in\u00a0{{month}}',
  launchesOn: 'Out {{date}}',
  owned_one: 'Owned',
  owned_other: 'Owned ×{{count, number}}',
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
