import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckMark } from '@/components/ui/CheckMark';
import type { ItemRef } from '@/domain/catalog/catalog';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { createStyles } from '@/theme';

type Props = { item: ItemRef; isSelected: boolean };

/** The check mark overlaps the picture, so that a row keeps its layout in selection mode. */
export function SelectablePicture({ item, isSelected }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <CatalogPicture item={item} />
      <CheckMark checked={isSelected} style={styles.mark} />
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  mark: { position: 'absolute', top: -5, left: -6, borderRadius: radii.pill },
}));
