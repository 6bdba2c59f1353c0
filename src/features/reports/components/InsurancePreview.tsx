import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { LargeAmount } from '@/components/ui/LargeAmount';
import { StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import { ValueCard } from '@/components/ui/ValueCard';
import type { InsuranceReport } from '@/domain/reports/insuranceReport';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { TotalsInfoButton } from '@/features/portfolio/components/TotalsInfoButton';
import { formatCount, formatDate } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles, ThemeProvider } from '@/theme';

import { formatTotalValue } from '../reportLabels';

const PICTURE_COUNT = 5;

/** The report's total, count and date, with the pictures of its most valuable items. */
export function InsurancePreview({ report }: { report: InsuranceReport }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currency } = useExchange();
  const { holdings, totals, valuationDate } = report;
  const label = t('reports.insurance.totalValue');
  const amount = formatTotalValue(totals, currency);
  const pictureSlots = Array.from({ length: PICTURE_COUNT }, (_, index) => holdings[index]);

  return (
    <ValueCard>
      <View style={styles.headline}>
        <View accessible accessibilityLabel={`${label} ${amount}`} style={styles.amount}>
          <Typography variant="label" tone="secondary">
            {label}
          </Typography>
          <LargeAmount amount={amount} />
        </View>
        {holdings.length > 0 && <TotalsInfoButton holdings={holdings} />}
      </View>
      <View style={styles.pictures}>
        {/* The artwork needs a light background to stand out from the card. */}
        <ThemeProvider appearance="light">
          {pictureSlots.map((holding, index) => (
            <View key={index} style={styles.picture}>
              {holding && (
                <CatalogPicture item={holding.catalogItem ?? holding.ownedItem} size="tile" />
              )}
            </View>
          ))}
        </ThemeProvider>
      </View>
      <Divider />
      <StatRow
        stats={[
          { label: t('reports.insurance.items'), value: formatCount(totals.copyCount) },
          {
            label: t('reports.insurance.valuationDate'),
            value: valuationDate && formatDate(valuationDate),
          },
        ]}
      />
    </ValueCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // Aligns the info icon, not its touch target, with the card's padding.
  headline: { flexDirection: 'row', alignItems: 'flex-end', marginRight: -spacing.md },
  amount: { flex: 1 },
  pictures: { flexDirection: 'row', gap: spacing.sm },
  picture: { flex: 1, aspectRatio: 1 },
}));
