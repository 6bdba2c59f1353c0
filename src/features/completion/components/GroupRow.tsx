import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SegmentPosition } from '@/components/ui/CardSegment';
import { Icon } from '@/components/ui/Icon';
import { ItemRow } from '@/components/ui/ItemRow';
import { Typography } from '@/components/ui/Typography';
import type { GroupCompletion } from '@/domain/completion/setGroups';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { i18n } from '@/i18n';
import { joinFacts } from '@/i18n/format';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { createStyles } from '@/theme';

import { formatCompletion } from '../completionLabels';
import { getGroupHref } from '../getGroupHref';
import { CompletionBar } from './CompletionBar';
import { OwnedMark } from './OwnedMark';

function formatCaption(group: GroupCompletion): string {
  const { kind, key, cover, ownedCount, totalCount, onSaleCount } = group;
  const sizeText = i18n.t(`completion.${kind}.size`, { count: totalCount });
  if (kind === 'series') return joinFacts([key, String(cover.year), ownedCount === 0 && sizeText]);
  return joinFacts([
    sizeText,
    onSaleCount > 0 && i18n.t('completion.onSale', { count: onSaleCount }),
  ]);
}

type Props = SegmentPosition & { group: GroupCompletion; title?: string };

/** A theme or series that opens its page. It shows progress once the user owns one of its sets. */
export function GroupRow({ group, title = group.name, ...position }: Props): ReactElement {
  const styles = useStyles();
  const router = useGuardedRouter();
  const { ownedCount, totalCount } = group;
  return (
    <ItemRow
      {...position}
      thumbnail={<CatalogPicture item={group.cover} size={64} />}
      title={title}
      subtitle={formatCaption(group)}
      extra={
        ownedCount > 0 && (
          <View style={styles.progress}>
            <CompletionBar completion={group} style={styles.bar} />
            <Typography variant="captionStrong" align="right" style={styles.count}>
              {formatCompletion(group)}
            </Typography>
          </View>
        )
      }
      trailing={
        ownedCount === totalCount ? (
          <OwnedMark />
        ) : (
          <Icon icon={ChevronRight} tone="secondary" size={18} />
        )
      }
      onPress={() => router.push(getGroupHref(group))}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  progress: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
  count: { minWidth: 72 },
}));
