import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { getSignedAmount, type Figure } from '@/components/ui/getSignedAmount';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import type { Cents } from '@/domain/money/money';
import type { Deal, DealOutlook } from '@/domain/valuation/profitCheck';
import { formatMoney, formatPercentChange } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { getChangeTone } from '@/theme';

import { DealLine } from './DealLine';

type Props = { deal: Deal; outlook: DealOutlook };

/** The sum behind each margin. */
export function DealBreakdown({ deal, outlook }: Props): ReactElement {
  const { t } = useTranslation();
  const { currency } = useExchange();
  const resales = [outlook.currentResale, outlook.predictedResale];

  function toAmountCell(cents: Cents | null): Figure {
    return { value: cents === null ? null : formatMoney(cents, currency) };
  }

  const costCell = toAmountCell(-deal.costCents);
  const marginCells = resales.map((resale) =>
    getSignedAmount(resale?.marginCents ?? null, currency),
  );
  const percentCells = resales.map((resale) => {
    const percent = resale?.marginPercent ?? null;
    return {
      value: percent === null ? null : formatPercentChange(percent),
      tone: getChangeTone(percent),
    };
  });

  return (
    <Card>
      <SectionHeader title={t('profitCheck.breakdown.title')} variant="card" />
      <DealLine
        label=""
        cells={[
          { value: t('profitCheck.breakdown.now'), tone: 'secondary' },
          { value: t('profitCheck.breakdown.later'), tone: 'secondary' },
        ]}
      />
      <DealLine
        label={t('profitCheck.breakdown.salePrice')}
        cells={[outlook.currentPrice?.cents ?? null, outlook.predictionCents].map(toAmountCell)}
      />
      <DealLine
        label={t('profitCheck.breakdown.fee')}
        cells={resales.map((resale) => toAmountCell(resale && -resale.feeCents))}
      />
      <DealLine label={t('profitCheck.breakdown.cost')} cells={[costCell, costCell]} />
      <Divider />
      <DealLine label={t('profitCheck.breakdown.margin')} cells={marginCells} />
      <DealLine label={t('profitCheck.breakdown.marginPercent')} cells={percentCells} />
      <Typography variant="footnote" tone="secondary">
        {t('profitCheck.breakdown.note')}
      </Typography>
    </Card>
  );
}
