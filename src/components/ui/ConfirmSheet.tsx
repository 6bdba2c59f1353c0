import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Typography } from './Typography';

type Props = {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  loading?: boolean;
  error?: string;
  /** The caller hides the sheet once the action has succeeded. */
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  loading,
  error,
  onConfirm,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="plain"
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <Typography tone="secondary">{message}</Typography>
      {!!error && <Banner variant="error" message={error} />}
    </Sheet>
  );
}
