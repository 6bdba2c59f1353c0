export const settings = {
  title: 'Settings',
  display: 'Display',
  appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  about: 'About',
  version: 'Studbook {{version}}',
  trademark:
    'LEGO® is a trademark of the LEGO Group, which does not sponsor, authorise or endorse this app.',
  legal: { privacyPolicy: 'Privacy policy', termsOfUse: 'Terms of use' },
  linkFailed: 'That link couldn’t be opened.',
  privacy: {
    title: 'Privacy',
    summary: 'What leaves your phone',
    headline: 'Your collection stays on this phone',
    message:
      'Studbook has no account or adverts, and does not track you. Your list of sets, prices paid, notes and wishlists are never uploaded.',
    leaderboard: {
      title: 'Your leaderboard entry',
      text: 'Only if you join: a random ID, your number of sets and a value band. Leaving removes it.',
    },
    pushToken: {
      title: 'A notification ID',
      text: 'Only while new-set notifications are on. It is never linked to your leaderboard entry.',
    },
    purchaseToken: {
      title: 'Your store receipt',
      text: 'Only if you subscribe, to confirm your subscription with the app store.',
    },
    scannedCode: {
      title: 'An unknown code',
      text: 'A scanned code is looked up online only if the catalogue on your phone lacks it. Camera pictures are never sent.',
    },
    photos: {
      title: 'Requests for photos',
      text: 'Photos load from the site that hosts them, which sees the ones you view.',
    },
    links: {
      title: 'Links that you open',
      text: 'A link to BrickLink or eBay tells that site which item you are checking.',
    },
    scannerMetrics: {
      title: 'Scanner metrics, on Android',
      text: 'Scanning uses Google’s ML Kit, which sends Google usage and performance metrics, but never your pictures.',
    },
    closing: 'Nothing else leaves your phone.',
  },
  credits: {
    title: 'Data sources',
    summary: 'Where prices come from',
    introduction: 'The catalogue, prices and exchange rates on your phone come from these sources.',
    simulated: 'Simulated',
    emptyTitle: 'No sources to show yet',
    emptyMessage: 'They arrive with the catalogue.',
    refresh: 'Update the catalogue',
  },
} as const;
