import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardSegment, type SegmentPosition } from '@/components/ui/CardSegment';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { getUnitPrice } from '@/domain/catalog/prices';
import { getVerdict } from '@/domain/valuation/verdict';
import { AnalystLine } from '@/features/analyst/components/AnalystLine';
import { useOwnedSetCounts } from '@/features/portfolio/hooks/useOwnedCounts';
import { formatMoney, joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';
import { createStyles } from '@/theme';

import { getItemCaption } from '../itemLabels';
import { formatPriceNote } from '../marketLabels';
import { CatalogPicture } from './CatalogPicture';
import { VerdictBadge } from './VerdictBadge';

type Props = SegmentPosition & {
  set: CatalogSet;
  /** A control of its own before the row, such as a checkbox. */
  leading?: ReactNode;
  onPress: () => void;
};

/** A set in a list, with its verdict and its new price. */
export function VerdictRow({ set, leading, onPress, ...position }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();
  const isCompact = useIsCompact();
  const ownedCount = useOwnedSetCounts()?.get(set.refId) ?? 0;
  const price = getUnitPrice(set, 'new', exchange);
  const notes = joinFacts([
    formatPriceNote(set, price, today),
    ownedCount > 0 && t('terms.ownedCount', { count: ownedCount }),
  ]);

  return (
    <CardSegment {...position}>
      <View style={[styles.row, !!leading && styles.rowWithControl]}>
        {leading}
        <Touchable onPress={onPress} style={styles.target}>
          <CatalogPicture item={set} />
          <View style={styles.text}>
            <Typography variant="bodyStrong" numberOfLines={3}>
              {set.name}
            </Typography>
            <Typography variant="caption" tone="secondary">
              {joinFacts([getItemCaption(set), String(set.year)])}
            </Typography>
            <View style={styles.figures}>
              <VerdictBadge code={getVerdict(set, exchange).code} size="small" />
              {price && (
                <Typography variant="captionStrong">
                  {formatMoney(price.cents, exchange.currency)}
                </Typography>
              )}
              {notes !== '' && (
                <Typography variant="caption" tone="secondary">
                  {notes}
                </Typography>
              )}
            </View>
            <AnalystLine set={set} />
          </View>
          {!isCompact && <Icon icon={ChevronRight} tone="secondary" size={18} />}
        </Touchable>
      </View>
    </CardSegment>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', paddingLeft: 14, paddingRight: spacing.md },
  rowWithControl: { paddingLeft: spacing.xs },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 11 },
  text: { flex: 1, gap: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: 3,
  },
}));
