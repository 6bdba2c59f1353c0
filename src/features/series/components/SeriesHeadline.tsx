import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { Action } from '@/components/ui/Button';
import { TextLink } from '@/components/ui/TextLink';
import { Typography } from '@/components/ui/Typography';
import {
  type ChecklistEntry,
  countSpares,
  getCompletion,
  getCostToFinish,
  isMissing,
} from '@/domain/completion/checklist';
import { formatCostToFinish } from '@/features/completion/completionLabels';
import { CompletionBar } from '@/features/completion/components/CompletionBar';
import { CompletionCount } from '@/features/completion/components/CompletionCount';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

type Props = { entries: ChecklistEntry[]; selectionAction: Action | null };

export function SeriesHeadline({ entries, selectionAction }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const exchange = useExchange();
  const completion = getCompletion(entries);
  const spareCount = countSpares(entries);

  return (
    <View style={styles.headline}>
      <View style={[styles.row, styles.baseline]}>
        <CompletionCount {...completion} />
        {entries.some(isMissing) ? (
          <Typography variant="bodyStrong" tone="secondary">
            {formatCostToFinish(getCostToFinish(entries, 'new', exchange), exchange.currency)}
          </Typography>
        ) : (
          <Badge label={t('completion.complete')} icon={Trophy} tone="gain" />
        )}
      </View>
      <CompletionBar completion={completion} variant="headline" />
      <View style={styles.row}>
        <Typography variant="caption" tone="secondary">
          {spareCount > 0 ? t('series.spareCount', { count: spareCount }) : t('series.hint')}
        </Typography>
        {selectionAction && <TextLink {...selectionAction} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  headline: { gap: spacing.sm, marginTop: -spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  baseline: { alignItems: 'baseline' },
}));
