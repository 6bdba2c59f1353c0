export const startup = {
  openFailedTitle: 'Your collection could not be opened',
  openFailedMessage: 'Nothing was changed. Check that your phone has free storage, then try again.',
  newerDatabaseTitle: 'Update Studbook to continue',
  newerDatabaseMessage:
    'Your collection was saved by a newer version of Studbook. It is safe, and opens once you update.',
  crashTitle: 'Something went wrong',
  crashMessage: 'This screen could not be shown. Your collection is safe on your phone.',
} as const;
