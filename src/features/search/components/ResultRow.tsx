import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { ItemRow } from '@/components/ui/ItemRow';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { AnalystLine } from '@/features/analyst/components/AnalystLine';
import { CatalogItemRow } from '@/features/catalog/components/CatalogItemRow';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { useOwnedCount } from '@/features/portfolio/hooks/useOwnedCounts';
import { joinFacts } from '@/i18n/format';

type Props = Partial<ComponentProps<typeof ItemRow>> & { item: CatalogItem };

/** A search result with the copies that the user owns and, in analyst mode, a set's tier. */
export function ResultRow({ item, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation();
  const ownedCount = useOwnedCount(item) ?? 0;
  return (
    <CatalogItemRow
      item={item}
      thumbnail={<CatalogPicture item={item} size={60} />}
      {...(item.kind === 'set' && {
        // The year tells sets of one name apart, so a long theme is truncated instead.
        subtitle: joinFacts([item.refId, String(item.year), item.theme]),
      })}
      extra={
        <>
          {ownedCount > 0 && (
            <Badge
              label={t('terms.ownedCount', { count: ownedCount })}
              tone="accent"
              size="small"
            />
          )}
          {item.kind === 'set' && <AnalystLine set={item} />}
        </>
      }
      {...rowProps}
    />
  );
}
