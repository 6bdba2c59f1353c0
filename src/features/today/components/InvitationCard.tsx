import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { ValueCard } from '@/components/ui/ValueCard';
import { formatMoney } from '@/i18n/format';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

import { ValueHeadline } from './ValueHeadline';

/** The value card of a collection without unsold items. */
export function InvitationCard({ hasSales }: { hasSales: boolean }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { currency } = useExchange();
  const state = hasSales ? 'allSold' : 'noSets';

  return (
    <ValueCard>
      <ValueHeadline value={formatMoney(0, currency)} />
      <View style={styles.invitation}>
        <View style={styles.text}>
          <Typography variant="sectionTitle" accessibilityRole="header">
            {t(`today.empty.${state}.title`)}
          </Typography>
          <Typography tone="secondary">{t(`today.empty.${state}.message`)}</Typography>
        </View>
        <BrickIllustration />
      </View>
      <View style={styles.actions}>
        <Button
          variant="brand"
          icon={ScanLine}
          label={t('today.empty.scan')}
          onPress={() => router.push('/scan')}
        />
        <Button
          variant="secondary"
          label={t('today.empty.import')}
          onPress={() => router.push('/import')}
        />
      </View>
    </ValueCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  invitation: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
}));
