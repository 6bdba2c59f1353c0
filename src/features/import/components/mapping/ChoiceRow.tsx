import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { type Option, OptionSheet } from '@/components/ui/OptionSheet';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { createStyles, getToneColors, type Tone, useTheme } from '@/theme';

type Props<Value> = {
  title: string;
  caption?: string;
  /** Sits between the title and the choice. */
  icon?: LucideIcon;
  choiceLabel: string;
  tone?: Tone;
  sheetTitle?: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
};

/** A row that shows the current choice in a pill, and opens a sheet of the options. */
export function ChoiceRow<Value>({
  title,
  caption,
  icon,
  choiceLabel,
  tone = 'accent',
  sheetTitle = title,
  ...sheetProps
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const backgroundColor = getToneColors(useTheme().colors, tone).background;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <View>
      <Touchable
        accessibilityLabel={t('importing.mapping.fieldLabel', {
          field: title,
          column: choiceLabel,
        })}
        accessibilityHint={caption}
        onPress={() => setIsSheetVisible(true)}
        style={styles.row}
      >
        <View style={styles.text}>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {title}
          </Typography>
          {!!caption && (
            <Typography variant="caption" tone="secondary" numberOfLines={1}>
              {caption}
            </Typography>
          )}
        </View>
        {icon && <Icon icon={icon} tone="secondary" size={16} />}
        <View style={[styles.pill, { backgroundColor }]}>
          <Typography variant="captionStrong" tone={tone} numberOfLines={2} style={styles.choice}>
            {choiceLabel}
          </Typography>
          <Icon icon={ChevronDown} tone={tone} size={14} />
        </View>
      </Touchable>
      <OptionSheet
        {...sheetProps}
        visible={isSheetVisible}
        title={sheetTitle}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
  pill: {
    width: '42%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.input,
  },
  choice: { flex: 1 },
}));
