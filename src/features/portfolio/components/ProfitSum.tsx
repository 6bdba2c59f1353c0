import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import type { Cents } from '@/domain/money/money';
import { getProfitExclusions } from '@/domain/portfolio/caveats';
import {
  hasKnownProfit,
  isUnsold,
  sumHoldings,
  type ValuedHolding,
} from '@/domain/portfolio/portfolio';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { getChangeTone } from '@/theme';

import { AmountRow } from './AmountRow';

/** Shows the calculation of the profit of `holdings` from their value, one term per line. */
export function ProfitSum({ holdings }: { holdings: ValuedHolding[] }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useExchange();
  const saleStatus = holdings.every(isUnsold) ? 'unsold' : 'sold';
  const { valueCents, costCents, profitCents } = sumHoldings(holdings);
  const { valueWithoutCostCents, costWithoutValueCents } = getProfitExclusions(holdings);
  const formatSigned = (cents: Cents): string => formatMoney(cents, currency, { isSigned: true });
  const adjustments = [
    { label: t(`portfolio.totals.${saleStatus}.cost`), cents: -costCents },
    { label: t('portfolio.totals.valueWithoutCost'), cents: -valueWithoutCostCents },
    { label: t('portfolio.totals.costWithoutValue'), cents: costWithoutValueCents },
  ].filter(({ cents }) => cents !== 0);

  return (
    <Card variant="outlined">
      <AmountRow
        label={t(`portfolio.totals.${saleStatus}.value`)}
        amount={formatMoney(valueCents, currency)}
      />
      {holdings.some(hasKnownProfit) && (
        <>
          {adjustments.map(({ label, cents }) => (
            <AmountRow key={label} label={label} amount={formatSigned(cents)} />
          ))}
          <AmountRow
            isTotal
            label={t(`portfolio.totals.${saleStatus}.profit`)}
            amount={formatSigned(profitCents)}
            tone={getChangeTone(profitCents)}
          />
        </>
      )}
    </Card>
  );
}
