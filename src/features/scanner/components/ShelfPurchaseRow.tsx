import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { SegmentPosition } from '@/components/ui/CardSegment';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { PriceEntryRow } from '@/features/catalog/components/PriceEntryRow';
import { useTextBinding } from '@/features/forms/hooks/useTextBinding';

import type { ShelfPurchaseControl } from '../schemas/shelfPurchaseSchema';

type Props = SegmentPosition & {
  control: ShelfPurchaseControl;
  index: number;
  set: CatalogSet;
  onNext: () => void;
};

export function ShelfPurchaseRow({
  control,
  index,
  set,
  onNext,
  ...position
}: Props): ReactElement {
  const inputProps = useTextBinding({ control, name: `rows.${index}.price` });
  const currency = useWatch({ control, name: 'currency' });
  return (
    <PriceEntryRow
      item={set}
      caption={set.refId}
      currency={currency}
      enterKeyHint={position.isLast ? 'done' : 'next'}
      submitBehavior={position.isLast ? 'blurAndSubmit' : 'submit'}
      onSubmitEditing={onNext}
      {...position}
      {...inputProps}
    />
  );
}
