import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { getSegmentPosition, type SegmentPosition } from '@/components/ui/CardSegment';
import { Chip } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { VirtualList } from '@/components/ui/VirtualList';
import { createStyles } from '@/theme';

import { type PlanRow, PlanRowItem } from './PlanRowItem';
import type { ImportPlan } from '../plan/importPlan';
import { getRowKey } from '../plan/pickedMatches';
import { needsAttention } from '../plan/skipReasons';
import type { FileEntry } from '../readers/types';

const GROUP_NAMES = ['added', 'updated', 'wished', 'repeated', 'ignored'] as const;
type GroupName = (typeof GROUP_NAMES)[number];

const COLLAPSED_ROW_COUNT = 4;

/** `controls` stands for the block between the skipped rows and the rows of the chosen group. */
type ListItem = (SegmentPosition & { row: PlanRow }) | 'controls';

type Props = {
  plan: ImportPlan;
  unmatchedEntries: FileEntry[];
  header: ReactNode;
  questions: ReactNode;
  onFindMatch: (entry: FileEntry) => void;
};

/** The skipped rows that need attention, then `questions`, then the other rows by group. */
export function PlanList({
  plan,
  unmatchedEntries,
  header,
  questions,
  onFindMatch,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [chosenGroupName, setChosenGroupName] = useState<GroupName>('added');
  const [isExpanded, setIsExpanded] = useState(false);

  const skippedRows = plan.skippedRows.filter(needsAttention);
  const warnedRows = plan.addedRows.filter((row) => row.warnings.length > 0);
  const rowsByGroup: Record<GroupName, PlanRow[]> = {
    added: [...warnedRows, ...plan.addedRows.filter((row) => row.warnings.length === 0)],
    updated: plan.updatedRows,
    wished: plan.wishRows,
    repeated: plan.repeatedRows,
    ignored: plan.skippedRows.filter((row) => !needsAttention(row)),
  };
  const groupNames = GROUP_NAMES.filter((name) => rowsByGroup[name].length > 0);
  const groupName = groupNames.includes(chosenGroupName) ? chosenGroupName : groupNames[0];
  const entriesByRowKey = new Map(unmatchedEntries.map((entry) => [getRowKey(entry.label), entry]));
  const items: ListItem[] = [
    ...toListItems(isExpanded ? skippedRows : skippedRows.slice(0, COLLAPSED_ROW_COUNT)),
    'controls',
    ...toListItems(groupName ? rowsByGroup[groupName] : []),
  ];
  const expandAction = {
    label: t(isExpanded ? 'importing.showFewer' : 'importing.showAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item !== 'controls') {
      const entry = entriesByRowKey.get(getRowKey(item.row.label));
      return <PlanRowItem {...item} onFindMatch={entry && (() => onFindMatch(entry))} />;
    }
    return (
      <View style={[styles.block, skippedRows.length > 0 && styles.spaced]}>
        {questions}
        {warnedRows.length > 0 && (
          <Banner
            variant="warning"
            message={t('importing.warningCount', { count: warnedRows.length })}
          />
        )}
        <View style={styles.groups}>
          {groupNames.map((name) => (
            <Chip
              key={name}
              label={t(`importing.groups.${name}`, { count: rowsByGroup[name].length })}
              isSelected={name === groupName}
              onPress={() => setChosenGroupName(name)}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <VirtualList
      data={items}
      getItemType={(item) => typeof item}
      ListHeaderComponent={
        <View style={styles.block}>
          {header}
          {skippedRows.length > 0 && (
            <SectionHeader
              title={t('importing.skippedCount', { count: skippedRows.length })}
              action={skippedRows.length > COLLAPSED_ROW_COUNT ? expandAction : undefined}
            />
          )}
        </View>
      }
      renderItem={renderItem}
    />
  );
}

function toListItems(rows: PlanRow[]): ListItem[] {
  return rows.map((row, index) => ({ row, ...getSegmentPosition(index, rows.length) }));
}

const useStyles = createStyles(({ spacing }) => ({
  block: { gap: spacing.md, paddingBottom: spacing.md },
  spaced: { paddingTop: spacing.md },
  groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
