import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import type { CatalogSet, PriceType } from '@/domain/catalog/catalog';
import { getReliableValuation } from '@/domain/valuation/confidence';
import { getGrowth } from '@/domain/valuation/forecast';
import { formatPercentChange } from '@/i18n/format';

import { TierBadge } from './TierBadge';
import { useAnalystAccess } from '../hooks/useAnalystAccess';

type Props = { set: CatalogSet; priceType?: PriceType };

/** A row's tier and 12-month forecast, in analyst mode. */
export function AnalystLine({ set, priceType = 'new' }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (useAnalystAccess() !== 'enabled') return null;

  const valuation = getReliableValuation(set);
  const growth = valuation && set.prices[priceType] && getGrowth(valuation.forecast, priceType);
  return (
    <View style={styles.line}>
      {valuation && <TierBadge tier={valuation.tier} size="small" />}
      <Typography variant="footnote" tone="secondary">
        {growth === null
          ? t('investor.line.noForecast')
          : t('investor.line.change', { change: formatPercentChange(growth * 100) })}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
    marginTop: 3,
  },
});
