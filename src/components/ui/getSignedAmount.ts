import type { Cents, Currency } from '@/domain/money/money';
import { formatMoney, type MoneyFormatOptions } from '@/i18n/format';
import { getChangeTone } from '@/theme';

import type { Stat } from './StatRow';

export type TonedValue = Pick<Stat, 'value' | 'tone'>;

/** A profit or loss, with its sign and tone. The value is null if `cents` is. */
export function getSignedAmount(
  cents: Cents | null,
  currency: Currency,
  options?: MoneyFormatOptions,
): TonedValue {
  return {
    value: cents === null ? null : formatMoney(cents, currency, { ...options, isSigned: true }),
    tone: getChangeTone(cents),
  };
}
