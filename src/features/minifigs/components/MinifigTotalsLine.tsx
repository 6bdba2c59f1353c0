import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { InfoButton } from '@/components/ui/InfoButton';
import { TotalsLine } from '@/components/ui/TotalsLine';
import { Typography } from '@/components/ui/Typography';
import {
  countOutdatedMinifigs,
  isStandalone,
  type MinifigTotals,
  type OwnedMinifig,
  sumMinifigs,
} from '@/domain/collection/ownedMinifigs';
import { AmountRow } from '@/features/portfolio/components/AmountRow';
import { formatPriceCounts, formatValue } from '@/features/portfolio/holdingLabels';
import { i18n } from '@/i18n';
import { joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

/** States how many copies have a price, if that is under half of them. */
function formatCoverage({ copyCount, unpricedCount }: MinifigTotals): string | undefined {
  const pricedCount = copyCount - unpricedCount;
  if (pricedCount === 0 || pricedCount >= unpricedCount) return undefined;
  return i18n.t('minifigs.totals.coverage', { pricedCount, copyCount });
}

export const MinifigTotalsLine = memo(function MinifigTotalsLine({
  figures,
}: {
  figures: OwnedMinifig[];
}): ReactElement {
  const { t } = useTranslation();
  const exchange = useExchange();
  const outdatedCount = countOutdatedMinifigs(figures, useToday());
  const caveatsText = joinFacts([
    formatPriceCounts(sumMinifigs(figures, exchange)),
    outdatedCount > 0 && t('collection.totals.outdated', { count: outdatedCount }),
  ]);
  const stats = [
    {
      label: t('minifigs.totals.inSets'),
      ...sumMinifigs(figures, exchange, (copies) => !isStandalone(copies)),
    },
    { label: t('minifigs.totals.standalone'), ...sumMinifigs(figures, exchange, isStandalone) },
  ]
    .filter(({ copyCount }) => copyCount > 0)
    .map((totals) => ({
      ...totals,
      value: formatValue(totals.valueCents, exchange.currency),
      caption: formatCoverage(totals),
    }));

  return (
    <TotalsLine stats={stats}>
      <InfoButton title={t('portfolio.totals.title')} isInline={false}>
        {stats.map(({ label, copyCount, value }) => (
          <AmountRow
            key={label}
            label={joinFacts([label, t('minifigs.figureCount', { count: copyCount })])}
            amount={value}
          />
        ))}
        <Typography tone="secondary">{t('minifigs.totals.note')}</Typography>
        {caveatsText !== '' && <Banner message={caveatsText} />}
      </InfoButton>
    </TotalsLine>
  );
});
