export const notificationChannels = {
  priceAlerts: 'Price alerts',
  newSets: 'New sets',
} as const;
