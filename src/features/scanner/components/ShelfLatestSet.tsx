import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { convertMoney } from '@/domain/money/exchange';
import type { ShelfSet } from '@/domain/scanning/shelf';
import { isWithinBuyLimit } from '@/domain/valuation/buyAdvice';
import { formatBuyLimit } from '@/features/catalog/buyLimitLabels';
import { VerdictBadge } from '@/features/catalog/components/VerdictBadge';
import { useBuyAdvice } from '@/features/catalog/hooks/useBuyAdvice';
import { useExchange } from '@/runtime/useExchange';

/** The name and verdict of the set that was scanned last. */
export function ShelfLatestSet({ shelfSet: { set, price } }: { shelfSet: ShelfSet }): ReactElement {
  const exchange = useExchange();
  const advice = useBuyAdvice(set, price && convertMoney(price, exchange));
  return (
    <>
      <Typography variant="caption" tone="secondary" numberOfLines={1}>
        {set.name}
      </Typography>
      <View style={styles.verdict}>
        <VerdictBadge advice={advice} size="small" />
        {isWithinBuyLimit(advice) && (
          <Typography variant="captionStrong">
            {formatBuyLimit(advice, exchange.currency, 'afterBuy')}
          </Typography>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
