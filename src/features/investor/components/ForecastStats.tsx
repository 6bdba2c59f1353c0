import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/ui/StatRow';
import type { PriceType, Valuation } from '@/domain/catalog/catalog';
import { isLivePrice, type UnitPrice } from '@/domain/catalog/prices';
import { getGrowth, getVolatilityLevel } from '@/domain/valuation/forecast';
import { formatPriceStatus } from '@/features/catalog/marketLabels';
import { formatDate, formatMoney, formatPercent, formatPercentChange } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';
import { getChangeTone } from '@/theme';

type Props = { valuation: Valuation; priceType: PriceType; price: UnitPrice };

export function ForecastStats({ valuation, priceType, price }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { currency } = useExchange();
  const { forecast, volatility } = valuation;
  const growth = getGrowth(forecast, priceType);
  const volatilityLevel = volatility === null ? 'unknown' : getVolatilityLevel(volatility);

  return (
    <StatRow
      stats={[
        {
          label: t(`investor.forecast.startPrice.${priceType}`),
          value: formatMoney(price.cents, currency),
          caption:
            price.date && !isLivePrice(price, today)
              ? formatDate(price.date)
              : formatPriceStatus(price, today),
        },
        {
          label: t('investor.forecast.change'),
          value: formatPercentChange(growth * 100),
          tone: getChangeTone(growth),
          caption: t('investor.cases.mid'),
        },
        {
          label: t('investor.forecast.volatility'),
          value: volatility === null ? null : formatPercent(volatility),
          caption: t(`investor.forecast.volatilityLevel.${volatilityLevel}`),
        },
      ]}
    />
  );
}
