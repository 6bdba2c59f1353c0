import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { CardSegment, type SegmentPosition } from '@/components/ui/CardSegment';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import type { CatalogSet } from '@/domain/catalog/catalog';
import type { Cents } from '@/domain/money/money';
import { isBuyAboveLimit } from '@/domain/valuation/buyAdvice';
import { AnalystLine } from '@/features/analyst/components/AnalystLine';
import { useOwnedSetCounts } from '@/features/portfolio/hooks/useOwnedCounts';
import { formatMoney, joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';
import { createStyles } from '@/theme';

import { formatBuyLimit } from '../buyLimitLabels';
import { useBuyAdvice } from '../hooks/useBuyAdvice';
import { formatPriceNote } from '../marketLabels';
import { CatalogPicture } from './CatalogPicture';
import { VerdictBadge } from './VerdictBadge';

type Props = SegmentPosition & {
  set: CatalogSet;
  /** Judged in place of the market price. */
  shelfCents?: Cents | null;
  /** A control of its own before the row, such as a checkbox. */
  leading?: ReactNode;
  /** A control of its own in place of the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
};

/** A set in a list, with its verdict, the price that was judged and the buy limit. */
export function VerdictRow({
  set,
  shelfCents,
  leading,
  trailing,
  onPress,
  ...position
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const { currency } = useExchange();
  const isCompact = useIsCompact();
  const ownedCount = useOwnedSetCounts()?.get(set.refId) ?? 0;
  const advice = useBuyAdvice(set, shelfCents);
  const priceNote = advice.isOffer
    ? t('offers.shelfPrice')
    : (formatPriceNote(set, advice.outlook.currentPrice, today) ?? t('offers.marketPrice'));
  // The badge of a BUY above its limit already names the limit.
  const limitText = isBuyAboveLimit(advice) ? null : formatBuyLimit(advice, currency);

  return (
    <CardSegment {...position}>
      <View style={[styles.row, !leading && styles.leftInset, !trailing && styles.rightInset]}>
        {leading}
        <Touchable onPress={onPress} style={styles.target}>
          {!(isCompact && leading) && <CatalogPicture item={set} />}
          <View style={styles.text}>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {set.name}
            </Typography>
            <Typography variant="caption" tone="secondary" numberOfLines={1}>
              {joinFacts([set.refId, String(set.year), set.theme])}
            </Typography>
            <View style={[styles.line, styles.verdict]}>
              <VerdictBadge advice={advice} size="small" />
              <View style={[styles.line, styles.price]}>
                {advice.priceCents !== null && (
                  <Typography variant="captionStrong">
                    {formatMoney(advice.priceCents, currency)}
                  </Typography>
                )}
                <Typography variant="caption" tone="secondary">
                  {priceNote}
                </Typography>
              </View>
            </View>
            <View style={styles.line}>
              {limitText !== null && (
                <Typography variant="caption" tone="secondary">
                  {limitText}
                </Typography>
              )}
              {ownedCount > 0 && (
                <Badge
                  label={t('terms.ownedCount', { count: ownedCount })}
                  tone="accent"
                  size="small"
                />
              )}
            </View>
            <AnalystLine set={set} />
          </View>
          {!isCompact && !trailing && <Icon icon={ChevronRight} tone="secondary" size={18} />}
        </Touchable>
        {trailing}
      </View>
    </CardSegment>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  leftInset: { paddingLeft: 14 },
  rightInset: { paddingRight: spacing.md },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 11 },
  text: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  verdict: { marginVertical: 2 },
  price: { flexShrink: 1 },
}));
