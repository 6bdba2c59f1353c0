import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { useAnnouncement } from '@/components/ui/announcements';
import { Button } from '@/components/ui/Button';
import { CenteredMessage } from '@/components/ui/CenteredMessage';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useHasCatalog } from '@/runtime/useSyncState';
import { createStyles, useTheme } from '@/theme';

import { dismissResult } from '../scannerStore';

const ARTWORK_SIZE = 88;

type Props = { title: string; message: string; isPending?: boolean; onSearch?: () => void };

export function NoMatchSheet({ title, message, isPending, onSearch }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasCatalog = useHasCatalog();
  useAnnouncement(title);

  return (
    <SheetPanel
      onClose={dismissResult}
      footer={
        <>
          {onSearch && (
            <Button label={t('scanner.searchManually')} icon={Search} onPress={onSearch} />
          )}
          <Button
            label={t(isPending ? 'common.cancel' : 'common.close')}
            variant="secondary"
            onPress={dismissResult}
          />
        </>
      }
    >
      <View style={styles.content}>
        {isPending ? (
          <ActivityIndicator size="large" color={colors.accent} style={styles.spinner} />
        ) : (
          <BrickIllustration scene="scattered" size={ARTWORK_SIZE} />
        )}
        <CenteredMessage title={title} message={message} />
      </View>
      {!hasCatalog && <SyncStatus />}
    </SheetPanel>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { alignItems: 'center', gap: spacing.xs },
  spinner: { height: ARTWORK_SIZE },
}));
