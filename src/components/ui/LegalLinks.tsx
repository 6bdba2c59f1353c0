import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listLegalPages } from '@/services/buildConfig';
import { createStyles } from '@/theme';

import { openWebPage } from './openWebPage';
import { TextLink } from './TextLink';

/** The links that the app stores require in Settings and beside a subscription offer. */
export function LegalLinks(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const pages = listLegalPages();
  if (pages.length === 0) return null;

  return (
    <View style={styles.row}>
      {pages.map(({ name, url }) => (
        <TextLink key={name} label={t(`settings.legal.${name}`)} onPress={() => openWebPage(url)} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.md,
  },
}));
