import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ItemRef } from '@/domain/catalog/catalog';
import { SALE_STATUSES } from '@/domain/collection/holdingList';
import { isUnsold } from '@/domain/portfolio/portfolio';
import { useItemHoldings } from '@/features/portfolio/hooks/useItemHoldings';

import { OwnedCopyCard } from './OwnedCopyCard';

/** The user's copies of `item`, then its sales. Renders nothing without either. */
export function OwnedCopies({ item }: { item: ItemRef }): ReactElement {
  const { t } = useTranslation();
  const holdings = useItemHoldings(item);
  const holdingsByStatus = {
    unsold: holdings.filter(isUnsold),
    sold: holdings.filter((holding) => !isUnsold(holding)),
  };
  return (
    <>
      {SALE_STATUSES.filter((status) => holdingsByStatus[status].length > 0).map((status) => (
        <Fragment key={status}>
          <SectionHeader title={t(`collection.copies.title.${status}`)} />
          {holdingsByStatus[status].map((holding) => (
            <OwnedCopyCard key={holding.ownedItem.id} holding={holding} />
          ))}
        </Fragment>
      ))}
    </>
  );
}
