import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OptionalTouchable } from '@/components/ui/OptionalTouchable';
import { Typography } from '@/components/ui/Typography';
import { formatMoney, formatPercent } from '@/i18n/format';
import { getThemeHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

import type { NamedSlice } from '../allocation';

/** One line of an allocation's legend. A theme's line opens its page. */
export function SliceRow({ slice }: { slice: NamedSlice }): ReactElement {
  const styles = useStyles();
  const { currency } = useExchange();
  const router = useGuardedRouter();
  const { theme } = slice;
  return (
    <OptionalTouchable
      accessible
      onPress={theme === null ? undefined : () => router.push(getThemeHref(theme))}
      style={styles.row}
    >
      <View style={[styles.swatch, { backgroundColor: slice.color }]} />
      <Typography variant="label" style={styles.name}>
        {slice.name}
        <Typography
          variant="caption"
          tone="secondary"
        >{`  ${formatPercent(slice.percent)}`}</Typography>
      </Typography>
      <Typography variant="captionStrong" tabular>
        {formatMoney(slice.valueCents, currency)}
      </Typography>
      <View style={styles.chevron}>
        {theme !== null && <Icon icon={ChevronRight} tone="secondary" size={16} />}
      </View>
    </OptionalTouchable>
  );
}

const useStyles = createStyles(({ spacing, touchTarget }) => ({
  // The touch target extends over the parent's gap between lines.
  row: {
    minHeight: touchTarget,
    marginVertical: -6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  chevron: { width: 16, marginHorizontal: -spacing.xs },
  swatch: { width: 12, height: 12, borderRadius: 4 },
  name: { flex: 1 },
}));
