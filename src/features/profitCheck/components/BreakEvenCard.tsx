import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { type Deal, getBreakEvenPrice } from '@/domain/profitCheck';
import { useExchange } from '@/features/sync/hooks/useExchange';
import { formatMoney } from '@/i18n/format';

export function BreakEvenCard({ deal }: { deal: Deal }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useExchange();
  const price = formatMoney(getBreakEvenPrice(deal), currency);

  return (
    <RowGroup>
      <ListRow
        title={t('profitCheck.breakEven')}
        subtitle={t('profitCheck.breakEvenHint')}
        trailing={<Typography variant="sectionTitle">{price}</Typography>}
      />
    </RowGroup>
  );
}
