import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { CardSkeleton } from '@/components/ui/CardSkeleton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useSetting } from '@/runtime/useSetting';
import { useToday } from '@/runtime/useToday';

import { planExampleRow } from '../../plan/exampleRow';
import type { MatchedFile } from '../../plan/matching';
import { isReadable, type SheetMapping } from '../../readers/sheetMapping';
import { PlanRowItem } from '../PlanRowItem';

type Props = {
  mapping: SheetMapping;
  /** Undefined until the rows are matched, which needs the catalog. */
  file: MatchedFile | undefined;
  isLoading: boolean;
};

/** One row of the sheet as the current mapping imports it. */
export function MappingExample({ mapping, file, isLoading }: Props): ReactElement | null {
  const { t } = useTranslation();
  const currency = useSetting('currency');
  const today = useToday();
  const hasNumberColumn = isReadable(mapping);
  if (hasNumberColumn && !file) return isLoading ? <CardSkeleton /> : null;

  const row = hasNumberColumn && file && planExampleRow(file, mapping.sheet.name, currency, today);
  if (!row) {
    const problem = hasNumberColumn ? 'noMatch' : 'noNumberColumn';
    return (
      <Banner
        variant="warning"
        title={t(`importing.mapping.${problem}.title`)}
        message={t(`importing.mapping.${problem}.message`)}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('importing.mapping.example', { rowNumber: row.label.rowNumber })} />
      <PlanRowItem row={row} isFirst isLast />
    </>
  );
}
