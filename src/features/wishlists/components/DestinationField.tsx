import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { LabeledField } from '@/components/ui/LabeledField';
import type { Wishlist } from '@/domain/wishlists/wishlist';
import { FormTextField } from '@/features/forms/components/FormTextField';
import { createStyles } from '@/theme';

import type { WishControl } from '../schemas/wishSchema';

type Props = { control: WishControl; wishlists: Wishlist[] };

/** Chooses one of `wishlists`, or names a new list. */
export function DestinationField({ control, wishlists }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'wishlistId' });
  const isNewList = field.value === null;
  return (
    <>
      {wishlists.length > 0 && (
        <LabeledField label={t('wishlists.form.list')}>
          <View style={styles.chips}>
            {wishlists.map(({ id, name }) => (
              <View key={id} style={styles.chip}>
                <Chip
                  label={name}
                  isSelected={id === field.value}
                  onPress={() => field.onChange(id)}
                />
              </View>
            ))}
            <Chip
              label={t('wishlists.list.new')}
              icon={Plus}
              isSelected={isNewList}
              onPress={() => field.onChange(null)}
            />
          </View>
        </LabeledField>
      )}
      {isNewList && (
        <FormTextField
          control={control}
          name="newListName"
          label={t('wishlists.form.newListName')}
          placeholder={t('wishlists.list.namePlaceholder')}
          autoFocus={fieldState.isDirty}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  chip: { maxWidth: '100%' },
}));
