export const forms = {
  quantity: 'Quantity',
  currency: 'Currency',
  condition: 'Condition',
  conditionHint: { new: 'Valued at the new price.', used: 'Valued at the used price.' },
  notInCatalog: 'Not in the catalog',
  missing: {
    catalogTitle: 'Not in the catalog',
    catalogMessage: 'Check the number, or try again once the catalog has updated.',
    recordTitle: 'This item is gone',
    recordMessage: 'It is no longer in your collection.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
} as const;
