import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';
import { useSetting } from '@/runtime/useSetting';
import { useToday } from '@/runtime/useToday';

import type { PlanInputs } from '../hooks/usePlanInputs';
import { getConfirmLabel } from '../importLabels';
import { FileSummary } from './FileSummary';
import { MatchPicker } from './MatchPicker';
import { OverlapQuestion } from './OverlapQuestion';
import { PlanList } from './PlanList';
import { QuestionCard } from './QuestionCard';
import { UnreadColumnsBanner } from './UnreadColumnsBanner';
import { buildImportPlan, countPlannedItems, type ImportChoices } from '../plan/importPlan';
import { applyPickedItems, getRowKey } from '../plan/pickedMatches';
import { getDefaultAnswers } from '../plan/questions';
import type { FileEntry } from '../readers/types';
import { commitImport, type ImportReceipt } from '../services/commitImport';

type Props = PlanInputs & {
  header: ReactNode;
  onImported: (receipt: ImportReceipt) => void;
  onPickFile: () => void;
  onEditMapping: () => void;
};

export function PlanReview({
  header,
  file: matchedFile,
  collection,
  onImported,
  onPickFile,
  onEditMapping,
}: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const currency = useSetting('currency');
  const [choices, setChoices] = useState<ImportChoices>(() =>
    getDefaultAnswers(matchedFile, currency),
  );
  const [pickedItems, setPickedItems] = useState(new Map<string, CatalogItem>());
  const [searchedEntry, setSearchedEntry] = useState<FileEntry | null>(null);
  const file = useMemo(
    () => applyPickedItems(matchedFile, pickedItems),
    [matchedFile, pickedItems],
  );
  const plan = useMemo(
    () => buildImportPlan(file, choices, collection, today),
    [file, choices, collection, today],
  );
  const importCommand = useFormCommand(commitImport, { isSingleUse: true, onSuccess: onImported });

  if (searchedEntry) {
    return (
      <MatchPicker
        entry={searchedEntry}
        onSelect={(item) => {
          setPickedItems(new Map(pickedItems).set(getRowKey(searchedEntry.label), item));
          setSearchedEntry(null);
        }}
        onBack={() => setSearchedEntry(null)}
      />
    );
  }

  const counts = countPlannedItems(plan);
  const { overlapAnswer, isSeparateList = false } = choices;
  const hasOverlap = plan.overlappingItems.length > 0;
  const needsAnswer = hasOverlap && overlapAnswer === undefined;
  const confirmLabel = needsAnswer
    ? t('importing.overlap.prompt')
    : getConfirmLabel(counts, hasOverlap);

  const footer = (
    <>
      {importCommand.errorMessage && (
        <Banner variant="error" message={importCommand.errorMessage} />
      )}
      {confirmLabel === null ? (
        <Button label={t('importing.chooseAnotherFile')} variant="secondary" onPress={onPickFile} />
      ) : (
        <Button
          label={confirmLabel}
          disabled={needsAnswer}
          loading={importCommand.isPending}
          onPress={() => importCommand.run({ file, choices })}
        />
      )}
    </>
  );

  const summary = (
    <>
      <OverlapQuestion
        items={plan.overlappingItems}
        copyCount={plan.overlappingCopyCount}
        answer={overlapAnswer}
        onChange={(answer) => setChoices({ ...choices, overlapAnswer: answer })}
      />
      {!needsAnswer && <FileSummary file={file} counts={counts} />}
      <UnreadColumnsBanner columns={file.unreadColumns} onPress={onEditMapping} />
      {confirmLabel === null && (
        <Banner
          title={t('importing.nothingToImport')}
          message={t('importing.nothingToImportDetail')}
        />
      )}
    </>
  );

  const questions = (
    <>
      <QuestionCard
        file={file}
        plan={plan}
        answers={choices}
        onChange={(answers) => setChoices({ ...choices, ...answers })}
      />
      {(isSeparateList || (plan.repeatedRows.length > 0 && !hasOverlap)) && (
        <RowGroup>
          <SwitchRow
            title={t('importing.separateList')}
            subtitle={t('importing.separateListDetail')}
            value={isSeparateList}
            onValueChange={(value) => setChoices({ ...choices, isSeparateList: value })}
          />
        </RowGroup>
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer} scrollable={false}>
      <PlanList
        plan={plan}
        unmatchedEntries={file.unmatchedEntries}
        header={summary}
        questions={questions}
        onFindMatch={setSearchedEntry}
      />
    </Screen>
  );
}
