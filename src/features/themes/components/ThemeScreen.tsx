import { useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { CatalogReadFallback } from '@/features/completion/components/CatalogReadFallback';
import { ChecklistSkeleton } from '@/features/completion/components/ChecklistSkeleton';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { ThemeContent } from './ThemeContent';
import { ThemeInfoSheet } from './ThemeInfoSheet';
import { useThemeEntries } from '../hooks/useThemeEntries';

type Params = { theme?: string; subtheme?: string };

export function ThemeScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { theme = '', subtheme } = useLocalSearchParams<Params>();
  const read = useThemeEntries(theme, subtheme);
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const entries = read.data;
  const title = subtheme ? t('themes.subthemeTitle', { theme, subtheme }) : theme;

  if (!entries?.length) {
    return (
      <Screen header={<StackHeader title={title} />}>
        {entries ? (
          <EmptyState
            artwork={<BrickIllustration scene="scattered" />}
            title={t('themes.empty.all.title')}
            message={t('themes.empty.all.message')}
            action={{
              label: t('themes.empty.all.action'),
              onPress: () => router.replace('/themes'),
            }}
          />
        ) : (
          <CatalogReadFallback read={read} skeleton={<ChecklistSkeleton headlineHeight={146} />} />
        )}
      </Screen>
    );
  }

  const infoButton = (
    <IconButton icon={Info} label={t('themes.info.title')} onPress={() => setIsInfoOpen(true)} />
  );
  return (
    <Screen scrollable={false} header={<StackHeader title={title} actions={infoButton} />}>
      <ThemeContent theme={theme} isSubtheme={!!subtheme} entries={entries} />
      {isInfoOpen && <ThemeInfoSheet entries={entries} onClose={() => setIsInfoOpen(false)} />}
    </Screen>
  );
}
