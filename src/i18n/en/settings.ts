export const settings = {
  title: 'Settings',
  display: 'Display',
  appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  about: 'About',
  version: 'Studbook {{version}}',
  trademark:
    'LEGO® is a trademark of the LEGO Group, which does not sponsor, authorise or endorse this app.',
  privacy: {
    title: 'Privacy',
    summary: 'What leaves your phone',
    headline: 'Your collection stays on this phone',
    message:
      'Studbook has no account, adverts or analytics. Your list of sets, prices paid, notes and wishlists are never uploaded.',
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
    closing: 'Nothing else leaves your phone.',
  },
  credits: {
    title: 'Data sources',
    summary: 'Where prices come from',
    introduction: 'The catalogue, prices and exchange rates on your phone come from these sources.',
    simulated: 'Simulated',
    linkFailed: 'That link couldn’t be opened.',
    emptyTitle: 'No sources to show yet',
    emptyMessage: 'They arrive with the catalogue.',
    refresh: 'Update the catalogue',
  },
} as const;
