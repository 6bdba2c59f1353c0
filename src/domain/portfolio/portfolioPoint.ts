import type { Portfolio } from './portfolio';
import type { CalendarDate } from '../calendar/dates';
import { getItemKey } from '../catalog/catalog';
import { getPriceType, type OwnedItem } from '../collection/ownedItem';
import { hashText } from '../hashText';
import type { Cents } from '../money/money';

/** The collection as recorded on one local day. */
export interface PortfolioPoint {
  date: CalendarDate;
  valueUsdCents: Cents;
  investedUsdCents: Cents;
  copyCount: number;
  /**
   * Identifies the copies that the value covers. Once the records give another checksum for `date`,
   * they were corrected and the value no longer applies. Null in database and backup format 1.
   */
  checksum: number | null;
}

/** At the end of `date`. A record without a purchase date has always been held. */
export function isHeldOn({ purchaseDate, sale }: OwnedItem, date: CalendarDate): boolean {
  return (purchaseDate === null || purchaseDate <= date) && (sale === null || sale.date > date);
}

/** Proportional to the quantity, so that splitting a record leaves a sum of checksums unchanged. */
function getChecksum(ownedItem: OwnedItem): number {
  const priceKey = `${getItemKey(ownedItem)} ${getPriceType(ownedItem.condition)}`;
  return ownedItem.quantity * hashText(priceKey);
}

export function sumChecksums(ownedItems: OwnedItem[]): number {
  return ownedItems.reduce((sum, ownedItem) => sum + getChecksum(ownedItem), 0);
}

export function createPortfolioPoint(usdPortfolio: Portfolio, date: CalendarDate): PortfolioPoint {
  const { totals, unsoldHoldings } = usdPortfolio;
  return {
    date,
    valueUsdCents: totals.valueCents,
    investedUsdCents: totals.costCents,
    copyCount: totals.copyCount,
    checksum: sumChecksums(unsoldHoldings.map(({ ownedItem }) => ownedItem)),
  };
}

/** Gives `point` the checksum of the present records, so that a later correction invalidates it. */
export function addChecksum(point: PortfolioPoint, ownedItems: OwnedItem[]): PortfolioPoint {
  const heldItems = ownedItems.filter((ownedItem) => isHeldOn(ownedItem, point.date));
  return { ...point, checksum: sumChecksums(heldItems) };
}
