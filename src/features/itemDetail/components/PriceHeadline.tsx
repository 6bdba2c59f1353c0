import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { LargeAmount } from '@/components/ui/LargeAmount';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Typography } from '@/components/ui/Typography';
import { PRICE_TYPES, type CatalogItem, type PriceType } from '@/domain/catalog/catalog';
import { getUnitPrice, isLivePrice, type UnitPrice } from '@/domain/catalog/prices';
import { formatPriceStatus } from '@/features/catalog/marketLabels';
import { formatMoney, formatPercentChange } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';
import { createStyles, getChangeTone, MAX_HEADER_FONT_SCALE } from '@/theme';

import { formatOtherPrices } from '../formatOtherPrices';

const CONTROL_WIDTH = 124;

type Props = {
  item: CatalogItem;
  priceType: PriceType;
  onPriceTypeChange: (priceType: PriceType) => void;
};

/** The price of `priceType` in the largest type, over its trend or status and the other prices. */
export function PriceHeadline({ item, priceType, onPriceTypeChange }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_HEADER_FONT_SCALE);
  const price = getUnitPrice(item, priceType, exchange);
  const otherPrices = formatOtherPrices(item, priceType, exchange, today);
  // The server measures the trend of a set's new price only.
  const valuation = item.kind === 'set' && priceType === 'new' ? item.valuation : null;

  return (
    <View style={styles.block}>
      <View style={styles.priceRow}>
        <View style={styles.amount}>
          {price ? (
            <LargeAmount amount={formatMoney(price.cents, exchange.currency)} />
          ) : (
            <Typography variant="title" tone="secondary">
              {t('terms.noPrice')}
            </Typography>
          )}
        </View>
        {PRICE_TYPES.some((type) => item.prices[type]) && (
          <View style={{ width: CONTROL_WIDTH * fontScale }}>
            <SegmentedControl
              options={PRICE_TYPES.map((value) => ({
                value,
                label: t(`terms.priceType.${value}`),
              }))}
              value={priceType}
              onChange={onPriceTypeChange}
              accessibilityLabel={t('catalog.price.condition')}
            />
          </View>
        )}
      </View>
      <View style={styles.notes}>
        {price && <PriceNote price={price} trend={valuation?.trend90 ?? null} />}
        {!!otherPrices && (
          <Typography variant="caption" tone="secondary">
            {otherPrices}
          </Typography>
        )}
      </View>
    </View>
  );
}

function PriceNote({ price, trend }: { price: UnitPrice; trend: number | null }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const isLive = isLivePrice(price, today);
  if (!isLive || trend === null) {
    return (
      <Typography variant="captionStrong" tone={isLive ? 'gain' : 'watch'}>
        {formatPriceStatus(price, today)}
      </Typography>
    );
  }

  const tone = getChangeTone(trend);
  return (
    <View style={styles.trend}>
      {trend !== 0 && <Icon icon={trend > 0 ? TrendingUp : TrendingDown} tone={tone} size={16} />}
      <Typography variant="captionStrong" tone={tone}>
        {t('catalog.price.trend', { change: formatPercentChange(trend) })}
      </Typography>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  block: { gap: spacing.xs, marginTop: -spacing.xs, marginBottom: 2 },
  priceRow: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  amount: { flex: 1 },
  notes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  trend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
