import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { joinFacts } from '@/i18n/format';

import { ChoiceRow } from './ChoiceRow';
import { getMeaningLabel } from '../../importLabels';
import { guessMapping } from '../../mapping/mapSheets';
import { HEADER_SEARCH_ROW_COUNT } from '../../readers/sheet';
import type { SheetMapping } from '../../readers/sheetMapping';
import { truncateLabel } from '../../readers/text';
import { ROW_STATUSES } from '../../readers/words';

type Props = { mapping: SheetMapping; onChange: (mapping: SheetMapping) => void };

export function RowsSection({ mapping, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { sheet, headerIndex, defaultStatus } = mapping;
  const rowOptions = sheet.rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ rowNumber, cells }, index) => ({
      value: index,
      label: t('importing.row.position', { rowNumber }),
      description: truncateLabel(joinFacts(cells)),
    }));
  const noHeaderOption = { value: null, label: t('importing.mapping.noHeaderRow') };
  const headerOption = rowOptions.find(({ value }) => value === headerIndex) ?? noHeaderOption;

  return (
    <>
      <SectionHeader title={t('importing.mapping.rowsTitle')} />
      <RowGroup>
        <ChoiceRow
          title={t('importing.mapping.headerRow')}
          choiceLabel={headerOption.label}
          options={[noHeaderOption, ...rowOptions]}
          value={headerIndex}
          onSelect={(index) => {
            if (index !== headerIndex) onChange(guessMapping(sheet, index));
          }}
        />
        <ChoiceRow
          title={t('importing.mapping.defaultStatus')}
          choiceLabel={getMeaningLabel(defaultStatus)}
          options={ROW_STATUSES.map((value) => ({ value, label: getMeaningLabel(value) }))}
          value={defaultStatus}
          onSelect={(status) => onChange({ ...mapping, defaultStatus: status })}
        />
      </RowGroup>
    </>
  );
}
