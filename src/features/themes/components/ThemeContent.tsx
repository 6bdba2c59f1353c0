import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListHeader } from '@/components/ui/ListHeader';
import { getCompletion } from '@/domain/completion/checklist';
import type { OwnershipFilter, ThemeEntry } from '@/domain/completion/themeChecklist';
import { SyncStatus } from '@/features/sync/components/SyncStatus';

import { OwnershipSegments } from './OwnershipSegments';
import { SubthemeChips } from './SubthemeChips';
import { ThemeCard } from './ThemeCard';
import { ThemeSectionList } from './ThemeSectionList';

type Props = { theme: string; isSubtheme: boolean; entries: ThemeEntry[] };

/** `entries` must not be empty. */
export function ThemeContent({ theme, isSubtheme, entries }: Props): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<OwnershipFilter>('all');

  return (
    <ThemeSectionList
      entries={entries}
      filter={filter}
      header={
        <ListHeader>
          <SyncStatus />
          <ThemeCard entries={entries} />
          {!isSubtheme && <SubthemeChips theme={theme} entries={entries} />}
          <OwnershipSegments
            completion={getCompletion(entries)}
            value={filter}
            onChange={setFilter}
          />
        </ListHeader>
      }
      placeholder={
        <EmptyState
          artwork={filter === 'missing' ? <BadgedIllustration icon={Trophy} /> : undefined}
          title={t(`themes.empty.${filter}.title`)}
          message={t(`themes.empty.${filter}.message`)}
          action={{ label: t(`themes.empty.${filter}.action`), onPress: () => setFilter('all') }}
        />
      }
    />
  );
}
