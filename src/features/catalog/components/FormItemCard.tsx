import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ItemHeader } from '@/components/ui/ItemHeader';
import type { ItemRef, ItemSummary } from '@/domain/catalog/catalog';

import { CatalogPicture } from './CatalogPicture';
import { useItemCaption } from '../hooks/useItemCaption';
import { getItemName } from '../itemLabels';

type Props = {
  /** A catalog item, or the bare reference of one that the catalog lacks. */
  item: ItemSummary | ItemRef;
  /** Replaces the item's number and theme. */
  caption?: string;
  /** Shown under a divider, such as amounts that follow the form's values. */
  children?: ReactNode;
};

/** Names the item that a form is about. */
export function FormItemCard({ item, caption, children }: Props): ReactElement {
  const itemCaption = useItemCaption(item);
  return (
    <Card>
      <ItemHeader
        picture={<CatalogPicture item={item} size={56} />}
        name={getItemName(item)}
        nameVariant="heading"
        caption={caption ?? itemCaption}
      />
      {!!children && <Divider />}
      {children}
    </Card>
  );
}
