export const sync = {
  pricesAsOf: 'Prices as of {{date}}',
  downloading: 'Downloading the catalogue · {{percent}}%',
  saving: 'Saving the catalogue to your phone',
  catalogMissing: 'The catalogue will download as soon as you’re online.',
  missingRate: 'There is no {{currency}} exchange rate yet, so values are in US dollars.',
  simulated: 'These prices are simulated, not from real sales.',
  retry: 'Retry',
  failure: {
    offline: 'You’re offline. Your saved prices still work.',
    unreachable: 'Studbook couldn’t connect. Check your connection or Wi-Fi sign-in.',
    serverError: 'Prices are unavailable right now. Try again later.',
    storage: 'The new prices couldn’t be saved. Check your free storage.',
    unexpected: 'Prices couldn’t be updated. Your collection is safe.',
  },
  notDownloaded: {
    catalog: 'The catalogue hasn’t downloaded yet',
    list: 'This list couldn’t be downloaded',
  },
  downloadFailure: {
    offline: 'It will download as soon as you’re online.',
    unreachable: 'Check your connection or Wi-Fi sign-in. Studbook keeps trying.',
    serverError: 'Our server is having trouble. Studbook keeps trying.',
    storage: 'There is no room for it. Check your free storage.',
    unexpected: 'Something went wrong. Studbook keeps trying.',
  },
} as const;
