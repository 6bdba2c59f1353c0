import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { type Stat, StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import {
  countOutdatedMinifigs,
  isStandalone,
  type MinifigTotals,
  type OwnedMinifig,
  sumMinifigs,
} from '@/domain/collection/ownedMinifigs';
import { formatPriceCounts } from '@/features/portfolio/holdingLabels';
import { formatMoney, joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

export const MinifigTotalsCard = memo(function MinifigTotalsCard({
  figures,
}: {
  figures: OwnedMinifig[];
}): ReactElement {
  const { t } = useTranslation();
  const exchange = useExchange();
  const outdatedCount = countOutdatedMinifigs(figures, useToday());

  function buildStat(label: string, totals: MinifigTotals): Stat {
    const { valueCents, copyCount } = totals;
    return {
      label,
      value: valueCents === null ? null : formatMoney(valueCents, exchange.currency),
      caption: joinFacts([
        t('minifigs.figureCount', { count: copyCount }),
        formatPriceCounts(totals),
      ]),
    };
  }

  const inSetsTotals = sumMinifigs(figures, exchange, (copies) => !isStandalone(copies));
  const standaloneTotals = sumMinifigs(figures, exchange, isStandalone);
  return (
    <Card>
      <StatRow
        size="large"
        stats={[
          buildStat(t('minifigs.totals.inSets'), inSetsTotals),
          buildStat(t('minifigs.totals.standalone'), standaloneTotals),
        ]}
      />
      <Divider />
      <Typography variant="footnote" tone="secondary">
        {outdatedCount > 0 && `${t('collection.totals.outdated', { count: outdatedCount })}\n`}
        {t('minifigs.totals.note')}
      </Typography>
    </Card>
  );
});
