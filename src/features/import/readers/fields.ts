/** The fields that the user can assign to a column, in the order of the mapping screen. */
export const EDITABLE_FIELDS = [
  'number',
  'name',
  'quantity',
  'pricePaid',
  'additionalCost',
  'currency',
  'purchaseDate',
  'condition',
  'newQuantity',
  'usedQuantity',
  'location',
  'ownValue',
  'notes',
  'status',
  'ownedFlag',
  'wishFlag',
  'targetPrice',
  /** A count, or a yes for all of the row's copies. */
  'soldQuantity',
  'salePrice',
  'saleFees',
  'saleDate',
  'saleCurrency',
  'itemType',
  'variant',
] as const;
export type EditableField = (typeof EDITABLE_FIELDS)[number];

export const FIELDS = [
  ...EDITABLE_FIELDS,
  'wishQuantity',
  /** The copies of a wanted item that were bought since it was listed. */
  'filledQuantity',
  'subCondition',
  /** A retail or asking price. Never imported; it only shows the file's decimal separator. */
  'listPrice',
  'ownValueCurrency',
  'source',
  'purchaseId',
  'orderId',
  'orderStatus',
  'deletedFlag',
] as const;
export type Field = (typeof FIELDS)[number];

export const AMOUNT_FIELDS = [
  'pricePaid',
  'additionalCost',
  'ownValue',
  'targetPrice',
  'salePrice',
  'saleFees',
  'listPrice',
] as const satisfies Field[];
export type AmountField = (typeof AMOUNT_FIELDS)[number];

/** Cell text by field. A blank cell and a missing column are both absent. */
export type RowFields = Partial<Record<Field, string>>;
