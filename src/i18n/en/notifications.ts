export const notifications = {
  title: 'Notifications',
  wishAlerts: 'Wishlist alerts',
  permission: {
    granted: { label: 'On', description: 'When a wishlist item hits its target or is retiring' },
    undetermined: { label: 'Off', description: 'Tap to turn on' },
    denied: {
      label: 'Off',
      description: 'Shown on Today only. Tap to open your phone’s settings.',
    },
  },
  newSets: {
    title: 'New sets',
    description: 'When sets join the catalogue',
    denied: 'Allow notifications for Studbook in your phone’s settings first.',
    pending: 'Saved. Notifications start as soon as Studbook can connect.',
  },
  alertsOff: 'Notifications are off, so alerts show on Today only.',
  turnOn: 'Turn on',
  openSettingsFailed: 'Open your phone’s settings and choose Studbook, then Notifications.',
} as const;
