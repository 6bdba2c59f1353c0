import type { ImportSite } from '@/domain/collection/importSite';

export const FIELDS = [
  'number',
  'variant',
  'itemType',
  'name',
  'quantity',
  'newQuantity',
  'usedQuantity',
  'ownedFlag',
  'wishFlag',
  'wishQuantity',
  'condition',
  'subCondition',
  'pricePaid',
  'additionalCost',
  'targetPrice',
  /** A retail or asking price. Never imported; it only shows the file's decimal separator. */
  'listPrice',
  'currency',
  'purchaseDate',
  'saleDate',
  'deletedFlag',
  'notes',
] as const;
export type Field = (typeof FIELDS)[number];

export type Destination = 'collection' | 'wishlist';

export interface Layout {
  site: ImportSite;
  /** Each field's headings, in order of preference. Case, spaces and punctuation are ignored. */
  columns: Partial<Record<Field, string[]>>;
  /** A file has this layout when it has a column for each of these fields. */
  requiredFields: Field[];
  /** `inferred` tells a figure from a set by the form of its id. */
  itemKind: 'set' | 'minifig' | 'inferred' | 'itemTypeColumn';
  /** Copies in a row that states no quantity. */
  defaultQuantity: 0 | 1;
  /** Set where the file does not say whether its items are owned, so that the user is asked. */
  suggestedDestination?: Destination;
}

const PURCHASE_COLUMNS = {
  pricePaid: ['Paid', 'Price paid', 'Purchase price'],
  currency: ['Currency', 'Currency code'],
  purchaseDate: ['Date acquired', 'Purchase date', 'Date purchased', 'Acquired', 'Date'],
  saleDate: ['Date sold', 'Sold date', 'Sale date'],
  condition: ['Condition now', 'Condition'],
  notes: ['Notes', 'Note'],
};

// `OwnedBy`, `WantedBy`, `OwnCount` and `WantCount` count the site's members, so none is listed.
// Neither are the purchase columns: a user can give one of Brickset's flags any such heading.
const BRICKSET_SET_COLUMNS = {
  number: ['Number', 'Set number'],
  variant: ['Variant', 'Number variant'],
  name: ['Set name', 'Name'],
  quantity: ['Qty owned', 'Quantity owned'],
  newQuantity: ['Qty owned new'],
  usedQuantity: ['Qty owned used'],
  ownedFlag: ['Own', 'Owned'],
  wishFlag: ['Want', 'Wanted'],
  wishQuantity: ['Qty wanted'],
  notes: ['User notes', 'Notes'],
};

const BRICKSET_SET_LAYOUT: Omit<Layout, 'requiredFields'> = {
  site: 'brickset',
  columns: BRICKSET_SET_COLUMNS,
  itemKind: 'set',
  defaultQuantity: 0,
};

const BRICKSET_COPY_COLUMNS = {
  ...PURCHASE_COLUMNS,
  number: ['Set number', 'Number'],
  variant: ['Variant', 'Number variant'],
  name: ['Set name', 'Name'],
  quantity: ['Quantity', 'Qty'],
  pricePaid: ['Price paid'],
  additionalCost: ['Additional price paid', 'Additional price'],
  deletedFlag: ['Deleted'],
};

const BRICKLINK_COLUMNS = {
  number: ['Item No', 'ITEMID', 'Item number'],
  itemType: ['ITEMTYPE', 'ItemTypeID', 'Category'],
  name: ['Item name', 'Description'],
  condition: ['Condition'],
  subCondition: ['Sub-Condition', 'Completeness'],
  notes: ['Remarks'],
};

const BRICKECONOMY_COLUMNS = {
  ...PURCHASE_COLUMNS,
  number: ['Number', 'Set number', 'Minifig number'],
  name: ['Set name', 'Name'],
  quantity: ['Owned', 'Quantity', 'Qty'],
  wishQuantity: ['Wanted'],
  listPrice: ['Retail'],
};

/** The first layout that fits is used: Brickset's headings include some of BrickEconomy's. */
export const CSV_LAYOUTS: Layout[] = [
  {
    site: 'brickset',
    columns: {
      number: ['Minifig number', 'Number'],
      name: ['Minifig name', 'Name'],
      // `QtyOwned` and `OwnedInSets` include the figures inside owned sets.
      quantity: ['Qty owned loose', 'Owned loose'],
      wishFlag: ['Want', 'Wanted'],
      notes: ['User notes', 'Notes'],
    },
    requiredFields: ['number', 'quantity'],
    itemKind: 'minifig',
    defaultQuantity: 0,
  },
  { ...BRICKSET_SET_LAYOUT, requiredFields: ['number', 'quantity'] },
  { ...BRICKSET_SET_LAYOUT, requiredFields: ['number', 'wishQuantity'] },
  { ...BRICKSET_SET_LAYOUT, requiredFields: ['number', 'variant', 'ownedFlag'] },
  {
    site: 'brickset',
    columns: BRICKSET_COPY_COLUMNS,
    requiredFields: ['number', 'pricePaid'],
    itemKind: 'set',
    defaultQuantity: 1,
  },
  {
    site: 'bricklink',
    columns: {
      ...BRICKLINK_COLUMNS,
      quantity: ['Quantity', 'QTY'],
      pricePaid: ['My Cost'],
      listPrice: ['Price'],
      currency: ['Currency', 'BASECURRENCYCODE'],
    },
    requiredFields: ['number', 'itemType', 'quantity'],
    itemKind: 'itemTypeColumn',
    defaultQuantity: 0,
  },
  {
    site: 'rebrickable',
    columns: {
      ...PURCHASE_COLUMNS,
      number: ['Set Number', 'set_num', 'Fig Number', 'fig_num', 'Minifig Number', 'minifig_num'],
      name: ['Set name', 'Name'],
      quantity: ['Quantity', 'Qty'],
    },
    requiredFields: ['number', 'quantity'],
    itemKind: 'inferred',
    defaultQuantity: 0,
    suggestedDestination: 'collection',
  },
  {
    site: 'brickeconomy',
    columns: BRICKECONOMY_COLUMNS,
    requiredFields: ['number', 'quantity'],
    itemKind: 'inferred',
    defaultQuantity: 0,
  },
  {
    site: 'brickeconomy',
    columns: BRICKECONOMY_COLUMNS,
    requiredFields: ['number', 'pricePaid'],
    itemKind: 'inferred',
    defaultQuantity: 1,
  },
];

/** An XML item's tags are its columns. A store inventory has `QTY`; a wanted list has none. */
export const XML_LAYOUTS: Layout[] = [
  ...CSV_LAYOUTS.filter((layout) => layout.site === 'bricklink'),
  {
    site: 'bricklink',
    columns: { ...BRICKLINK_COLUMNS, quantity: ['MINQTY'], targetPrice: ['MAXPRICE'] },
    requiredFields: ['number'],
    itemKind: 'itemTypeColumn',
    defaultQuantity: 1,
    suggestedDestination: 'wishlist',
  },
];

/** What the error for an unrecognised file tells the user to look for. */
export const EXPECTED_HEADINGS: Record<ImportSite, string[]> = {
  brickset: ['Number', 'Qty owned'],
  bricklink: ['Item No', 'Category', 'Quantity'],
  rebrickable: ['Set Number', 'Quantity'],
  brickeconomy: ['Number', 'Paid'],
};

export const PARTS_LIST_HEADINGS = ['Part', 'part_num', 'Part number', 'Element ID', 'BLItemNo'];
