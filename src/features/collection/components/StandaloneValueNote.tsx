import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/ui/Typography';
import { sumHoldings, type ValuedHolding } from '@/domain/portfolio/portfolio';
import { formatProfit } from '@/features/portfolio/holdingLabels';
import { formatMoney, joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

type Props = { holdings: ValuedHolding[] };

/** States the difference between the collection's totals and the sums of its sets. */
export function StandaloneValueNote({ holdings }: Props): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currency } = useExchange();
  const { valueCents, profitCents } = sumHoldings(
    holdings.filter(({ ownedItem }) => ownedItem.kind === 'minifig' && !ownedItem.sale),
  );

  if (valueCents === 0 && profitCents === 0) return null;
  return (
    <Typography variant="footnote" tone="secondary" style={styles.note}>
      {joinFacts([
        t('collection.totals.minifigs', { amount: formatMoney(valueCents, currency) }),
        profitCents !== 0 &&
          t('collection.totals.minifigProfit', { amount: formatProfit(profitCents, currency) }),
      ])}
    </Typography>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  note: { marginTop: -spacing.sm, marginBottom: 2 },
}));
