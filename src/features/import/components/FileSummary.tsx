import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ItemCountCard } from '@/features/portfolio/components/ItemCountCard';
import { joinFacts } from '@/i18n/format';

import { getSiteName } from '../importLabels';
import type { PlanCounts } from '../plan/importPlan';
import type { MatchedFile } from '../plan/matching';

type Props = { file: MatchedFile; counts: PlanCounts };

/** The file's name and, if it adds any items, their counts. */
export function FileSummary({ file: { site, name, rowCount }, counts }: Props): ReactElement {
  const { t } = useTranslation();
  const subtitle = joinFacts([
    t('importing.fileSummary', { site: getSiteName(site), context: site, count: rowCount }),
    counts.soldCount > 0 && t('importing.soldCount', { count: counts.soldCount }),
  ]);

  if (counts.setCount + counts.minifigCount + counts.wishCount > 0) {
    return <ItemCountCard icon={FileText} title={name} subtitle={subtitle} counts={counts} />;
  }
  return (
    <RowGroup>
      <ListRow icon={FileText} title={name} subtitle={subtitle} />
    </RowGroup>
  );
}
