import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, useTheme } from '@/theme';

export const MARK_SIZE = 24;

export function OwnedMark(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessibilityRole="image" accessibilityLabel={t('completion.owned')} style={styles.mark}>
      <Check size={14} strokeWidth={3} color={colors.surface} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.gain,
  },
}));
