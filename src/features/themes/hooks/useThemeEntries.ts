import { useMemo } from 'react';

import { buildThemeEntries, type ThemeEntry } from '@/domain/completion/themeChecklist';
import { type CatalogRead, useCatalogRead } from '@/features/completion/hooks/useCatalogRead';
import { useChecklist } from '@/features/completion/hooks/useChecklist';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';

/** The entries of `theme`, or only those of its `subtheme`. */
export function useThemeEntries(theme: string, subtheme?: string): CatalogRead<ThemeEntry[]> {
  const checklist = useChecklist('theme', theme);
  const portfolio = usePortfolio();
  const entries = useMemo(() => {
    if (!checklist.data || !portfolio.data) return undefined;
    const themeEntries = buildThemeEntries(theme, checklist.data, portfolio.data.unsoldHoldings);
    return themeEntries.filter(({ set }) => !subtheme || set.subtheme === subtheme);
  }, [theme, subtheme, checklist.data, portfolio.data]);
  return useCatalogRead(entries, [checklist, portfolio]);
}
