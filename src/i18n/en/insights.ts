export const insights = {
  title: 'Insights',
  empty: {
    title: 'No insights yet',
    message: 'Add a set to see where your value lies and how it grows.',
    action: 'Find a set',
  },
  annualReturn: {
    title: 'Annualised return',
    known: 'Your yearly growth, weighted by how much you spent and when. Sales are included.',
    excluded_one: 'Leaves out {{count, number}} item that was a gift or lacks a price or date.',
    excluded_other: 'Leaves out {{count, number}} items that were gifts or lack a price or date.',
    noPurchases: 'Add purchase dates to see your yearly return.',
    tooRecent: 'A yearly return appears once your money has been invested for a year on average.',
    outOfRange: 'Your prices paid and dates give no sensible yearly return. Check them.',
  },
  unrealisedProfit: 'Unrealised profit',
  realisedProfit: 'Realised profit',
  history: 'Value over time',
  allocation: {
    title: 'Where the value lies',
    grouping: { theme: 'Theme', condition: 'Condition', location: 'Location' },
    total: 'Total value',
  },
  performance: { best: 'Best holdings', worst: 'Weakest holdings' },
  realised: {
    title: 'Realised profit by year',
    total: 'All years',
    proceeds: '{{amount}} after fees',
    unknownCost_one: 'Leaves out {{count, number}} sold item with no price paid.',
    unknownCost_other: 'Leaves out {{count, number}} sold items with no price paid.',
  },
} as const;
