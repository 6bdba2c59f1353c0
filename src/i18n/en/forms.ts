export const forms = {
  quantity: 'Quantity',
  currency: 'Currency',
  condition: 'Condition',
  conditionHint: { new: 'Valued at the new price.', used: 'Valued at the used price.' },
  notInCatalog: 'Not in the catalog',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
} as const;
