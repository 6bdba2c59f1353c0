import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Tag from 'lucide-react-native/icons/tag';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import type { Cents } from '@/domain/money/money';
import { CHANGE_CAUSES, type ValueChange } from '@/domain/portfolio/valueChange';
import { AmountRow } from '@/features/portfolio/components/AmountRow';
import { formatMoney, formatPercentChange, joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';
import { createStyles, getChangeTone } from '@/theme';

import { formatChangePeriod } from '../changeLabels';

export const CAUSE_ICONS = {
  prices: TrendingUp,
  exchangeRate: ArrowLeftRight,
  bought: ShoppingBag,
  sold: Tag,
  revalued: Pencil,
};

/** The profit from prices as a headline, then the sum of the causes that are not zero. */
export function ChangeSummary({ change }: { change: ValueChange }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currency } = useExchange();
  const period = formatChangePeriod(change.startDate, useToday());
  const { centsByCause, startCents, endCents, percent } = change;
  const causes = CHANGE_CAUSES.filter((cause) => centsByCause[cause] !== 0);
  const formatSigned = (cents: Cents): string => formatMoney(cents, currency, { isSigned: true });

  return (
    <>
      <View accessible style={styles.headline}>
        <Typography
          variant="display"
          tone={getChangeTone(centsByCause.prices)}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatSigned(centsByCause.prices)}
        </Typography>
        <Typography tone="secondary" align="center">
          {joinFacts([
            t('today.changes.fromPrices', { period }),
            !!percent && formatPercentChange(percent, 2),
          ])}
        </Typography>
      </View>
      {causes.length > 0 && (
        <Card>
          {causes.map((cause) => (
            <AmountRow
              key={cause}
              icon={CAUSE_ICONS[cause]}
              label={t(`today.changes.causes.${cause}.name`)}
              amount={formatSigned(centsByCause[cause])}
              tone={cause === 'prices' ? getChangeTone(centsByCause[cause]) : 'primary'}
            />
          ))}
          <View style={styles.total}>
            <AmountRow
              isTotal
              label={t('today.changes.total')}
              amount={formatSigned(endCents - startCents)}
            />
            <Typography variant="caption" tone="secondary">
              {t('today.changes.range', {
                start: formatMoney(startCents, currency),
                end: formatMoney(endCents, currency),
              })}
            </Typography>
          </View>
        </Card>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  headline: { paddingBottom: spacing.xs },
  total: { gap: 2 },
}));
