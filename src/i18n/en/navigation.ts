export const navigation = {
  today: 'Today',
  collection: 'Collection',
  discover: 'Discover',
  wishlists: 'Wishlists',
  notFoundTitle: 'This page doesn’t exist',
  notFoundMessage: 'The link may be old or mistyped.',
  goToToday: 'Go to Today',
} as const;
