import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { type Deal, getBreakEvenPrice } from '@/domain/valuation/profitCheck';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';

export function BreakEvenCard({ deal }: { deal: Deal }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useExchange();
  const price = formatMoney(getBreakEvenPrice(deal), currency);

  return (
    <Card>
      <View>
        <SectionHeader
          variant="card"
          title={t('profitCheck.breakEven')}
          trailing={<Typography variant="sectionTitle">{price}</Typography>}
        />
        <Typography variant="caption" tone="secondary">
          {t('profitCheck.breakEvenHint')}
        </Typography>
      </View>
    </Card>
  );
}
