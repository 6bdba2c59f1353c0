import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { formatDate } from '@/i18n/format';
import { createStyles } from '@/theme';

import { findMarker, type HoldingViewProps } from '../holdingDisplay';

/** The line under a row's caption: its sale date, or its marker and location. */
export function HoldingRowDetails({
  holding,
  context,
}: Pick<HoldingViewProps, 'holding' | 'context'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { sale, location } = holding.ownedItem;
  if (sale) {
    return (
      <Typography variant="caption" tone="secondary">
        {t('collection.soldOn', { date: formatDate(sale.date) })}
      </Typography>
    );
  }

  const marker = findMarker(holding, context);
  return (
    <View style={styles.line}>
      {marker !== undefined && <Badge label={marker} size="small" />}
      {location !== '' && (
        <>
          <Icon icon={MapPin} tone="secondary" size={13} />
          <Typography variant="footnote" tone="secondary" numberOfLines={1} style={styles.location}>
            {location}
          </Typography>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  location: { flex: 1 },
}));
