export const leaderboard = {
  title: 'Leaderboard',
  join: {
    headline: 'See where your collection ranks',
    message:
      'Compare with other collectors, with no names and no account. Nothing is sent until you join.',
    action: 'Join the leaderboard',
  },
  sent: {
    previewTitle: 'What will be sent',
    title: 'What is sent',
    id: 'A random ID',
    idPreview: 'Created when you join',
    setCount: 'Your number of sets',
    band: 'Your value band',
    bandValue: '{{band}} (USD)',
    note: 'These three are sent each time you open Studbook. Your list of sets, prices and exact value never are. Leaving removes your entry.',
  },
  band: { lowest: 'Under {{max}}', between: '{{min}} to {{max}}', highest: '{{min}} or more' },
  rank: {
    title: 'Your rank',
    updating: 'Updating your rank…',
    value: '#{{rank, number}}',
    total_one: 'The first collector here',
    total_other: 'of {{count, number}} collectors',
    top: 'Top {{percent}}%',
    method: 'Ranked by value band, then number of sets. Equal collections share a rank.',
  },
  spread: { title: 'Collectors by value band', you: 'You' },
  failure: {
    title: 'No rank yet',
    message: 'The leaderboard couldn’t be reached. Studbook tries again the next time you open it.',
    lastRank: 'Rank as of {{date}}',
  },
  leave: {
    action: 'Leave the leaderboard',
    title: 'Leave the leaderboard?',
    message: 'Your entry is removed and nothing more is sent. You can join again at any time.',
    confirm: 'Leave',
    removed: 'Your leaderboard entry has been removed.',
    pending: 'You’ve left. Your entry will be removed when you next open Studbook online.',
  },
} as const;
