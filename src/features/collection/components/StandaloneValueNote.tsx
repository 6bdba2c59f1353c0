import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/ui/Typography';
import { sumHoldings, type ValuedHolding } from '@/domain/portfolio/portfolio';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

/** Names the difference between the collection's value and the sum of its sets. */
export function StandaloneValueNote({
  holdings,
}: {
  holdings: ValuedHolding[];
}): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currency } = useExchange();
  const { valueCents } = sumHoldings(
    holdings.filter(({ ownedItem }) => ownedItem.kind === 'minifig' && !ownedItem.sale),
  );
  if (valueCents === 0) return null;
  return (
    <Typography variant="caption" tone="secondary" align="center" style={styles.note}>
      {t('collection.totals.minifigs', { amount: formatMoney(valueCents, currency) })}
    </Typography>
  );
}

const useStyles = createStyles(({ spacing }) => ({ note: { paddingTop: spacing.md } }));
