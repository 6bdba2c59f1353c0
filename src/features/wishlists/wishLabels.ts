import { convertMoney, type Exchange } from '@/domain/money/exchange';
import type { Money } from '@/domain/money/money';
import { i18n } from '@/i18n';
import { formatMoney } from '@/i18n/format';

/** `money` in the exchange's currency at the latest rate, or unchanged if that rate is missing. */
export function formatConverted(money: Money, exchange: Exchange): string {
  const cents = convertMoney(money, exchange);
  return cents === null
    ? formatMoney(money.cents, money.currency)
    : formatMoney(cents, exchange.currency);
}

export function formatTarget(target: Money | null, exchange: Exchange): string {
  if (!target) return i18n.t('wishlists.target.none');
  return i18n.t('wishlists.target.amount', { amount: formatConverted(target, exchange) });
}
