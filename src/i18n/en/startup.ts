export const startup = {
  openFailed: {
    title: 'Your collection couldn’t be opened',
    message: 'Nothing was changed. Check that your phone has free storage, then try again.',
  },
  newerDatabase: {
    title: 'Update Studbook to continue',
    message:
      'Your collection was saved by a newer version of Studbook. It is safe, and opens once you update.',
  },
  renderFailed: {
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Your collection is safe on your phone.',
  },
  backupOffer: 'You can still save a copy of your records.',
} as const;
