import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Typography } from '@/components/ui/Typography';
import type { CatalogItem, ItemRef } from '@/domain/catalog';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { getItemCaption, getItemName } from '@/features/catalog/itemLabels';
import { createStyles } from '@/theme';

type Props = {
  /** A catalog item, or the bare reference of one that the catalog lacks. */
  item: CatalogItem | ItemRef;
  /** Replaces the item's number and theme. */
  caption?: string;
  /** Shown under a divider, such as figures that follow the form's values. */
  children?: ReactNode;
};

/** Names the item that a form is about. */
export function FormItemCard({ item, caption, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.row}>
        <CatalogPicture item={item} size={56} />
        <View style={styles.text}>
          <Typography variant="heading" numberOfLines={3}>
            {getItemName(item)}
          </Typography>
          <Typography variant="caption" tone="secondary">
            {caption ?? getItemCaption(item)}
          </Typography>
        </View>
      </View>
      {!!children && <Divider />}
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
}));
