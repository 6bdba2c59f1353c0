import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CalendarDate } from '@/domain/calendar/dates';
import type { HighlightedSet } from '@/domain/catalog/highlights';
import { getUnitPrice, type UnitPrice } from '@/domain/catalog/prices';
import { AnalystLine } from '@/features/analyst/components/AnalystLine';
import { CatalogTile } from '@/features/catalog/components/CatalogTile';
import { VerdictBadge } from '@/features/catalog/components/VerdictBadge';
import { useBuyAdvice } from '@/features/catalog/hooks/useBuyAdvice';
import { getItemCaption } from '@/features/catalog/itemLabels';
import { formatGainPeriod, formatPriceNote } from '@/features/catalog/marketLabels';
import { OwnedMark } from '@/features/completion/components/OwnedMark';
import { formatValue } from '@/features/portfolio/holdingLabels';
import { WishMark } from '@/features/wishlists/components/WishMark';
import { i18n } from '@/i18n';
import { formatDate, formatPercentChange, joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';
import { createStyles, getChangeTone, type Tone } from '@/theme';

/** The gain's period or the price's caveat; without either, the set's number and theme. */
function formatSubtitle(
  { set, gain }: HighlightedSet,
  price: UnitPrice | null,
  today: CalendarDate,
): string {
  if (gain) {
    return formatGainPeriod(gain, today) ?? joinFacts([set.refId, i18n.t('discover.thisWeek')]);
  }
  const priceNote = price && formatPriceNote(set, price, today);
  if (!priceNote) return getItemCaption(set);
  // A note with a date fills the line.
  return price.date ? priceNote : joinFacts([set.refId, priceNote]);
}

/** The gain in percent; without a gain, the retirement or launch date. */
function getChange({ set, gain }: HighlightedSet): { change?: string; changeTone?: Tone } {
  if (gain) {
    return { change: formatPercentChange(gain.percent), changeTone: getChangeTone(gain.percent) };
  }
  if (set.status === 'retiring' && set.exitDate) {
    const month = formatDate(set.exitDate, 'month');
    return { change: i18n.t('discover.retiresIn', { month }), changeTone: 'watch' };
  }
  if (set.status === 'upcoming' && set.launchDate) {
    const date = formatDate(set.launchDate, 'dayMonth');
    return { change: i18n.t('discover.launchesOn', { date }), changeTone: 'accent' };
  }
  return {};
}

type Props = { highlight: HighlightedSet; ownedCount: number; isWished: boolean };

export const SetTile = memo(function SetTile({
  highlight,
  ownedCount,
  isWished,
}: Props): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const exchange = useExchange();
  const { set } = highlight;
  const price = getUnitPrice(set, 'new', exchange);
  const advice = useBuyAdvice(set);

  return (
    <CatalogTile
      {...getChange(highlight)}
      item={set}
      subtitle={formatSubtitle(highlight, price, today)}
      value={formatValue(price?.cents ?? null, exchange.currency)}
      valueTone={price ? 'primary' : 'secondary'}
      quantity={ownedCount}
      extra={<AnalystLine set={set} />}
      marker={
        <View style={styles.marks}>
          {/* Nearly every new or upcoming set has low data, so that verdict is omitted. */}
          {advice.code !== 'LOW_DATA' && (
            <View style={styles.verdict}>
              <VerdictBadge advice={advice} size="small" />
            </View>
          )}
          {isWished && (
            <View accessibilityRole="image" accessibilityLabel={i18n.t('discover.wished')}>
              <WishMark isWished />
            </View>
          )}
          {ownedCount > 0 && <OwnedMark />}
        </View>
      }
    />
  );
});

const useStyles = createStyles(({ colors, radii }) => ({
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
  },
  // The outline separates the badge from a picture background of the same tint.
  verdict: {
    marginRight: 'auto',
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
