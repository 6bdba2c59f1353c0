import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import type { ItemSummary } from '@/domain/catalog/catalog';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { createStyles } from '@/theme';

export function TopSetTile({ item }: { item: ItemSummary }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <View style={styles.picture}>
        <CatalogPicture item={item} size="tile" radius={0} />
      </View>
      <View style={styles.caption}>
        <Typography variant="micro" align="center" numberOfLines={3} allowFontScaling={false}>
          {item.name}
        </Typography>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
  },
  picture: { height: 72 },
  caption: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
  },
}));
