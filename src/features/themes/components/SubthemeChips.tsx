import { memo, type ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { ChecklistEntry } from '@/domain/completion/checklist';
import { listSubthemes, type Subtheme } from '@/domain/completion/themeChecklist';
import { formatCompletion } from '@/features/completion/completionLabels';
import { joinFacts } from '@/i18n/format';
import { getSeriesHref, getThemeHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

type Props = { theme: string; entries: ChecklistEntry[] };

/** Each chip opens a subtheme's page, or the checklist of a subtheme that is one series. */
export const SubthemeChips = memo(function SubthemeChips({
  theme,
  entries,
}: Props): ReactElement | null {
  const router = useGuardedRouter();
  const subthemes = listSubthemes(entries);
  if (subthemes.length === 0) return null;

  function openSubtheme({ name, seriesNumber }: Subtheme): void {
    router.push(seriesNumber === null ? getThemeHref(theme, name) : getSeriesHref(seriesNumber));
  }

  return (
    <ChipRow>
      {subthemes.map((subtheme) => (
        <Chip
          key={subtheme.name}
          label={joinFacts([subtheme.name, formatCompletion(subtheme)])}
          onPress={() => openSubtheme(subtheme)}
        />
      ))}
    </ChipRow>
  );
});
