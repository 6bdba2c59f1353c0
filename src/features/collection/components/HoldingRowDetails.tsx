import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Typography } from '@/components/ui/Typography';
import { getPriceType } from '@/domain/collection/ownedItem';
import type { ValuedHolding } from '@/domain/portfolio/portfolio';
import { OwnedAnalystLine } from '@/features/analyst/components/OwnedAnalystLine';
import { formatDate } from '@/i18n/format';
import { createStyles } from '@/theme';

/** The lines under a row's caption: its sale date, or what qualifies its value. */
export function HoldingRowDetails({ holding }: { holding: ValuedHolding }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { ownedItem, catalogItem, unitPrice } = holding;
  if (ownedItem.sale) {
    return (
      <Typography variant="caption" tone="secondary">
        {t('collection.soldOn', { date: formatDate(ownedItem.sale.date) })}
      </Typography>
    );
  }

  const badgeLabels = [
    !catalogItem && t('forms.notInCatalog'),
    catalogItem?.isWithdrawn && t('collection.withdrawn'),
    unitPrice?.isEstimated && t('terms.estimated'),
  ].filter((label) => typeof label === 'string');
  return (
    <>
      {badgeLabels.length > 0 && (
        <View style={styles.badges}>
          {badgeLabels.map((label) => (
            <Badge key={label} label={label} size="small" />
          ))}
        </View>
      )}
      {catalogItem?.kind === 'set' && (
        <OwnedAnalystLine set={catalogItem} priceType={getPriceType(ownedItem.condition)} />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: 2 },
}));
