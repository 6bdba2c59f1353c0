import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InfoButton } from '@/components/ui/InfoButton';
import { Typography } from '@/components/ui/Typography';
import { sumWishes, type ValuedWish } from '@/domain/wishlists/wishValues';
import { AmountRow } from '@/features/portfolio/components/AmountRow';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

/** A list's total and its reached targets. An info button splits a total that is not all live. */
export function ListSummary({ wishes }: { wishes: ValuedWish[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currency } = useExchange();
  const { priceCents, reachedCount, subtotals } = sumWishes(wishes);
  const totalText = formatMoney(priceCents, currency);

  if (!wishes.some(({ price }) => price)) {
    return (
      <Typography variant="label" tone="secondary" style={styles.line}>
        {t('wishlists.itemCount', { count: wishes.length })}
      </Typography>
    );
  }

  return (
    <View style={styles.line}>
      <View accessible style={styles.facts}>
        <Typography variant="sectionTitle" tabular>
          {totalText}
        </Typography>
        <Typography variant="label" tone="secondary">
          {t('wishlists.totals.suffix')}
        </Typography>
        {reachedCount > 0 && (
          <Typography variant="captionStrong" tone="gain" style={styles.reached}>
            {t('wishlists.totals.reached', { count: reachedCount })}
          </Typography>
        )}
      </View>
      {subtotals.some(({ priceStatus }) => priceStatus !== 'live') && (
        <InfoButton title={t('wishlists.totals.infoTitle')}>
          {subtotals.map((subtotal) => (
            <AmountRow
              key={subtotal.priceStatus}
              label={t(`wishlists.totals.status.${subtotal.priceStatus}`, {
                count: subtotal.itemCount,
              })}
              amount={
                subtotal.priceStatus === 'unpriced'
                  ? t('wishlists.totals.excluded')
                  : formatMoney(subtotal.priceCents, currency)
              }
            />
          ))}
          <AmountRow isTotal label={t('wishlists.totals.price')} amount={totalText} />
        </InfoButton>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: spacing.sm,
  },
  facts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  reached: { marginLeft: spacing.xs },
}));
