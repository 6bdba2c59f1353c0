import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LargeAmount } from '@/components/ui/LargeAmount';
import { Typography } from '@/components/ui/Typography';
import { ValueCard } from '@/components/ui/ValueCard';
import { getCompletion, getCostToFinish } from '@/domain/completion/checklist';
import type { ThemeEntry } from '@/domain/completion/themeChecklist';
import { formatCostToFinish } from '@/features/completion/completionLabels';
import { CompletionBar } from '@/features/completion/components/CompletionBar';
import { CompletionCount } from '@/features/completion/components/CompletionCount';
import { joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

import { formatOwnedValue } from '../formatOwnedValue';

type Props = { entries: ThemeEntry[] };

export const ThemeCard = memo(function ThemeCard({ entries }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const exchange = useExchange();
  const completion = getCompletion(entries);
  const missingCount = completion.totalCount - completion.ownedCount;
  const holdings = entries.flatMap((entry) => entry.holdings);
  const ownedValue = formatOwnedValue(holdings, exchange.currency);
  const valueLabel = (
    <Typography variant="caption" tone="secondary">
      {t('themes.ownedValue')}
    </Typography>
  );

  if (completion.totalCount === 0) {
    return (
      <ValueCard style={styles.card}>
        <View>
          {valueLabel}
          <LargeAmount amount={ownedValue} />
        </View>
      </ValueCard>
    );
  }
  return (
    <ValueCard style={styles.card}>
      <View>
        <View style={styles.row}>
          <Typography variant="caption" tone="secondary">
            {t('themes.youOwn')}
          </Typography>
          {valueLabel}
        </View>
        <View style={styles.row}>
          <CompletionCount {...completion} />
          <Typography variant="title" style={styles.value}>
            {ownedValue}
          </Typography>
        </View>
      </View>
      <CompletionBar completion={completion} variant="headline" />
      <Typography variant="caption" tone="secondary">
        {missingCount === 0
          ? t('completion.complete')
          : joinFacts([
              t('themes.missingCount', { count: missingCount }),
              formatCostToFinish(getCostToFinish(entries, 'new', exchange), exchange.currency),
            ])}
      </Typography>
    </ValueCard>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: 10, paddingVertical: spacing.lg, paddingHorizontal: 18 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  value: { marginLeft: 'auto' },
}));
