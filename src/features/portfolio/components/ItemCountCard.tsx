import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { StatRow } from '@/components/ui/StatRow';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { Typography } from '@/components/ui/Typography';
import type { ItemCounts } from '@/domain/collection/itemCounts';
import { formatCount } from '@/i18n/format';
import { createStyles } from '@/theme';

type Props = { icon: LucideIcon; title: string; subtitle: string; counts: ItemCounts };

/** The contents of a file, an import or the phone, as three counts. */
export function ItemCountCard({ icon, title, subtitle, counts }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.header}>
        <TintedIcon icon={icon} size={40} />
        <View style={styles.text}>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {title}
          </Typography>
          {subtitle !== '' && (
            <Typography variant="caption" tone="secondary">
              {subtitle}
            </Typography>
          )}
        </View>
      </View>
      <Divider />
      <StatRow
        size="large"
        stats={[
          { label: t('importing.totals.sets'), value: formatCount(counts.setCount) },
          { label: t('importing.totals.minifigs'), value: formatCount(counts.minifigCount) },
          { label: t('importing.totals.wishes'), value: formatCount(counts.wishCount) },
        ]}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
}));
