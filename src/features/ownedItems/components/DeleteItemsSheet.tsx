import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/components/ui/Toast';
import { countCopies, type Holding, isUnsold } from '@/domain/portfolio/portfolio';
import { getItemName } from '@/features/catalog/itemLabels';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';

import { removeOwnedItems } from '../services/editOwnedItems';

type Props = { holdings: Holding[]; onClose: () => void; onDeleted?: () => void };

/** Confirms the deletion of `holdings`. It is open for as long as it is mounted. */
export function DeleteItemsSheet({ holdings, onClose, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const deleteCommand = useFormCommand(removeOwnedItems, {
    isSingleUse: true,
    onSuccess: () => {
      onClose();
      onDeleted?.();
      showToast({ message: t('collection.deletion.done') });
    },
  });
  const onlyHolding = holdings.length === 1 ? holdings[0] : undefined;
  const name = onlyHolding && getItemName(onlyHolding.catalogItem ?? onlyHolding.ownedItem);
  const message = t('collection.deletion.message', { count: countCopies(holdings) });
  return (
    <ConfirmSheet
      visible
      title={
        name
          ? t('collection.deletion.titleNamed', { name })
          : t('collection.deletion.titleCounted', { count: holdings.length })
      }
      message={holdings.every(isUnsold) ? message : t('collection.deletion.sales', { message })}
      confirmLabel={t('collection.deletion.confirm')}
      isDestructive
      loading={deleteCommand.isPending}
      error={deleteCommand.errorMessage}
      onConfirm={() => deleteCommand.run(holdings.map(({ ownedItem }) => ownedItem.id))}
      onClose={onClose}
    />
  );
}
