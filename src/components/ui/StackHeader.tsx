import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { createStyles, MAX_HEADER_FONT_SCALE } from '@/theme';

import { IconButton } from './IconButton';
import { Typography } from './Typography';
import { useAndroidBack } from './useAndroidBack';

type Props = {
  title: string;
  /** A modal shows a close button in place of the back arrow. */
  isModal?: boolean;
  /** Replaces the back navigation of the header's button and of Android's back button. */
  onBack?: () => void;
  actions?: ReactNode;
};

export function StackHeader({ title, isModal, onBack, actions }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  useAndroidBack(onBack);
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={onBack ?? router.back}
      />
      <Typography
        variant="heading"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        align="center"
        accessibilityRole="header"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Typography>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, touchTarget }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  actions: { minWidth: touchTarget, flexDirection: 'row', justifyContent: 'flex-end', gap: 6 },
}));
