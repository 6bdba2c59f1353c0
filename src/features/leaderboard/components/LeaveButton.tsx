import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/components/ui/Toast';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';

import { leaveLeaderboard } from '../services/membership';

export function LeaveButton(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const leaveCommand = useFormCommand(leaveLeaderboard, {
    onSuccess: (outcome) => showToast({ message: t(`leaderboard.leave.${outcome}`) }),
  });

  return (
    <>
      <Button
        variant="destructive"
        label={t('leaderboard.leave.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('leaderboard.leave.title')}
        message={t('leaderboard.leave.message')}
        confirmLabel={t('leaderboard.leave.confirm')}
        isDestructive
        loading={leaveCommand.isPending}
        error={leaveCommand.errorMessage}
        onConfirm={() => leaveCommand.run(undefined)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
