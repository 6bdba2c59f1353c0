export const sync = {
  pricesAsOf: 'Prices as of {{date}}',
  downloading: 'Downloading the catalog · {{percent}}%',
  saving: 'Saving the catalog to your phone',
  catalogMissing: 'The catalog is still to download. It starts as soon as you are connected.',
  missingRate: 'There is no {{currency}} exchange rate yet, so values are in US dollars.',
  simulated: 'These prices are simulated, not from real sales.',
  retry: 'Retry',
  failure: {
    offline: 'You are offline. Your saved prices still work.',
    unreachable: 'The price server could not be reached. Check your connection or Wi-Fi sign-in.',
    serverError: 'The price server has a problem. Try again in a while.',
    storage: 'The new prices could not be saved. Check your free storage.',
  },
} as const;
