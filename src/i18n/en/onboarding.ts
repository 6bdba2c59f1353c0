export const onboarding = {
  appName: 'Studbook',
  headline: 'Know what your sets are worth',
  benefits: {
    value: { title: 'Track value and profit', text: 'Market prices for sets and minifigures' },
    scan: { title: 'Scan before you buy', text: 'Buy, watch or pass, right in the shop' },
    privacy: { title: 'No account, works offline', text: 'Your collection stays on this phone' },
  },
  chosenCurrency: 'Currency · {{name}}',
  startEmpty: 'Start empty',
  import: 'Import',
  restore: 'Restore a backup',
} as const;
