import Library from 'lucide-react-native/icons/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import type { scanner } from '@/i18n/en/scanner';
import { createStyles } from '@/theme';
import { CAMERA_COLORS } from '@/theme/cameraColors';

import { isShelfActive, type ScannerState, toggleShelf, useScannerStore } from '../scannerStore';
import { CameraButton } from './CameraButton';

function getInstructionKey(state: ScannerState): keyof typeof scanner.instruction {
  const { mode, pendingPhotoId, pendingLookupCount, bagHint } = state;
  if (mode === 'bag') return bagHint === 'visible' ? 'bagHint' : 'bag';
  if (mode === 'box' && pendingPhotoId !== null) return 'reading';
  if (pendingLookupCount > 0) return 'checking';
  return isShelfActive(state) ? `${mode}Shelf` : mode;
}

/** The frame to aim with, what to aim at, and the switch for a shelf scan. */
export function Viewfinder(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const mode = useScannerStore((state) => state.mode);
  const isShelf = useScannerStore(isShelfActive);
  const instructionKey = useScannerStore(getInstructionKey);
  const hasResult = useScannerStore((state) => state.result !== null);
  const isHint = instructionKey === 'bagHint' || instructionKey === 'checking';

  return (
    <View style={styles.area}>
      <View style={styles.spaceAbove}>
        <View style={[styles.instruction, isHint && styles.hint, hasResult && styles.hidden]}>
          <Typography
            variant="label"
            tone={isHint ? 'brand' : 'primary'}
            align="center"
            aria-live="polite"
          >
            {t(`scanner.instruction.${instructionKey}`)}
          </Typography>
        </View>
      </View>
      <View style={[styles.frame, styles[mode], hasResult && styles.dimmed]} />
      {mode !== 'bag' && (
        <View style={hasResult && styles.hidden}>
          <CameraButton
            icon={Library}
            label={t(isShelf ? 'scanner.shelf.stop' : 'scanner.shelf.start')}
            isActive={isShelf}
            onPress={toggleShelf}
          />
        </View>
      )}
      <View style={styles.spaceBelow} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  area: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  // Above the frame's mask, which would dim the instruction.
  spaceAbove: { zIndex: 1, flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.sm },
  spaceBelow: { flexGrow: 7 },
  frame: {
    flexShrink: 1,
    marginBottom: spacing.sm,
    borderWidth: 3,
    borderColor: colors.brand,
    borderRadius: radii.valueCard,
    boxShadow: `0 0 0 1000px ${CAMERA_COLORS.mask}`,
  },
  dimmed: { borderWidth: 0, backgroundColor: CAMERA_COLORS.mask },
  barcode: { width: 264, height: 152 },
  box: { width: '100%', height: 290 },
  bag: { width: 176, height: 176 },
  instruction: {
    maxWidth: 300,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.input,
    backgroundColor: CAMERA_COLORS.mask,
  },
  hint: { paddingVertical: spacing.md, backgroundColor: colors.brand },
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
