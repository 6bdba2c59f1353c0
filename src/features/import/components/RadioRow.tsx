import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CheckMark } from '@/components/ui/CheckMark';
import { ListRow } from '@/components/ui/ListRow';

type Props = { title: string; subtitle: string; isChecked: boolean; onPress: () => void };

export function RadioRow({ isChecked, ...rowProps }: Props): ReactElement {
  return (
    <ListRow
      {...rowProps}
      accessibilityRole="radio"
      aria-checked={isChecked}
      trailing={<CheckMark checked={isChecked} style={styles.radio} />}
    />
  );
}

const styles = StyleSheet.create({ radio: { borderRadius: 12 } });
