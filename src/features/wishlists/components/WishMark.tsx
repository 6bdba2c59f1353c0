import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '@/theme';

/** A small heart for the corner of a picture. */
export function WishMark({ isWished }: { isWished: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isWished ? colors.loss : colors.textSecondary;
  return (
    <View style={styles.mark}>
      <Heart size={15} color={color} fill={isWished ? color : 'none'} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  mark: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
