import type { ReactElement } from 'react';

import { ItemPicture } from '@/components/artwork/ItemPicture';
import type { ItemRef } from '@/domain/catalog/catalog';

type Props = {
  /** A catalog item, or the bare reference of one that the catalog lacks. */
  item: ItemRef & { name?: string; theme?: string; imageUrl?: string | null };
  size?: number | 'tile' | 'hero';
  isFrameless?: boolean;
  isFullWidth?: boolean;
  radius?: number;
};

export function CatalogPicture({ item, ...layoutProps }: Props): ReactElement {
  return (
    <ItemPicture
      kind={item.kind}
      refId={item.refId}
      themeName={item.theme}
      imageUrl={item.imageUrl}
      {...layoutProps}
    />
  );
}
