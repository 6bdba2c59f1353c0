import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ITEM_KINDS, type ItemKind } from '@/domain/catalog/catalog';
import { useOwnedMinifigCount } from '@/features/minifigs/hooks/useOwnedMinifigCount';
import { formatCount, joinFacts } from '@/i18n/format';
import { createStyles } from '@/theme';

type Props = {
  value: ItemKind;
  /** Undefined while loading. */
  setCount: number | undefined;
  onChange: (kind: ItemKind) => void;
};

export function KindSegments({ value, setCount, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const countsByKind = { set: setCount, minifig: useOwnedMinifigCount() };
  const options = ITEM_KINDS.map((kind) => {
    const count = countsByKind[kind];
    const countText = count !== undefined && formatCount(count);
    return { value: kind, label: joinFacts([t(`collection.segment.${kind}`), countText]) };
  });
  return (
    <View style={styles.container}>
      <SegmentedControl options={options} value={value} onChange={onChange} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
}));
