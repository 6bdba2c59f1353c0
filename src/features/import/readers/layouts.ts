import type { ExportSite, ImportSite } from '@/domain/collection/importSite';

import type { DateOrder } from './dates';
import type { Field } from './fields';

export type Destination = 'collection' | 'wishlist';

export interface Layout {
  site: ImportSite;
  /** Each field's headings, in order of preference. Case, spaces and punctuation are ignored. */
  columns: Partial<Record<Field, string[]>>;
  /** A file has this layout when it has a column for each of these fields. */
  requiredFields: Field[];
  /** `inferred` tells a minifigure from a set by the form of its id. */
  itemKind: 'set' | 'minifig' | 'inferred' | 'itemTypeColumn';
  /** Copies in a row that states no quantity. */
  defaultQuantity: 0 | 1;
  /** Set where the file does not say whether its items are owned, so that the user is asked. */
  suggestedDestination?: Destination;
  /** Applies when no date in the file settles the order. */
  dateOrder?: DateOrder;
  /** True if `requiredFields` alone tell the layout from a collector's own list. */
  hasUniqueHeadings?: boolean;
}

/** A collector's own list, whose columns are guessed. */
export const SPREADSHEET_LAYOUT: Layout = {
  site: 'spreadsheet',
  columns: {},
  requiredFields: ['number'],
  itemKind: 'inferred',
  defaultQuantity: 1,
};

const STUDBOOK_EXPORT_LAYOUT: Layout = {
  ...SPREADSHEET_LAYOUT,
  columns: {
    itemType: ['Type'],
    number: ['Catalogue number'],
    name: ['Name'],
    quantity: ['Quantity'],
    condition: ['Condition'],
    source: ['Source'],
    pricePaid: ['Price paid each'],
    currency: ['Purchase currency'],
    purchaseDate: ['Purchase date'],
    purchaseId: ['Purchase ID'],
    location: ['Location'],
    ownValue: ['Own value each'],
    ownValueCurrency: ['Own value currency'],
    salePrice: ['Sale price'],
    saleFees: ['Sale fees'],
    saleCurrency: ['Sale currency'],
    saleDate: ['Sale date'],
    notes: ['Notes'],
  },
  requiredFields: ['number', 'itemType', 'pricePaid'],
  hasUniqueHeadings: true,
};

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
  name: ['Item name', 'Item Description', 'Description'],
  condition: ['Condition'],
  subCondition: ['Sub-Condition', 'Completeness'],
  currency: ['Currency', 'Base Currency', 'BASECURRENCYCODE'],
  notes: ['Remarks'],
};

const BRICKLINK_ORDER_LAYOUT: Layout = {
  site: 'bricklink',
  columns: {
    ...BRICKLINK_COLUMNS,
    orderId: ['Order ID'],
    itemType: ['Item Type'],
    orderStatus: ['Order Status'],
    quantity: ['Qty', 'Quantity'],
    pricePaid: ['Each', 'Price'],
    purchaseDate: ['Order Date', 'Batch Date'],
  },
  requiredFields: ['orderId', 'number', 'itemType', 'quantity'],
  itemKind: 'itemTypeColumn',
  defaultQuantity: 0,
  dateOrder: 'monthFirst',
  hasUniqueHeadings: true,
};

const REBRICKABLE_COLUMNS = {
  ...PURCHASE_COLUMNS,
  number: ['Set Number', 'set_num', 'Fig Number', 'fig_num', 'Minifig Number', 'minifig_num'],
  name: ['Set name', 'Name'],
  quantity: ['Quantity', 'Qty'],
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
  STUDBOOK_EXPORT_LAYOUT,
  BRICKLINK_ORDER_LAYOUT,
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
    hasUniqueHeadings: true,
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
      pricePaid: ['My Cost', 'Cost'],
      listPrice: ['Price'],
    },
    requiredFields: ['number', 'itemType', 'quantity'],
    itemKind: 'itemTypeColumn',
    defaultQuantity: 0,
  },
  {
    site: 'rebrickable',
    columns: REBRICKABLE_COLUMNS,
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
    columns: {
      ...BRICKLINK_COLUMNS,
      quantity: ['MINQTY'],
      filledQuantity: ['QTYFILLED'],
      targetPrice: ['MAXPRICE'],
    },
    requiredFields: ['number'],
    itemKind: 'itemTypeColumn',
    defaultQuantity: 1,
    suggestedDestination: 'wishlist',
  },
];

/** What the error for an unrecognised file tells the user to look for. */
export const EXPECTED_HEADINGS: Record<ExportSite, string[]> = {
  brickset: ['Number', 'Qty owned'],
  bricklink: ['Item No', 'Category', 'Quantity'],
  rebrickable: ['Set Number', 'Quantity'],
  brickeconomy: ['Number', 'Paid'],
};
