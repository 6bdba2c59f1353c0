import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { type LabeledInputProps, TextField } from '@/components/ui/TextField';
import { listRecentLocations, MAX_LOCATION_LENGTH } from '@/domain/collection/locations';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';
import { createStyles } from '@/theme';

const MAX_CHIP_COUNT = 12;

type Props = Omit<LabeledInputProps, 'label'> & {
  value: string;
  onChangeText: (text: string) => void;
};

/** A storage location, with a chip for each recently used one. */
export function LocationField(inputProps: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const holdings = usePortfolio().data?.unsoldHoldings ?? [];
  const locations = listRecentLocations(holdings).slice(0, MAX_CHIP_COUNT);
  return (
    <View style={styles.field}>
      <TextField
        label={t('collection.location.label')}
        placeholder={t('collection.location.placeholder')}
        maxLength={MAX_LOCATION_LENGTH}
        {...inputProps}
      />
      {locations.length > 0 && (
        <ChipRow>
          {locations.map((location) => (
            <Chip
              key={location}
              label={location}
              icon={MapPin}
              isSelected={location === inputProps.value.trim()}
              onPress={() => inputProps.onChangeText(location)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ field: { gap: spacing.sm } }));
