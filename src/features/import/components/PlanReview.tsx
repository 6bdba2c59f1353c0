import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';
import { ItemCountCard } from '@/features/portfolio/components/ItemCountCard';
import { joinFacts } from '@/i18n/format';
import { useSetting } from '@/runtime/useSetting';
import { useToday } from '@/runtime/useToday';

import type { PlanInputs } from '../hooks/usePlanInputs';
import { getSiteName } from '../importLabels';
import { DuplicateOptions } from './DuplicateOptions';
import { PlanList } from './PlanList';
import { QuestionCard } from './QuestionCard';
import { UnreadColumnsBanner } from './UnreadColumnsBanner';
import {
  buildImportPlan,
  countPlannedItems,
  countSoldCopies,
  type ImportChoices,
} from '../plan/importPlan';
import { getDefaultAnswers } from '../plan/questions';
import { commitImport, type ImportReceipt } from '../services/commitImport';

type Props = PlanInputs & {
  header: ReactNode;
  fileName: string;
  onImported: (receipt: ImportReceipt) => void;
  onPickFile: () => void;
  onEditMapping: () => void;
};

export function PlanReview({
  header,
  fileName,
  file,
  collection,
  onImported,
  onPickFile,
  onEditMapping,
}: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const currency = useSetting('currency');
  const [choices, setChoices] = useState<ImportChoices>(() => getDefaultAnswers(file, currency));
  const plan = useMemo(
    () => buildImportPlan(file, choices, collection, today),
    [file, choices, collection, today],
  );
  const importCommand = useFormCommand(commitImport, { isSingleUse: true, onSuccess: onImported });

  const counts = countPlannedItems(plan);
  const soldCount = countSoldCopies(plan);
  const itemCount = counts.setCount + counts.minifigCount + counts.wishCount + soldCount;
  const mainAction =
    itemCount > 0 ? (
      <Button
        label={t('importing.confirm', { count: itemCount })}
        loading={importCommand.isPending}
        onPress={() => importCommand.run({ file, choices })}
      />
    ) : (
      <Button label={t('importing.chooseAnotherFile')} variant="secondary" onPress={onPickFile} />
    );

  return (
    <Screen
      header={header}
      footer={
        <>
          {importCommand.errorMessage && (
            <Banner variant="error" message={importCommand.errorMessage} />
          )}
          {mainAction}
        </>
      }
      scrollable={false}
    >
      <PlanList plan={plan}>
        <ItemCountCard
          icon={FileText}
          title={fileName}
          subtitle={joinFacts([
            t('importing.fileSummary', {
              site: getSiteName(file.site),
              context: file.site,
              count: file.rowCount,
            }),
            soldCount > 0 && t('importing.soldCount', { count: soldCount }),
          ])}
          counts={counts}
        />
        <UnreadColumnsBanner columns={file.unreadColumns} onPress={onEditMapping} />
        {itemCount === 0 && (
          <Banner
            title={t('importing.nothingToImport')}
            message={t('importing.nothingToImportDetail')}
          />
        )}
        <QuestionCard
          file={file}
          plan={plan}
          answers={choices}
          onChange={(answers) => setChoices({ ...choices, ...answers })}
        />
        <DuplicateOptions
          plan={plan}
          ownedItems={collection.ownedItems}
          choices={choices}
          onChange={setChoices}
        />
      </PlanList>
    </Screen>
  );
}
