import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LegendKey } from '@/components/charts/LegendKey';
import { StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import type { Currency } from '@/domain/money';
import type { HoldingTotals } from '@/domain/portfolio';
import { joinFacts } from '@/features/catalog/itemLabels';
import { formatCount, formatMoney } from '@/i18n/format';
import { getChangeTone } from '@/theme';

import { INVESTED_LINE } from './PortfolioChart';

/** From here on, amounts drop their cents to fit a third of the card. */
const MIN_ROUNDED_CENTS = 100_000;

export function PortfolioStats({
  totals,
  currency,
}: {
  totals: HoldingTotals;
  currency: Currency;
}): ReactElement {
  const { t } = useTranslation();
  const { costCents, profitCents, estimatedCount, unpricedCount } = totals;
  const isRounded = Math.max(costCents, Math.abs(profitCents)) >= MIN_ROUNDED_CENTS;
  const hasKnownCost = totals.unknownCostCount < totals.copyCount;
  const note = joinFacts([
    estimatedCount > 0 && t('today.value.estimated', { count: estimatedCount }),
    unpricedCount > 0 && t('today.value.unpriced', { count: unpricedCount }),
  ]);

  return (
    <>
      <StatRow
        stats={[
          {
            label: t('today.value.invested'),
            value: hasKnownCost ? formatMoney(costCents, currency, { isRounded }) : null,
            marker: <LegendKey {...INVESTED_LINE} />,
          },
          {
            label: t('today.value.profit'),
            value: hasKnownCost
              ? formatMoney(profitCents, currency, { isRounded, isSigned: true })
              : null,
            tone: getChangeTone(profitCents),
          },
          { label: t('today.value.sets'), value: formatCount(totals.setCount) },
        ]}
      />
      {note !== '' && (
        <Typography variant="footnote" tone="secondary">
          {note}
        </Typography>
      )}
    </>
  );
}
