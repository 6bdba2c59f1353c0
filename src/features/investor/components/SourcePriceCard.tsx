import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CardSkeleton } from '@/components/ui/CardSkeleton';
import { DividedRows } from '@/components/ui/DividedRows';
import { ErrorState } from '@/components/ui/ErrorState';
import { Typography } from '@/components/ui/Typography';
import { MARKET_SOURCES, PRICE_SOURCES } from '@/domain/catalog/catalog';

import { PriceColumns } from './PriceColumns';
import { SourcePriceRow } from './SourcePriceRow';
import type { InvestorSubject } from '../hooks/useInvestorContent';
import { usePriceSnapshots } from '../hooks/usePriceSnapshots';

export function SourcePriceCard({ item, pricingSet }: InvestorSubject): ReactElement | null {
  const { t } = useTranslation();
  const pricedItem = pricingSet ?? item;
  const { data: snapshots, isError, refetch } = usePriceSnapshots(pricedItem);
  if (!snapshots) return isError ? <ErrorState onRetry={refetch} /> : <CardSkeleton height={240} />;
  if (snapshots.length === 0) return null;

  // The model prices only sets.
  const sources = pricedItem.kind === 'set' ? PRICE_SOURCES : MARKET_SOURCES;
  return (
    <Card>
      <DividedRows>
        <PriceColumns
          renderCell={(priceType) => (
            <Typography variant="caption" tone="secondary">
              {t(`terms.priceType.${priceType}`)}
            </Typography>
          )}
        >
          <Typography variant="heading" accessibilityRole="header">
            {t('investor.sources.title')}
          </Typography>
        </PriceColumns>
        {sources.map((source) => (
          <SourcePriceRow
            key={source}
            item={pricedItem}
            source={source}
            snapshot={snapshots.find((snapshot) => snapshot.source === source)}
          />
        ))}
        <Typography variant="footnote" tone="secondary">
          {pricingSet && `${t('investor.sources.inherited', { setNumber: pricingSet.refId })} `}
          {t('investor.sources.note')}
        </Typography>
      </DividedRows>
    </Card>
  );
}
