export const insights = {
  title: 'Insights',
  empty: {
    title: 'No insights yet',
    message: 'Add a set to see where your value lies and how it grows.',
    action: 'Find a set',
  },
  annualReturn: {
    title: 'Annualised return',
    method: 'Your yearly growth, weighted by how much you spent and when. Sales are included.',
    excluded_one: 'Leaves out {{count, number}} item that was a gift or lacks a price or date.',
    excluded_other: 'Leaves out {{count, number}} items that were gifts or lack a price or date.',
    noPurchases: {
      title: 'Not known yet',
      message: 'It needs an item with a price paid, a purchase date and a current value.',
    },
    tooRecent: {
      title: 'Too early to tell',
      message: 'It appears once your money has been invested for a year on average.',
    },
    outOfRange: {
      title: 'Off the scale',
      message: 'Your figures give no sensible yearly rate. Check your prices paid and dates.',
    },
  },
  unrealisedProfit: 'Unrealised profit',
  realisedProfit: 'Realised profit',
  history: {
    title: 'Value over time',
    unknownCost_one: '{{count, number}} item has no price paid, so it counts towards value only.',
    unknownCost_other:
      '{{count, number}} items have no price paid, so they count towards value only.',
  },
  allocation: {
    title: 'Where the value lies',
    grouping: { theme: 'By theme', condition: 'By condition' },
    minifigs: 'Standalone minifigures',
    other: 'Other themes',
    total: 'Total value',
  },
  performance: { best: 'Best holdings', worst: 'Weakest holdings' },
  realised: {
    title: 'Realised profit by year',
    total: 'All years',
    none: 'Mark a set as sold to see your profit after fees.',
    unknownCost_one: 'Leaves out {{count, number}} sold item with no price paid.',
    unknownCost_other: 'Leaves out {{count, number}} sold items with no price paid.',
  },
} as const;
