export const portfolio = {
  ownValue: 'Your value',
  atOwnValue: '{{amount}} at your value',
  flatRange: 'No change in this period',
  soldCount_one: '{{count, number}} item sold',
  soldCount_other: '{{count, number}} items sold',
  groups: {
    minifigs: 'Standalone minifigures',
    otherThemes: 'Other themes',
    noTheme: 'Not in the catalogue',
    noLocation: 'No location',
  },
  pricesPaid: {
    title: 'Add prices paid',
    message_one: '{{count, number}} item is left out of your profit',
    message_other: '{{count, number}} items are left out of your profit',
  },
  totals: {
    title: 'About this total',
    unsold: { value: 'Value', cost: 'Invested', profit: 'Profit' },
    sold: { value: 'Sold for, after fees', cost: 'Paid', profit: 'Realised profit' },
    valueWithoutCost: 'Items with no price paid',
    costWithoutValue: 'Paid for items with no price yet',
    allLive: 'Every item has a market price from the last 30 days.',
    unknownCost_one: '{{count, number}} item with no price paid',
    unknownCost_other: '{{count, number}} items with no price paid',
    unknownCostEffect: 'Left out of the profit',
    approximateRate_one: '{{count, number}} item with an approximate profit',
    approximateRate_other: '{{count, number}} items with an approximate profit',
    approximateRateEffect: 'Older than the first exchange rate we have',
  },
  caveats: {
    estimated: {
      title_one: '{{count, number}} estimated price',
      title_other: '{{count, number}} estimated prices',
      effect: '{{amount}} · no sales seen yet',
    },
    outdated: {
      title_one: '{{count, number}} price over 30 days old',
      title_other: '{{count, number}} prices over 30 days old',
      effect: '{{amount}} · at the last known price',
    },
    unpriced: {
      title_one: '{{count, number}} item with no price yet',
      title_other: '{{count, number}} items with no price yet',
      effect: 'Left out of the value',
    },
    ownValue: {
      title_one: '{{count, number}} item at your own value',
      title_other: '{{count, number}} items at your own value',
      effect: '{{amount}} · not the market price',
    },
  },
} as const;
