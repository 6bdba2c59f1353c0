import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import type { LocationGroup } from '@/domain/reports/insuranceReport';
import { useExchange } from '@/runtime/useExchange';

import { formatLocation, formatTotalValue } from '../reportLabels';

export function LocationTotals({ locations }: { locations: LocationGroup[] }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useExchange();
  return (
    <>
      <SectionHeader title={t('reports.document.byLocation')} />
      <RowGroup>
        {locations.map(({ location, totals }) => (
          <ListRow
            key={location}
            title={formatLocation(location)}
            subtitle={t('reports.insurance.itemCount', { count: totals.copyCount })}
            trailing={
              <Typography variant="bodyStrong" tabular>
                {formatTotalValue(totals, currency)}
              </Typography>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
