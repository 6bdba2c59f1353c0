import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ThemeProvider } from '@/theme';

import { RecoveryBackup } from './RecoveryBackup';

type Props = { failure: 'openFailed' | 'newerDatabase' | 'renderFailed'; onRetry: () => void };

/** Needs no runtime, so it follows the system's appearance rather than the user's setting. */
export function FailureScreen({ failure, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeProvider appearance="system">
      <Screen>
        <View style={styles.centered}>
          <ErrorState
            title={t(`startup.${failure}.title`)}
            message={t(`startup.${failure}.message`)}
            onRetry={onRetry}
          />
          <RecoveryBackup />
        </View>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ centered: { flex: 1, justifyContent: 'center', gap: 12 } });
