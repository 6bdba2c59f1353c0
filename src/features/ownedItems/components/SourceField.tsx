import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { LabeledField } from '@/components/ui/LabeledField';
import { ITEM_SOURCES } from '@/domain/collection/ownedItem';
import { createStyles } from '@/theme';

import type { OwnedItemControl } from '../schemas/ownedItemSchema';

type Props = { control: OwnedItemControl; hint: string | undefined };

export function SourceField({ control, hint }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'source' });
  return (
    <LabeledField label={t('collection.itemForm.source')} hint={hint}>
      <View style={styles.options}>
        {ITEM_SOURCES.map((source) => (
          <Chip
            key={source}
            label={t(`terms.source.${source}`)}
            isSelected={source === field.value}
            onPress={() => field.onChange(source)}
          />
        ))}
      </View>
    </LabeledField>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
