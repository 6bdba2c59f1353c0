import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { getSignedAmount, type TonedValue } from '@/components/ui/getSignedAmount';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import type { Cents } from '@/domain/money/money';
import type { Deal, DealOutlook, Resale } from '@/domain/valuation/profitCheck';
import { formatMoney, formatPercentChange } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { getChangeTone } from '@/theme';

import { DealLine } from './DealLine';

type Props = { deal: Deal; outlook: DealOutlook };

/** The calculation of each margin. A resale without a sale price has no column. */
export function DealBreakdown({ deal, outlook }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { currency } = useExchange();
  const { currentResale, predictedResale } = outlook;
  const columns = [
    currentResale && { ...currentResale, title: t('profitCheck.breakdown.now') },
    predictedResale && { ...predictedResale, title: t('profitCheck.breakdown.later') },
  ].filter((column) => column !== null);
  if (columns.length === 0) return null;

  function toAmountCell(cents: Cents, isRounded = false): TonedValue {
    return { value: formatMoney(cents, currency, { isRounded }) };
  }

  function toPercentCell({ marginPercent }: Resale): TonedValue {
    return {
      value: marginPercent === null ? null : formatPercentChange(marginPercent),
      tone: getChangeTone(marginPercent),
    };
  }

  return (
    <Card>
      <SectionHeader title={t('profitCheck.breakdown.title')} variant="card" />
      <DealLine
        label=""
        cells={columns.map(({ title }) => ({ value: title, tone: 'secondary' }))}
      />
      <DealLine
        label={t('profitCheck.breakdown.salePrice')}
        cells={columns.map(({ salePriceCents, isRounded }) =>
          toAmountCell(salePriceCents, isRounded),
        )}
      />
      <DealLine
        label={t('profitCheck.breakdown.fee')}
        cells={columns.map(({ feeCents, isRounded }) => toAmountCell(-feeCents, isRounded))}
      />
      <DealLine
        label={t('profitCheck.breakdown.cost')}
        cells={columns.map(() => toAmountCell(-deal.costCents))}
      />
      <Divider />
      <DealLine
        label={t('profitCheck.breakdown.margin')}
        cells={columns.map(({ marginCents, isRounded }) =>
          getSignedAmount(marginCents, currency, { isRounded }),
        )}
      />
      <DealLine
        label={t('profitCheck.breakdown.marginPercent')}
        cells={columns.map(toPercentCell)}
      />
      <Typography variant="footnote" tone="secondary">
        {t(`profitCheck.breakdown.${predictedResale ? 'predictionNote' : 'lowDataNote'}`)}
      </Typography>
    </Card>
  );
}
