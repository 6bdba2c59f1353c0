import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TintedIcon } from '@/components/ui/TintedIcon';
import { Typography } from '@/components/ui/Typography';
import { createStyles } from '@/theme';

const BENEFITS = [
  { name: 'value', icon: TrendingUp, tone: 'gain' },
  { name: 'scan', icon: ScanLine, tone: 'watch' },
  { name: 'privacy', icon: ShieldCheck, tone: 'accent' },
] as const;

export function BenefitList(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, icon, tone }) => (
        <View key={name} accessible style={styles.row}>
          <TintedIcon icon={icon} tone={tone} size={44} />
          <View style={styles.text}>
            <Typography variant="heading">{t(`onboarding.benefits.${name}.title`)}</Typography>
            <Typography variant="caption" tone="secondary">
              {t(`onboarding.benefits.${name}.text`)}
            </Typography>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.lg, paddingTop: spacing.md, paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
}));
