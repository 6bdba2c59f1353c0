import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipTabs } from '@/components/ui/ChipTabs';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { ColumnsSection } from './ColumnsSection';
import { MappingExample } from './MappingExample';
import { MappingQuestionCards } from './MappingQuestionCards';
import { RowsSection } from './RowsSection';
import { usePlanInputs } from '../../hooks/usePlanInputs';
import { getBodyRows, isReadable, type SheetMapping } from '../../readers/sheetMapping';
import type { PickedImport } from '../../services/pickImportFile';

type Props = {
  pickedImport: PickedImport;
  onChange: (mappings: SheetMapping[]) => void;
  onContinue: () => void;
  onBack: () => void;
};

/** Shows the mapping of one sheet at a time for the user to correct. */
export function MappingStep({ pickedImport, onChange, onContinue, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const { mappings } = pickedImport;
  const [sheetIndex, setSheetIndex] = useState(Math.max(mappings.findIndex(isReadable), 0));
  const { data: inputs, isLoading } = usePlanInputs(pickedImport);
  const mapping = mappings[sheetIndex];
  const matchedRowCount = new Set(inputs?.file.entries.map((entry) => entry.label)).size;

  function changeMapping(changedMapping: SheetMapping): void {
    onChange(mappings.map((other) => (other === mapping ? changedMapping : other)));
  }

  return (
    <Screen
      header={<StackHeader title={t('importing.mapping.title')} onBack={onBack} />}
      footer={
        <Button
          label={
            inputs
              ? t('importing.mapping.continueMatched', { count: matchedRowCount })
              : t('importing.mapping.continue')
          }
          disabled={!mappings.some(isReadable)}
          onPress={onContinue}
        />
      }
    >
      {mapping && mappings.length > 1 && (
        <>
          <ChipTabs
            options={mappings.map(({ sheet }, index) => ({ value: `${index}`, label: sheet.name }))}
            value={`${sheetIndex}`}
            onChange={(value) => setSheetIndex(Number(value))}
          />
          <RowGroup>
            <SwitchRow
              title={t('importing.mapping.includeSheet')}
              subtitle={t('importing.mapping.rowCount', { count: getBodyRows(mapping).length })}
              value={mapping.isIncluded}
              onValueChange={(isIncluded) => changeMapping({ ...mapping, isIncluded })}
            />
          </RowGroup>
        </>
      )}
      {mapping?.isIncluded && (
        <>
          <MappingExample mapping={mapping} file={inputs?.file} isLoading={isLoading} />
          <MappingQuestionCards mapping={mapping} onChange={changeMapping} />
          <ColumnsSection mapping={mapping} onChange={changeMapping} />
          {!mapping.sheet.isXml && <RowsSection mapping={mapping} onChange={changeMapping} />}
        </>
      )}
    </Screen>
  );
}
