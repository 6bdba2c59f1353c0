import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { ItemRef } from '@/domain/catalog';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { createStyles } from '@/theme';

type Props = { item: ItemRef; isSelected: boolean };

/** The check mark overlaps the picture, so that a row keeps its layout in selection mode. */
export function SelectablePicture({ item, isSelected }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <CatalogPicture item={item} />
      <View style={[styles.mark, isSelected && styles.selectedMark]}>
        {isSelected && <Icon icon={Check} tone="onAccent" size={15} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  mark: {
    position: 'absolute',
    top: -5,
    left: -6,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
