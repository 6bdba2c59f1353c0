import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { joinFacts } from '@/i18n/format';

import { ChoiceRow } from './ChoiceRow';
import { getColumnName } from '../../importLabels';
import { assignColumn } from '../../mapping/mapSheets';
import { EDITABLE_FIELDS, type EditableField } from '../../readers/fields';
import {
  type Column,
  listColumns,
  listUnreadColumns,
  type SheetMapping,
} from '../../readers/sheetMapping';
import { UnreadColumnsBanner } from '../UnreadColumnsBanner';

/** Listed even without a column. */
const COMMON_FIELDS: EditableField[] = [
  'number',
  'quantity',
  'pricePaid',
  'purchaseDate',
  'condition',
];
const VISIBLE_SAMPLE_COUNT = 3;

type Props = { mapping: SheetMapping; onChange: (mapping: SheetMapping) => void };

export function ColumnsSection({ mapping, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const columns = useMemo(() => listColumns(mapping), [mapping]);
  const unreadColumns = useMemo(() => listUnreadColumns(mapping), [mapping]);
  const findColumn = (field: EditableField): Column | undefined =>
    columns.find(({ index }) => index === mapping.columnIndexes[field]);

  const fields = EDITABLE_FIELDS.filter(
    (field) => isExpanded || COMMON_FIELDS.includes(field) || findColumn(field),
  );
  const options = [
    { value: null, label: t('importing.mapping.noColumnOption') },
    ...columns.map((column) => ({
      value: column.index,
      label: getColumnName(column),
      description: formatSamples(column),
    })),
  ];

  return (
    <>
      <SectionHeader title={t('importing.mapping.columnsTitle')} />
      <RowGroup>
        {fields.map((field) => {
          const column = findColumn(field);
          const emptyTone = field === 'number' ? 'watch' : 'neutral';
          return (
            <ChoiceRow
              key={field}
              title={t(`importing.mapping.fields.${field}`)}
              caption={column && formatSamples(column)}
              icon={ArrowLeft}
              choiceLabel={column ? getColumnName(column) : t('importing.mapping.noColumn')}
              tone={column ? 'accent' : emptyTone}
              options={options}
              value={column?.index ?? null}
              onSelect={(index) => onChange(assignColumn(mapping, field, index))}
            />
          );
        })}
        {!isExpanded && (
          <Button
            label={t('importing.mapping.moreFields')}
            icon={Plus}
            variant="plain"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
      <UnreadColumnsBanner columns={unreadColumns} />
    </>
  );
}

function formatSamples({ samples }: Column): string {
  return joinFacts([...new Set(samples)].slice(0, VISIBLE_SAMPLE_COUNT));
}
