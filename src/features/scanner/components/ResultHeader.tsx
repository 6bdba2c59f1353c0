import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OptionalTouchable } from '@/components/ui/OptionalTouchable';
import { Typography } from '@/components/ui/Typography';
import { createStyles } from '@/theme';

type Props = {
  picture: ReactNode;
  name: string;
  caption: string;
  /** Opens the item's detail screen. */
  onPress?: () => void;
  /** Shown under the caption. */
  children?: ReactNode;
};

export function ResultHeader({ picture, name, caption, onPress, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <OptionalTouchable onPress={onPress} style={styles.header}>
      {picture}
      <View style={styles.text}>
        <Typography variant="sectionTitle" numberOfLines={3}>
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
  text: { flex: 1 },
}));
