import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import { Icon } from './Icon';
import { OptionalTouchable } from './OptionalTouchable';
import { Typography } from './Typography';

type Props = {
  picture: ReactNode;
  name: string;
  nameVariant?: 'sectionTitle' | 'heading';
  caption: string;
  /** Opens the item's detail screen. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Shown under the caption. */
  children?: ReactNode;
};

export function ItemHeader({
  picture,
  name,
  nameVariant = 'sectionTitle',
  caption,
  onPress,
  accessibilityLabel,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <OptionalTouchable
      onPress={onPress}
      accessibilityLabel={accessibilityLabel}
      style={styles.header}
    >
      {picture}
      <View style={styles.text}>
        <Typography variant={nameVariant} numberOfLines={2}>
          {name}
        </Typography>
        <Typography variant="caption" tone="secondary">
          {caption}
        </Typography>
        {children}
      </View>
      {onPress && <Icon icon={ChevronRight} tone="secondary" />}
    </OptionalTouchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
}));
