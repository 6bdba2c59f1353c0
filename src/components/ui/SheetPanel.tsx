import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles } from '@/theme';
import { TIMINGS } from '@/theme/motion';

import { IconButton } from './IconButton';
import { ToastHost } from './Toast';
import { Typography } from './Typography';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;
/** In points per second. */
const DISMISS_VELOCITY = 800;

export type SheetPanelProps = {
  /** With a title, the sheet also shows a close button. */
  title?: string;
  onClose: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
};

export function SheetPanel({ title, onClose, footer, children }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom;
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, TIMINGS.movement));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      offset.set(withTiming(0, TIMINGS.movement));
    });

  return (
    <>
      <ToastHost />
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom }, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            {!!title && (
              <View style={styles.titleRow}>
                <Typography variant="sectionTitle" accessibilityRole="header" style={styles.title}>
                  {title}
                </Typography>
                <IconButton
                  icon={X}
                  label={t('common.close')}
                  variant="plain"
                  tone="secondary"
                  onPress={onClose}
                />
              </View>
            )}
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !!footer && styles.contentAboveFooter]}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  panel: {
    flexShrink: 1,
    maxHeight: '96%',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.surface,
  },
  header: { minHeight: spacing.xl, paddingTop: spacing.sm },
  handle: {
    width: 38,
    height: 5,
    alignSelf: 'center',
    borderRadius: 3,
    backgroundColor: colors.surfaceMuted,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  contentAboveFooter: { paddingBottom: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
}));
