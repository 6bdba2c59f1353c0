import Constants from 'expo-constants';
import Database from 'lucide-react-native/icons/database';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { LegalLinks } from '@/components/ui/LegalLinks';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { createStyles } from '@/theme';

export function AboutSettings(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  return (
    <>
      <SectionHeader title={t('settings.about')} />
      <RowGroup>
        <ListRow
          icon={ShieldCheck}
          title={t('settings.privacy.title')}
          subtitle={t('settings.privacy.summary')}
          onPress={() => router.navigate('/settings/privacy')}
        />
        <ListRow
          icon={Database}
          title={t('settings.credits.title')}
          subtitle={t('settings.credits.summary')}
          onPress={() => router.navigate('/settings/credits')}
        />
      </RowGroup>
      <LegalLinks />
      <View style={styles.footer}>
        <BrickIllustration scene="logo" size={44} />
        <Typography variant="captionStrong">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Typography>
        <Typography variant="footnote" tone="secondary" align="center">
          {t('settings.trademark')}
        </Typography>
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  footer: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
}));
