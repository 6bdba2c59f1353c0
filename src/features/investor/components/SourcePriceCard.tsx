import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CardSkeleton } from '@/components/ui/CardSkeleton';
import { Divider } from '@/components/ui/Divider';
import { ErrorState } from '@/components/ui/ErrorState';
import { Typography } from '@/components/ui/Typography';
import { type CatalogItem, MARKET_SOURCES, PRICE_SOURCES } from '@/domain/catalog';

import { PriceColumns } from './PriceColumns';
import { SourcePriceRow } from './SourcePriceRow';
import { usePriceSnapshots } from '../hooks/usePriceSnapshots';

export function SourcePriceCard({ item }: { item: CatalogItem }): ReactElement {
  const { t } = useTranslation();
  const { data: snapshots, isError, refetch } = usePriceSnapshots(item);
  if (!snapshots) return isError ? <ErrorState onRetry={refetch} /> : <CardSkeleton height={240} />;

  // The model prices only sets.
  const sources = item.kind === 'set' ? PRICE_SOURCES : MARKET_SOURCES;
  return (
    <Card>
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
        <Fragment key={source}>
          <Divider />
          <SourcePriceRow
            source={source}
            snapshot={snapshots.find((snapshot) => snapshot.source === source)}
          />
        </Fragment>
      ))}
      <Divider />
      <Typography variant="footnote" tone="secondary">
        {t('investor.sources.note')}
      </Typography>
    </Card>
  );
}
