import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { getSegmentPosition } from '@/components/ui/CardSegment';
import { Chip } from '@/components/ui/Chip';
import { useScrollContentStyle } from '@/components/ui/useScrollContentStyle';
import { createStyles } from '@/theme';

import { type PlanRow, PlanRowItem } from './PlanRowItem';
import type { ImportPlan } from '../plan/importPlan';

const GROUP_NAMES = ['addedRows', 'wishRows', 'repeatedRows', 'skippedRows'] as const;

/** The plan's rows, one group at a time, under `children`. */
export function PlanList({
  plan,
  children,
}: {
  plan: ImportPlan;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const contentStyle = useScrollContentStyle();
  const { t } = useTranslation();
  const [chosenGroupName, setChosenGroupName] = useState<keyof ImportPlan>('addedRows');

  const groupNames = GROUP_NAMES.filter((name) => plan[name].length > 0);
  const groupName = groupNames.includes(chosenGroupName)
    ? chosenGroupName
    : (groupNames[0] ?? 'addedRows');
  const warningCount = plan.addedRows.filter(hasWarning).length;
  const groupRows: PlanRow[] = plan[groupName];
  const rows = [...groupRows.filter(hasWarning), ...groupRows.filter((row) => !hasWarning(row))];

  return (
    <FlashList
      data={rows}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {warningCount > 0 && (
            <Banner
              variant="warning"
              message={t('importing.warningCount', { count: warningCount })}
            />
          )}
          <View style={styles.groups}>
            {groupNames.map((name) => (
              <Chip
                key={name}
                label={t(`importing.groups.${name}`, { count: plan[name].length })}
                isSelected={name === groupName}
                onPress={() => setChosenGroupName(name)}
              />
            ))}
          </View>
        </View>
      }
      renderItem={({ item, index }) => (
        <PlanRowItem row={item} {...getSegmentPosition(index, rows.length)} />
      )}
    />
  );
}

function hasWarning(row: PlanRow): boolean {
  return 'warnings' in row && row.warnings.length > 0;
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
