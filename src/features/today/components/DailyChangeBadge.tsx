import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Currency } from '@/domain/money/money';
import type { DailyChange } from '@/domain/portfolio/dailyChange';
import { formatMoney } from '@/i18n/format';
import { getChangeTone } from '@/theme';

import { useChangeDayLabel } from '../hooks/useChangeDayLabel';

export function DailyChangeBadge({
  change,
  currency,
}: {
  change: DailyChange;
  currency: Currency;
}): ReactElement {
  const { t } = useTranslation();
  const day = useChangeDayLabel();
  const { changeCents, percent } = change;
  if (!percent) return <Badge label={t('today.value.noChange', { day })} />;

  const label = t('today.value.change', {
    amount: formatMoney(changeCents, currency, { isSigned: true }),
    percent: Math.abs(percent).toFixed(2),
    day,
  });
  return (
    <Badge
      label={label}
      tone={getChangeTone(changeCents)}
      icon={changeCents > 0 ? TrendingUp : TrendingDown}
    />
  );
}
