export const forms = {
  quantity: 'Quantity',
  currency: 'Currency',
  condition: 'Condition',
  conditionHint: { new: 'Valued at the new price.', used: 'Valued at the used price.' },
  pricePaidFor: 'Price paid for {{name}}',
  feeInvalid: 'Enter a fee under 100%, like 12.9.',
  clearDate: 'Clear date',
  notInCatalog: 'Not in the catalogue',
  awaitingCatalog: 'Awaiting catalogue',
  missing: {
    catalogTitle: 'Not in the catalogue',
    catalogMessage: 'Check the number, or try again once the catalogue has updated.',
    recordTitle: 'This item is gone',
    recordMessage: 'It is no longer in your collection.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
} as const;
