import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Typography } from '@/components/ui/Typography';

type Props = { count: string; order: string | null };

/** `214 sets · soonest first` */
export function ListCount({ count, order }: Props): ReactElement {
  return (
    <Typography variant="bodyStrong" aria-live="polite" style={styles.text}>
      {count}
      {order !== null && (
        <Typography variant="caption" tone="secondary">{` · ${order}`}</Typography>
      )}
    </Typography>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
