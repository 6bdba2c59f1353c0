import type { UnitPrice } from '@/domain/catalog/prices';
import type { Completion, CostToFinish } from '@/domain/completion/checklist';
import type { Currency } from '@/domain/money/money';
import { i18n } from '@/i18n';
import { formatMoney } from '@/i18n/format';

/** `12 of 21` */
export function formatCompletion({ ownedCount, totalCount }: Completion): string {
  return i18n.t('completion.progress', { ownedCount, totalCount });
}

/** `about $700 to finish`, or `about $700 + 1 unpriced` if the sum omits a set. */
export function formatCostToFinish(
  { cents, unpricedCount }: CostToFinish,
  currency: Currency,
): string {
  if (cents === null) return i18n.t('completion.unknownCost');
  const amount = formatMoney(cents, currency, { isRounded: true });
  return unpricedCount > 0
    ? i18n.t('completion.partialCost', { amount, count: unpricedCount })
    : i18n.t('completion.costToFinish', { amount });
}

/** `$9.20` or `Est. $9.20`, for a tile that has no room for a badge. */
export function formatTilePrice(
  { cents, isEstimated }: Pick<UnitPrice, 'cents' | 'isEstimated'>,
  currency: Currency,
): string {
  const amount = formatMoney(cents, currency);
  return isEstimated ? i18n.t('completion.estimate', { amount }) : amount;
}
