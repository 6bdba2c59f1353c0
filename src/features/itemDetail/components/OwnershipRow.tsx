import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { createStyles, type Tone } from '@/theme';

export type OwnershipNote = { text: string; tone: Tone };

type Props = { label: string; note: OwnershipNote | null; onPress?: () => void };

export function OwnershipRow({ label, note, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.row}>
      <Icon icon={Layers} tone="accent" size={20} />
      <Typography variant="bodyStrong" style={styles.label}>
        {label}
        {note && ' · '}
        {note && (
          <Typography variant="bodyStrong" tone={note.tone}>
            {note.text}
          </Typography>
        )}
      </Typography>
      {onPress && <Icon icon={ChevronRight} tone="secondary" size={18} />}
    </Card>
  );
}

const useStyles = createStyles(({ radii }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 14,
    borderRadius: radii.button,
  },
  label: { flex: 1 },
}));
