import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { createStyles } from '@/theme';

type Props = { index: number; stepCount: number };

export function StepProgress({ index, stepCount }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t('collection.pricesPaid.progress', { position: index + 1, total: stepCount });
  return (
    <View style={styles.row}>
      <ProgressBar
        progress={(index + 1) / stepCount}
        accessibilityLabel={label}
        style={styles.bar}
      />
      <Typography variant="label" tone="secondary" tabular aria-hidden>
        {label}
      </Typography>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
}));
