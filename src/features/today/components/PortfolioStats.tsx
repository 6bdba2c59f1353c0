import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LegendKey } from '@/components/charts/LegendKey';
import { StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import type { Currency } from '@/domain/money/money';
import { countOutdatedCopies, hasKnownProfit, type Portfolio } from '@/domain/portfolio/portfolio';
import { INVESTED_LINE } from '@/features/portfolio/components/PortfolioChart';
import { formatCount, formatMoney, joinFacts } from '@/i18n/format';
import { useToday } from '@/runtime/useToday';
import { getChangeTone } from '@/theme';

/** From here on, amounts drop their cents to fit a third of the card. */
const MIN_ROUNDED_CENTS = 100_000;

export function PortfolioStats({
  portfolio: { totals, unsoldHoldings },
  currency,
}: {
  portfolio: Portfolio;
  currency: Currency;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { costCents, profitCents, estimatedCount, unpricedCount } = totals;
  const isRounded = Math.max(costCents, Math.abs(profitCents)) >= MIN_ROUNDED_CENTS;
  const hasKnownCost = totals.unknownCostCount < totals.copyCount;
  const outdatedCount = useMemo(
    () => countOutdatedCopies(unsoldHoldings, today),
    [unsoldHoldings, today],
  );
  const counts = joinFacts([
    estimatedCount > 0 && t('today.value.estimated', { count: estimatedCount }),
    unpricedCount > 0 && t('today.value.unpriced', { count: unpricedCount }),
    outdatedCount > 0 && t('today.value.outdated', { count: outdatedCount }),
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
            value: unsoldHoldings.some(hasKnownProfit)
              ? formatMoney(profitCents, currency, { isRounded, isSigned: true })
              : null,
            tone: getChangeTone(profitCents),
          },
          { label: t('today.value.sets'), value: formatCount(totals.setCount) },
        ]}
      />
      {counts !== '' && (
        <Typography variant="footnote" tone="secondary">
          {t('today.value.priceNote', { counts })}
        </Typography>
      )}
    </>
  );
}
