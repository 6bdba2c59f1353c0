import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useHasCatalog } from '@/runtime/useSyncState';
import { createStyles, useTheme } from '@/theme';

import { useScannerNavigation } from '../hooks/useScannerNavigation';
import { useScannerStore } from '../scannerStore';
import { CameraButton } from './CameraButton';
import { ShelfSummary } from './ShelfSummary';

type Props = { isCameraReady: boolean; onTakePhoto: () => void };

/** The controls within reach of a thumb: manual search, the shutter and the shelf. */
export function CameraFooter({ isCameraReady, onTakePhoto }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { openManualSearch } = useScannerNavigation();
  const { colors } = useTheme();
  const hasCatalog = useHasCatalog();
  const hasShutter = useScannerStore((state) => state.mode === 'box');
  const isReadingPhoto = useScannerStore((state) => state.pendingPhotoId !== null);

  return (
    <View style={styles.footer}>
      {!hasCatalog && <SyncStatus />}
      <View style={styles.controls}>
        <CameraButton
          icon={Search}
          label={t('scanner.searchManually')}
          isLabelHidden={hasShutter}
          onPress={openManualSearch}
        />
        {hasShutter && (
          <>
            <Touchable
              accessibilityLabel={t('scanner.takePhoto')}
              aria-busy={isReadingPhoto}
              disabled={!isCameraReady}
              onPress={onTakePhoto}
              style={styles.shutterRing}
            >
              <View style={styles.shutter}>
                {isReadingPhoto && <ActivityIndicator color={colors.onBrand} />}
              </View>
            </Touchable>
            <View style={styles.spacer} />
          </>
        )}
      </View>
      <ShelfSummary />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, touchTarget }) => ({
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
  shutterRing: {
    width: 72,
    height: 72,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radii.pill,
  },
  shutter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
  // As wide as the search button, which centres the shutter.
  spacer: { width: touchTarget },
}));
