import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { Subscription } from '@/domain/user/subscription';
import { useSubscription } from '@/features/analyst/hooks/useSubscription';
import { type Command, useCommand } from '@/features/forms/hooks/useCommand';

import { useMonthlyPrice } from '../hooks/useMonthlyPrice';
import {
  type BillingFailure,
  purchaseSubscription,
  restoreSubscription,
} from '../services/subscription';

const NOTICE_VARIANTS = {
  pending: 'info',
  expired: 'info',
  unavailable: 'info',
  nothingToRestore: 'info',
  stale: 'warning',
  refused: 'error',
  declined: 'error',
  storeUnreachable: 'error',
  verificationFailed: 'error',
} as const;

function getStateNotice({ state, isStale }: Subscription): keyof typeof NOTICE_VARIANTS | null {
  if (isStale) return 'stale';
  return state === 'none' || state === 'active' || state === 'unverified' ? null : state;
}

export function PurchaseActions(): ReactElement {
  const { t } = useTranslation();
  const subscription = useSubscription();
  const price = useMonthlyPrice();
  const [failure, setFailure] = useState<BillingFailure | null>(null);
  const commandOptions = { onSuccess: (result: BillingFailure | null) => setFailure(result) };
  const purchaseCommand = useCommand(purchaseSubscription, commandOptions);
  const restoreCommand = useCommand(restoreSubscription, commandOptions);
  const notice = failure ?? getStateNotice(subscription);

  function renderButton(
    command: Command<void>,
    label: string,
    variant: 'primary' | 'brand' | 'plain',
  ): ReactElement {
    return (
      <Button
        label={label}
        variant={variant}
        loading={command.isPending}
        disabled={purchaseCommand.isPending || restoreCommand.isPending}
        onPress={() => {
          setFailure(null);
          command.run();
        }}
      />
    );
  }

  /** Someone who has paid, or whose payment is pending, is not offered a second purchase. */
  function renderActions(): ReactElement | null {
    const { state, isStale } = subscription;
    if (state === 'unavailable') return null;
    if (isStale) return renderButton(restoreCommand, t('investor.upgrade.confirm'), 'primary');
    if (state === 'pending') {
      return renderButton(restoreCommand, t('investor.upgrade.checkAgain'), 'primary');
    }
    const purchaseLabel = price
      ? t('investor.upgrade.subscribeFor', { price })
      : t('investor.upgrade.subscribe');
    return (
      <>
        {renderButton(purchaseCommand, purchaseLabel, 'brand')}
        {renderButton(restoreCommand, t('investor.upgrade.restore'), 'plain')}
      </>
    );
  }

  return (
    <>
      {notice && (
        <Banner
          variant={NOTICE_VARIANTS[notice]}
          title={t(`investor.notice.${notice}.title`)}
          message={t(`investor.notice.${notice}.message`)}
        />
      )}
      {renderActions()}
    </>
  );
}
