import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DividedRows } from '@/components/ui/DividedRows';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { type CatalogItem, getItemKey } from '@/domain/catalog/catalog';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { createStyles } from '@/theme';

import { RadioRow } from './RadioRow';
import { OVERLAP_ANSWERS, type OverlapAnswer } from '../plan/planPurchases';

type Props = {
  items: CatalogItem[];
  copyCount: number;
  answer: OverlapAnswer | undefined;
  onChange: (answer: OverlapAnswer) => void;
};

/** Asks whether the file's copies of `items` are those that the device already has. */
export function OverlapQuestion({
  items,
  copyCount,
  answer,
  onChange,
}: Props): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const pictureCount = useIsCompact() ? 3 : 4;
  const [firstItem] = items;
  if (!firstItem) return null;

  const title = t('importing.overlap.title');
  return (
    <Card style={styles.card} accessibilityRole="radiogroup" accessibilityLabel={title}>
      <DividedRows>
        <View style={styles.heading}>
          <View style={styles.pictures}>
            {items.slice(0, pictureCount).map((item) => (
              <CatalogPicture key={getItemKey(item)} item={item} size={56} />
            ))}
            {items.length > pictureCount && (
              <Typography variant="bodyStrong" tone="secondary">
                {t('importing.overlap.moreItems', { count: items.length - pictureCount })}
              </Typography>
            )}
          </View>
          <Typography variant="sectionTitle" accessibilityRole="header">
            {title}
          </Typography>
          <Typography variant="caption" tone="secondary">
            {t('importing.overlap.detail', { count: items.length, name: firstItem.name })}
          </Typography>
        </View>
        {OVERLAP_ANSWERS.map((option) => (
          <RadioRow
            key={option}
            title={t(`importing.overlap.${option}.title`)}
            subtitle={t(`importing.overlap.${option}.detail`, { count: copyCount })}
            isChecked={option === answer}
            onPress={() => onChange(option)}
          />
        ))}
      </DividedRows>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: 0, paddingBottom: spacing.xs },
  heading: { gap: 2, paddingBottom: spacing.md },
  pictures: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
}));
