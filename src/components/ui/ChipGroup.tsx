import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import { Chip } from './Chip';
import { type FieldLabels, LabeledField } from './LabeledField';

type Props<Value> = FieldLabels & {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onSelect: (value: Value) => void;
};

/** A labelled choice among chips, which wrap. */
export function ChipGroup<Value>({
  options,
  value,
  onSelect,
  ...labels
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <LabeledField {...labels}>
      <View style={styles.options}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </View>
    </LabeledField>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
