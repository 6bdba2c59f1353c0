export const today = {
  openSearch: 'Search',
  openSettings: 'Settings',
  value: {
    title: 'Collection value',
    awaitingPrices: 'Awaiting prices',
    noChange: 'Prices flat',
    sets: 'Sets',
    minifigs: 'Minifigures',
    pieces: 'Pieces',
  },
  period: { today: 'today', since: 'since {{day}}' },
  empty: {
    noSets: {
      title: 'No sets yet',
      message: 'Scan a box or bring your list to see what it’s worth.',
    },
    allSold: { title: 'Everything is sold', message: 'Your next set starts the collection again.' },
    scan: 'Scan a set',
    import: 'Import a collection',
  },
  sales: { profit: '{{amount}} realised profit', proceeds: '{{amount}} after fees' },
  topMovers: 'Top movers',
  mostValuable: 'Most valuable',
  setOfDay: 'Set of the Day',
  setOfDayFailed: 'The Set of the Day didn’t download.',
  changes: {
    title: 'What changed',
    infoTitle: 'About this change',
    fromPrices: 'from prices {{period}}',
    total: 'Change in value',
    range: '{{start}} to {{end}}',
    byItem: 'Prices by item',
    movedCount: '{{count, number}} moved',
    noMoves: {
      title: 'No price moved',
      message: 'None of your items changed in price {{period}}.',
    },
    causes: {
      prices: {
        name: 'Prices',
        meaning: 'Market moves of what you held all along. Only this is profit.',
      },
      exchangeRate: {
        name: 'Exchange rate',
        meaning: 'Market prices are in US dollars, so their value moves with the rate.',
      },
      bought: { name: 'Bought', meaning: 'What you bought since, at today’s value.' },
      sold: { name: 'Sold', meaning: 'What you sold since, at the value that it had.' },
      revalued: {
        name: 'Revalued',
        meaning: 'A new price source, a changed or replaced estimate, or your own value.',
      },
    },
  },
} as const;
