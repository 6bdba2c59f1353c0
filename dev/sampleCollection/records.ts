import type { PriceType } from '@/domain/catalog/catalog';
import type { Condition, ItemSource } from '@/domain/collection/ownedItem';
import type { Cents, Money } from '@/domain/money/money';

/** Amounts are in USD. An age is the number of days before today. */
export interface SamplePurchase {
  refId: string;
  priceCents: Cents | null;
  ageDays: number;
  quantity?: number;
  condition?: Condition;
  source?: ItemSource;
  notes?: string;
  location?: string;
  ownValue?: Money;
  sale?: { priceCents: Cents; feesCents: Cents; ageDays: number };
}

export interface SampleWish {
  refId: string;
  priceType: PriceType;
  /** The target over the current price, so a ratio above 1 is already met. */
  targetRatio: number | null;
}

/** Every id is in the dev server's sample catalog. */
export const SAMPLE_PURCHASES: SamplePurchase[] = [
  { refId: '21322', priceCents: 199_99, ageDays: 1900, location: 'Loft' },
  {
    refId: '10260',
    priceCents: 239_00,
    ageDays: 1750,
    location: 'Living room',
    condition: 'built',
  },
  {
    refId: '70620',
    priceCents: 480_00,
    ageDays: 1620,
    location: 'Living room',
    condition: 'built',
  },
  { refId: '75252', priceCents: 699_99, ageDays: 1540, location: 'Loft' },
  { refId: '75280', priceCents: 23_99, ageDays: 1510, location: 'Loft', quantity: 4 },
  { refId: '10255', priceCents: 249_99, ageDays: 1380, location: 'Loft' },
  {
    refId: '10270',
    priceCents: 179_99,
    ageDays: 1310,
    location: 'Living room',
    condition: 'built',
  },
  { refId: '10497', priceCents: 75_00, ageDays: 1220, location: 'Garage', quantity: 2 },
  { refId: '21325', priceCents: 143_99, ageDays: 1160 },
  { refId: '10278', priceCents: 199_99, ageDays: 1130, location: 'Loft' },
  { refId: '21309', priceCents: null, ageDays: 1050, location: 'Living room', condition: 'built' },
  { refId: '76210', priceCents: 439_99, ageDays: 930, location: 'Garage' },
  { refId: '75313', priceCents: 799_99, ageDays: 840, location: 'Loft' },
  { refId: '31120', priceCents: 79_99, ageDays: 790 },
  { refId: '10281', priceCents: 0, ageDays: 700, condition: 'built', notes: 'Birthday present' },
  { refId: '42110', priceCents: 165_00, ageDays: 610, condition: 'opened' },
  {
    refId: '75060',
    priceCents: 260_00,
    ageDays: 520,
    condition: 'incomplete',
    notes: 'No stand',
    ownValue: { cents: 300_00, currency: 'USD' },
  },
  { refId: '10316', priceCents: 424_99, ageDays: 440, location: 'Garage' },
  { refId: '10305', priceCents: 339_99, ageDays: 385 },
  { refId: '21343', priceCents: 103_99, ageDays: 300 },
  { refId: '21103', priceCents: 140_00, ageDays: 215 },
  { refId: '42154', priceCents: 119_99, ageDays: 150 },
  { refId: '75301', priceCents: 42_50, ageDays: 70 },
  { refId: '21338', priceCents: 152_99, ageDays: 18 },
  {
    refId: '75810',
    priceCents: 199_99,
    ageDays: 1950,
    sale: { priceCents: 640_00, feesCents: 83_20, ageDays: 410 },
  },
  {
    refId: '21319',
    priceCents: 47_99,
    ageDays: 1600,
    sale: { priceCents: 98_00, feesCents: 12_74, ageDays: 120 },
  },
  {
    refId: '71360',
    priceCents: 59_99,
    ageDays: 1400,
    sale: { priceCents: 35_00, feesCents: 0, ageDays: 45 },
  },
  {
    refId: 'fig-014651',
    priceCents: 4_99,
    ageDays: 1020,
    quantity: 3,
    condition: 'opened',
    source: 'collectiblePull',
  },
  { refId: 'fig-006403', priceCents: 0, ageDays: 330, condition: 'opened', source: 'trade' },
  { refId: 'fig-014392', priceCents: 11_50, ageDays: 95, condition: 'opened' },
];

export const SAMPLE_WISHLISTS: { name: string; wishes: SampleWish[] }[] = [
  {
    name: 'Buy before they retire',
    wishes: [
      { refId: '10297', priceType: 'new', targetRatio: 1.05 },
      { refId: '71741', priceType: 'new', targetRatio: 0.9 },
      { refId: '75331', priceType: 'new', targetRatio: 0.85 },
      { refId: '10320', priceType: 'new', targetRatio: null },
    ],
  },
  {
    name: 'One day',
    wishes: [
      { refId: '10224', priceType: 'used', targetRatio: 0.8 },
      { refId: '21310', priceType: 'new', targetRatio: null },
      { refId: 'fig-006401', priceType: 'used', targetRatio: 0.75 },
    ],
  },
];
