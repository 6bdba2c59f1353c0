import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';

export type ActiveFilter = { label: string; onRemove: () => void };

export function ActiveFilterChips({ filters }: { filters: ActiveFilter[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.chips}>
      {filters.map(({ label, onRemove }, index) => (
        <Chip
          key={index}
          label={label}
          accessibilityLabel={t('collection.filter.remove', { label })}
          icon={X}
          isSelected
          onPress={onRemove}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
