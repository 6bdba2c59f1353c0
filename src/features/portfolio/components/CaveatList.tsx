import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Calculator from 'lucide-react-native/icons/calculator';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DividedRows } from '@/components/ui/DividedRows';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { hasApproximateRate, sumCaveats, type ValueCaveat } from '@/domain/portfolio/caveats';
import {
  countCopies,
  isUnsold,
  sumHoldings,
  type ValuedHolding,
} from '@/domain/portfolio/portfolio';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

const CAVEAT_ICONS = {
  estimated: Calculator,
  outdated: Clock,
  unpriced: CircleDashed,
  ownValue: Pencil,
};

type Props = {
  holdings: ValuedHolding[];
  onSelectCaveat: (caveat: ValueCaveat) => void;
  onAddPrices: () => void;
};

/** Lists the copies that the totals of `holdings` estimate or exclude. */
export function CaveatList({ holdings, onSelectCaveat, onAddPrices }: Props): ReactElement {
  const { t } = useTranslation();
  const exchange = useExchange();
  const caveatTotals = sumCaveats(holdings, useToday());
  const { unknownCostCount } = sumHoldings(holdings);
  const approximateCount = countCopies(
    holdings.filter((holding) => hasApproximateRate(holding, exchange)),
  );

  return (
    <View>
      {caveatTotals.length === 0 && holdings.some(isUnsold) && (
        <Typography variant="caption" tone="secondary">
          {t('portfolio.totals.allLive')}
        </Typography>
      )}
      <DividedRows>
        {caveatTotals.map(({ caveat, copyCount, valueCents }) => (
          <ListRow
            key={caveat}
            icon={CAVEAT_ICONS[caveat]}
            title={t(`portfolio.caveats.${caveat}.title`, { count: copyCount })}
            subtitle={t(`portfolio.caveats.${caveat}.effect`, {
              amount: formatMoney(valueCents, exchange.currency),
            })}
            onPress={() => onSelectCaveat(caveat)}
          />
        ))}
        {unknownCostCount > 0 && (
          <ListRow
            icon={Tag}
            title={t('portfolio.totals.unknownCost', { count: unknownCostCount })}
            subtitle={t('portfolio.totals.unknownCostEffect')}
            onPress={onAddPrices}
          />
        )}
        {approximateCount > 0 && (
          <ListRow
            icon={ArrowLeftRight}
            title={t('portfolio.totals.approximateRate', { count: approximateCount })}
            subtitle={t('portfolio.totals.approximateRateEffect')}
          />
        )}
      </DividedRows>
    </View>
  );
}
