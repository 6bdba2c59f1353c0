import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { LargeAmount } from '@/components/ui/LargeAmount';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import type { ValueChange } from '@/domain/portfolio/valueChange';
import { formatMoney, formatPercentChange } from '@/i18n/format';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';
import { createStyles, getChangeTone, getToneColors, useTheme } from '@/theme';

import { formatChangePeriod } from '../changeLabels';

/** The profit from price movements, which opens "What changed". */
function ChangeButton({ change }: { change: ValueChange }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { currency } = useExchange();
  const isCompact = useIsCompact();
  const period = formatChangePeriod(change.startDate, useToday());
  const { prices } = change.centsByCause;
  const tone = prices === 0 ? 'neutral' : getChangeTone(prices);
  const backgroundColor = getToneColors(useTheme().colors, tone).background;
  const amount =
    prices === 0 ? t('today.value.noChange') : formatMoney(prices, currency, { isSigned: true });
  const caption = `${formatPercentChange(change.percent ?? 0, 2)} ${period}`;

  return (
    <Touchable
      accessibilityLabel={`${amount}, ${caption}`}
      accessibilityHint={t('today.changes.title')}
      hitSlop={8}
      onPress={() => router.push('/what-changed')}
      style={isCompact ? styles.changeRow : styles.changeColumn}
    >
      <View style={[styles.pill, { backgroundColor }]}>
        <Typography variant="captionStrong" tone={tone} tabular>
          {amount}
        </Typography>
        <Icon icon={ChevronRight} tone={tone} size={15} />
      </View>
      <Typography variant="caption" tone="secondary" align={isCompact ? undefined : 'right'}>
        {caption}
      </Typography>
    </Touchable>
  );
}

type Props = { value: string; change?: ValueChange };

export function ValueHeadline({ value, change }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const title = t('today.value.title');

  return (
    <View style={isCompact ? styles.stack : styles.row}>
      <View accessible accessibilityLabel={`${title} ${value}`} style={!isCompact && styles.value}>
        <Typography variant="label" tone="secondary">
          {title}
        </Typography>
        <LargeAmount amount={value} />
      </View>
      {change && <ChangeButton change={change} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  stack: { gap: spacing.xs },
  value: { flex: 1 },
  changeColumn: {
    maxWidth: '46%',
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    gap: 10,
  },
  changeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
  },
}));
