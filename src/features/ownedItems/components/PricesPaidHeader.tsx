import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListHeader } from '@/components/ui/ListHeader';
import { Typography } from '@/components/ui/Typography';

import type { PriceDrafts } from '../hooks/usePriceDrafts';

export function PricesPaidHeader({ priceDrafts }: { priceDrafts: PriceDrafts }): ReactElement {
  const { t } = useTranslation();
  const { drafts, fillRetail, undoRetail } = priceDrafts;
  const filledCount = drafts.filter(({ isFilled }) => isFilled).length;
  const fillableCount = drafts.filter(
    ({ text, retailCents }) => text.trim() === '' && retailCents !== null,
  ).length;
  return (
    <ListHeader>
      <Typography variant="caption" tone="secondary">
        {t('collection.pricesPaid.intro', { count: drafts.length })}
      </Typography>
      {filledCount > 0 && (
        <Banner
          icon={Tag}
          message={t('collection.pricesPaid.retailFilled', { count: filledCount })}
          action={{ label: t('common.undo'), onPress: undoRetail }}
        />
      )}
      {filledCount === 0 && fillableCount > 0 && (
        <Button
          label={t('collection.pricesPaid.retailForAll', { count: fillableCount })}
          variant="secondary"
          size="small"
          onPress={fillRetail}
        />
      )}
    </ListHeader>
  );
}
