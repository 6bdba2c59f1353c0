import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TAB_LIST_ROLE } from '@/components/ui/tabListRole';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { DISCOVER_LIST_NAMES, type DiscoverListName } from '@/domain/catalog/highlights';
import { createStyles, MAX_HEADER_FONT_SCALE } from '@/theme';

type Props = { value: DiscoverListName; onChange: (listName: DiscoverListName) => void };

/** All four tabs stay in view: on a narrow screen their labels wrap. */
export function ListTabs({ value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessibilityRole={TAB_LIST_ROLE} style={styles.tabs}>
      {DISCOVER_LIST_NAMES.map((listName) => (
        <Touchable
          key={listName}
          accessibilityRole="tab"
          aria-selected={listName === value}
          hitSlop={{ left: 4, right: 4 }}
          onPress={() => onChange(listName)}
          style={[
            styles.tab,
            listName === 'new' && styles.singleWordTab,
            listName === value && styles.selectedTab,
          ]}
        >
          <Typography
            variant="label"
            tone={listName === value ? 'accent' : 'secondary'}
            align="center"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {t(`discover.list.${listName}`)}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, touchTarget }) => ({
  tabs: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: -spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    flexShrink: 1,
    minWidth: 36,
    minHeight: touchTarget,
    justifyContent: 'center',
    marginBottom: -1,
    paddingVertical: spacing.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  singleWordTab: { flexShrink: 0 },
  selectedTab: { borderColor: colors.accent },
}));
