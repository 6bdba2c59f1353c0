import type { ItemSummary } from './catalog';
import { splitName } from './splitName';
import type { Currency } from '../money/money';

const BRICKLINK_URL = 'https://www.bricklink.com';
const EBAY_DOMAINS: Partial<Record<Currency, string>> = {
  GBP: 'ebay.co.uk',
  CAD: 'ebay.ca',
  AUD: 'ebay.com.au',
};

function getBricklinkNumber(item: ItemSummary): string | null {
  if (item.kind === 'minifig') return item.bricklinkId;
  // BrickLink numbers a series differently, so `refId` could name another of its entries.
  if (item.bricklinkNumber !== null || item.seriesNumber !== null) return item.bricklinkNumber;
  return /-\d+$/.test(item.refId) ? item.refId : `${item.refId}-1`;
}

/** BrickLink's price guide for `item`, or its search by name if the BrickLink number is unknown. */
export function getPriceGuideUrl(item: ItemSummary): string {
  const number = getBricklinkNumber(item);
  return number === null
    ? `${BRICKLINK_URL}/v2/search.page?q=${encodeURIComponent(splitName(item.name).shortName)}`
    : `${BRICKLINK_URL}/catalogPG.asp?${item.kind === 'set' ? 'S' : 'M'}=${encodeURIComponent(number)}`;
}

function getListingKeywords(item: ItemSummary): string {
  if (item.kind === 'minifig')
    return item.bricklinkId ?? `minifigure ${splitName(item.name).shortName}`;
  // Sellers omit the variant, so the name has to distinguish the sets that share a box number.
  const boxNumber = item.refId.replace(/-\d+$/, '');
  const isShared = boxNumber !== item.refId || item.seriesNumber !== null;
  return isShared ? `${boxNumber} ${splitName(item.name).shortName}` : boxNumber;
}

/** eBay's sold listings of `item`, on the site of the country that uses `currency`. */
export function getSoldListingsUrl(item: ItemSummary, currency: Currency): string {
  const query = encodeURIComponent(`LEGO ${getListingKeywords(item)}`);
  return `https://www.${EBAY_DOMAINS[currency] ?? 'ebay.com'}/sch/i.html?_nkw=${query}&LH_Sold=1&LH_Complete=1`;
}
