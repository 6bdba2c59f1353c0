import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import type { SetSummary } from '@/domain/catalog/catalog';
import { MAX_QUANTITY } from '@/domain/collection/ownedItem';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { formatCount } from '@/i18n/format';
import { createStyles } from '@/theme';

type Props = { set: SetSummary; quantity: number; onChange: (quantity: number) => void };

export function QuantityRow({ set, quantity, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { name } = set;
  return (
    <View style={styles.row}>
      <CatalogPicture item={set} size={38} radius={10} />
      <Typography variant="label" numberOfLines={2} style={styles.name}>
        {name}
      </Typography>
      <IconButton
        icon={Minus}
        label={t('series.form.decrease', { name })}
        variant="plain"
        tone="accent"
        disabled={quantity <= 1}
        onPress={() => onChange(quantity - 1)}
      />
      <Typography variant="bodyStrong" tabular aria-live="polite">
        {formatCount(quantity)}
      </Typography>
      <IconButton
        icon={Plus}
        label={t('series.form.increase', { name })}
        variant="plain"
        tone="accent"
        disabled={quantity >= MAX_QUANTITY}
        onPress={() => onChange(quantity + 1)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, marginLeft: spacing.md },
}));
