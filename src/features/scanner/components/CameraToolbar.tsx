import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TAB_LIST_ROLE } from '@/components/ui/tabListRole';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { createStyles, MAX_HEADER_FONT_SCALE } from '@/theme';
import { CAMERA_COLORS } from '@/theme/cameraColors';

import { SCAN_MODES, selectMode, useScannerStore } from '../scannerStore';
import { CameraButton } from './CameraButton';

type Props = { isTorchOn: boolean; onToggleTorch: () => void };

export function CameraToolbar({ isTorchOn, onToggleTorch }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const isCompact = useIsCompact();
  const selectedMode = useScannerStore((state) => state.mode);

  return (
    <View style={[styles.toolbar, isCompact && styles.compact]}>
      <CameraButton icon={X} label={t('common.close')} isLabelHidden onPress={router.back} />
      <View
        accessibilityRole={TAB_LIST_ROLE}
        accessibilityLabel={t('scanner.modeLabel')}
        style={styles.modes}
      >
        {SCAN_MODES.map((mode) => (
          <Touchable
            key={mode}
            accessibilityRole="tab"
            aria-selected={mode === selectedMode}
            onPress={() => selectMode(mode)}
            style={styles.mode}
          >
            {mode === selectedMode && <View style={styles.selection} />}
            <Typography
              variant="captionStrong"
              tone={mode === selectedMode ? 'inverse' : 'primary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {t(`scanner.mode.${mode}`)}
            </Typography>
          </Touchable>
        ))}
      </View>
      <CameraButton
        icon={Flashlight}
        label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
        isLabelHidden
        isActive={isTorchOn}
        onPress={onToggleTorch}
      />
    </View>
  );
}

const SELECTION_INSET = 3;

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  // Above the viewfinder's mask, which spreads over the whole screen.
  toolbar: {
    zIndex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
  compact: { gap: spacing.xs, paddingHorizontal: 6 },
  modes: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: radii.input,
    backgroundColor: CAMERA_COLORS.control,
    boxShadow: CAMERA_COLORS.controlOutline,
  },
  mode: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
  },
  selection: {
    position: 'absolute',
    inset: SELECTION_INSET,
    borderRadius: radii.input - SELECTION_INSET,
    backgroundColor: colors.text,
  },
}));
