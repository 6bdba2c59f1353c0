import type { Cents, Currency } from '@/domain/money/money';
import { type BuyAdvice, isWithinBuyLimit } from '@/domain/valuation/buyAdvice';
import { i18n } from '@/i18n';
import { formatMoney } from '@/i18n/format';

/** "$412", or "$5.48" for a limit that `roundBuyLimit` left exact. */
export function formatLimitAmount(limitCents: Cents, currency: Currency): string {
  return formatMoney(limitCents, currency, { isRounded: limitCents % 100 === 0 });
}

/** "Buy up to $412", or "Buy only up to $412" if the judged price is higher. */
export function formatBuyLimit(
  advice: BuyAdvice,
  currency: Currency,
  form: 'sentence' | 'afterBuy' = 'sentence',
): string | null {
  if (advice.buyLimitCents === null) return null;
  return i18n.t(`offers.limit.${form}.${isWithinBuyLimit(advice) ? 'within' : 'exceeded'}`, {
    limit: formatLimitAmount(advice.buyLimitCents, currency),
  });
}
