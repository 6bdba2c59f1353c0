import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/components/ui/Toast';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';

import { undoSale } from '../services/sales';

type Props = { id: string; onUndone: () => void };

export function UndoSaleButton({ id, onUndone }: Props): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const undoCommand = useFormCommand(undoSale, {
    isSingleUse: true,
    onSuccess: () => {
      setIsConfirming(false);
      onUndone();
      showToast({ message: t('collection.saleForm.undone') });
    },
  });
  return (
    <>
      <Button
        label={t('collection.saleForm.undo')}
        icon={Undo2}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('collection.saleForm.undoTitle')}
        message={t('collection.saleForm.undoMessage')}
        confirmLabel={t('collection.saleForm.undoConfirm')}
        loading={undoCommand.isPending}
        error={undoCommand.errorMessage}
        onConfirm={() => undoCommand.run(id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
