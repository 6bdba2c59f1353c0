import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getItemKey } from '@/domain/catalog/catalog';
import type { OwnedItem } from '@/domain/collection/ownedItem';

import type { ImportChoices, ImportPlan } from '../plan/importPlan';

type Props = {
  plan: ImportPlan;
  ownedItems: OwnedItem[];
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
};

/** Each switch appears only if it is on or would change the plan. */
export function DuplicateOptions({
  plan,
  ownedItems,
  choices,
  onChange,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { skipsOwnedItems = false, repeatsImportedCopies = false } = choices;
  const ownedKeys = new Set(ownedItems.filter((item) => item.sale === null).map(getItemKey));
  const offersSkip =
    skipsOwnedItems || plan.addedRows.some((row) => ownedKeys.has(getItemKey(row.purchase)));
  const offersRepeat =
    repeatsImportedCopies || plan.repeatedRows.some((row) => row.copyCount !== null);
  if (!offersSkip && !offersRepeat) return null;

  return (
    <RowGroup>
      {offersRepeat && (
        <SwitchRow
          title={t('importing.repeatImported')}
          subtitle={t('importing.repeatImportedDetail')}
          value={repeatsImportedCopies}
          onValueChange={(value) => onChange({ ...choices, repeatsImportedCopies: value })}
        />
      )}
      {offersSkip && (
        <SwitchRow
          title={t('importing.skipOwned')}
          subtitle={t('importing.skipOwnedDetail')}
          value={skipsOwnedItems}
          onValueChange={(value) => onChange({ ...choices, skipsOwnedItems: value })}
        />
      )}
    </RowGroup>
  );
}
