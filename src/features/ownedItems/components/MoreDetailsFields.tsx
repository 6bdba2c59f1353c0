import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import { FormAmountField } from '@/features/forms/components/FormAmountField';
import { useTextBinding } from '@/features/forms/hooks/useTextBinding';
import { createStyles } from '@/theme';

import { LocationField } from './LocationField';
import type { OwnedItemControl } from '../schemas/ownedItemSchema';

type Props = { control: OwnedItemControl; initialItem: OwnedItem };

/** The location and own value. They start expanded if either is set, and an error expands them. */
export function MoreDetailsFields({ control, initialItem }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const locationProps = useTextBinding({ control, name: 'location' });
  const [isOpen, setIsOpen] = useState(
    initialItem.location !== '' || initialItem.ownValue !== null,
  );
  const hasError = !!useFormState({ control, name: 'ownValue' }).errors.ownValue;
  if (hasError && !isOpen) setIsOpen(true);

  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <View style={styles.text}>
          <Typography variant="heading">{t('collection.itemForm.moreDetails')}</Typography>
          <Typography variant="caption" tone="secondary">
            {t('collection.itemForm.moreDetailsHint')}
          </Typography>
        </View>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} tone="secondary" />
      </Touchable>
      {isOpen && (
        <>
          <LocationField {...locationProps} />
          <FormAmountField
            control={control}
            name="ownValue"
            currencyName="ownValueCurrency"
            label={t('portfolio.ownValue')}
            hint={t('collection.itemForm.ownValueHint')}
            placeholder={t('collection.itemForm.ownValuePlaceholder')}
          />
        </>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1 },
}));
