import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { getUnitPrice } from '@/domain/catalog/prices';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { useHighlightedSets } from '@/features/catalog/hooks/useHighlightedSets';
import { formatGain, formatSetStatus } from '@/features/catalog/marketLabels';
import { useManualRefresh } from '@/features/sync/hooks/useManualRefresh';
import { formatMoney, joinFacts } from '@/i18n/format';
import { getItemPath } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { useSyncState } from '@/runtime/useSyncState';
import { useToday } from '@/runtime/useToday';
import { getChangeTone } from '@/theme';

export function SetOfDayCard(): ReactElement | null {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const today = useToday();
  const exchange = useExchange();
  const isCompact = useIsCompact();
  const highlight = useHighlightedSets('setOfDay').data?.[0];
  const hasFailed = useSyncState((state) => state.failedListNames.includes('setOfDay'));
  const { onRefresh } = useManualRefresh();
  if (!highlight && hasFailed) {
    const retryAction = { label: t('common.tryAgain'), onPress: onRefresh };
    return <Banner variant="warning" message={t('today.setOfDayFailed')} action={retryAction} />;
  }
  if (!highlight) return null;

  const { set, gain } = highlight;
  const price = getUnitPrice(set, 'new', exchange);

  return (
    <Card onPress={() => router.push(getItemPath(set))} style={styles.card}>
      <CatalogPicture item={set} size={isCompact ? 72 : 96} />
      <View style={styles.text}>
        <Typography variant="captionStrong" tone="accent">
          {t('today.setOfDay')}
        </Typography>
        <Typography variant="heading" numberOfLines={2}>
          {set.name}
        </Typography>
        <Typography variant="caption" tone="secondary">
          {joinFacts([set.refId, formatSetStatus(set)])}
        </Typography>
        <View style={styles.amounts}>
          {price && (
            <Typography variant="heading">{formatMoney(price.cents, exchange.currency)}</Typography>
          )}
          {gain && (
            <Typography variant="captionStrong" tone={getChangeTone(gain.percent)}>
              {formatGain(gain, today)}
            </Typography>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    marginTop: 2,
  },
});
