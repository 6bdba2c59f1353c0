import { getDisplayNumber, type ItemRef, type ItemSummary } from '@/domain/catalog/catalog';
import { i18n } from '@/i18n';
import { joinFacts } from '@/i18n/format';

/** The name of a catalog item, or `Set 10255` for a reference that the catalog lacks. */
export function getItemName(item: ItemSummary | ItemRef): string {
  if ('name' in item) return item.name;
  return i18n.t(`terms.unlistedItem.${item.kind}`, { refId: item.refId });
}

/** The item's number, and its theme or series. */
export function getItemCaption(item: ItemSummary): string {
  return joinFacts([getDisplayNumber(item), item.kind === 'set' ? item.theme : item.series]);
}
