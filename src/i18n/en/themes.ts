export const themes = {
  subthemeTitle: '{{theme}}: {{subtheme}}',
  youOwn: 'You own',
  ownedValue: 'Owned value',
  missingCount: '{{count, number}} missing',
  filter: { all: 'All', owned: 'Owned', missing: 'Missing' },
  yearRange: '{{firstYear}} to {{lastYear}}',
  section: { upcoming: 'Coming soon', uncounted: 'Also yours' },
  notCounted: 'Not counted',
  ownValue: 'Your value {{amount}}',
  inCompleteSeries: 'In a bundle',
  info: {
    title: 'About these totals',
    value: { set: 'Your sets', minifig: 'Your standalone figures' },
    cost: { new: 'To finish, new', used: 'To finish, used' },
    tiles: 'A set that you own shows the value of your copies. Any other shows its new price.',
    counting:
      'Each released set counts once. Bundles, random packs, books and gear add to your value, but aren’t needed to finish.',
  },
  empty: {
    all: {
      title: 'No sets to collect here',
      message: 'The catalogue on this phone has no sets in this theme.',
      action: 'See all themes',
    },
    owned: {
      title: 'None of these is yours yet',
      message: 'Open a set to add it, or tap its heart to wish for it.',
      action: 'Show all sets',
    },
    missing: {
      title: 'Nothing is missing',
      message: 'You own every set that has been released.',
      action: 'Show all sets',
    },
  },
} as const;
