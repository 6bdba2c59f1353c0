import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { VirtualList } from '@/components/ui/VirtualList';
import {
  listThemeSections,
  type OwnershipFilter,
  type ThemeEntry,
  type ThemeSection,
} from '@/domain/completion/themeChecklist';
import { SimulatedPricesNote } from '@/features/catalog/components/SimulatedPricesNote';
import { splitIntoRows, TileRow } from '@/features/catalog/components/TileRow';
import { formatCompletion } from '@/features/completion/completionLabels';
import { useChecklistColumnCount } from '@/features/completion/hooks/useChecklistColumnCount';
import { useManualRefresh } from '@/features/sync/hooks/useManualRefresh';
import { i18n } from '@/i18n';
import { createStyles } from '@/theme';

import { ThemeSetTile } from './ThemeSetTile';

type Heading = { title: string; note: string };
type Row = ({ type: 'heading' } & Heading) | { type: 'tiles'; entries: ThemeEntry[] };

function getHeading(section: ThemeSection): Heading {
  if (section.kind !== 'years') {
    return { title: i18n.t(`themes.section.${section.kind}`), note: i18n.t('themes.notCounted') };
  }
  const { firstYear, lastYear, completion } = section;
  const title =
    firstYear === lastYear ? String(lastYear) : i18n.t('themes.yearRange', { firstYear, lastYear });
  return { title, note: formatCompletion(completion) };
}

function listRows(sections: ThemeSection[], columnCount: number): Row[] {
  return sections.flatMap((section): Row[] => [
    { type: 'heading', ...getHeading(section) },
    ...splitIntoRows(section.entries, columnCount).map((entries): Row => ({
      type: 'tiles',
      entries,
    })),
  ]);
}

function getRowKey(row: Row): string {
  if (row.type === 'heading') return `heading:${row.title}`;
  return row.entries.map(({ set }) => set.refId).join();
}

type Props = {
  entries: ThemeEntry[];
  filter: OwnershipFilter;
  header: ReactElement;
  placeholder: ReactElement;
};

/** A full-screen virtualised grid of sets under a heading for each section. */
export function ThemeSectionList({ entries, filter, header, placeholder }: Props): ReactElement {
  const styles = useStyles();
  const columnCount = useChecklistColumnCount();
  const { isRefreshing, onRefresh } = useManualRefresh();
  const rows = useMemo(
    () => listRows(listThemeSections(entries, filter, columnCount), columnCount),
    [entries, filter, columnCount],
  );

  function renderRow(row: Row): ReactElement {
    if (row.type === 'tiles') {
      return (
        <TileRow
          items={row.entries}
          columnCount={columnCount}
          renderItem={(entry) => <ThemeSetTile entry={entry} />}
        />
      );
    }
    const note = (
      <Typography variant="caption" tone="secondary">
        {row.note}
      </Typography>
    );
    return (
      <View style={styles.heading}>
        <SectionHeader variant="card" title={row.title} trailing={note} />
      </View>
    );
  }

  return (
    <VirtualList
      data={rows}
      keyExtractor={getRowKey}
      getItemType={({ type }) => type}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      ListFooterComponent={rows.length > 0 ? SimulatedPricesNote : null}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
