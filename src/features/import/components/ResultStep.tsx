import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import Layers from 'lucide-react-native/icons/layers';
import Tag from 'lucide-react-native/icons/tag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { StepHeading } from '@/components/ui/StepHeading';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { showToast } from '@/components/ui/Toast';
import { lacksPricePaid } from '@/domain/collection/pricePaid';
import { DoubleTapGuard } from '@/features/forms/components/DoubleTapGuard';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';
import { ItemCountCard } from '@/features/portfolio/components/ItemCountCard';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';
import { joinFacts } from '@/i18n/format';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { getSiteName } from '../importLabels';
import { countPlannedItems, countSoldCopies } from '../plan/importPlan';
import type { ImportReceipt } from '../services/commitImport';
import { undoImport } from '../services/undoImport';

type Props = { receipt: ImportReceipt; onUndone: () => void };

export function ResultStep({ receipt, onUndone }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { site, plan, quantityChangeById, wishes } = receipt;
  const soldCount = countSoldCopies(plan);
  const hasMissingPrices = usePortfolio().data?.holdings.some(
    (holding) => quantityChangeById.has(holding.ownedItem.id) && lacksPricePaid(holding),
  );
  const [isUndoSheetVisible, setIsUndoSheetVisible] = useState(false);
  const undoCommand = useFormCommand(undoImport, {
    isSingleUse: true,
    onSuccess: () => {
      showToast({ message: t('importing.undo.done') });
      onUndone();
    },
  });

  return (
    <Screen
      header={<StackHeader title={t('importing.title')} />}
      footer={
        <DoubleTapGuard>
          <ButtonRow>
            <Button
              label={t('common.undo')}
              icon={Undo2}
              variant="secondary"
              onPress={() => setIsUndoSheetVisible(true)}
            />
            <Button label={t('common.done')} onPress={() => router.dismissTo('/')} />
          </ButtonRow>
        </DoubleTapGuard>
      }
    >
      <StepHeading
        artwork={<TintedIcon icon={Check} tone="gain" size={72} />}
        title={t('importing.result.title')}
        message={t('importing.result.message', { site: getSiteName(site), context: site })}
      />
      <ItemCountCard
        icon={Layers}
        title={t('importing.result.added')}
        subtitle={joinFacts([
          soldCount > 0 && t('importing.soldCount', { count: soldCount }),
          t('importing.result.skipped', { count: plan.skippedRows.length }),
        ])}
        counts={countPlannedItems(plan)}
      />
      {hasMissingPrices && (
        <Banner
          icon={Tag}
          title={t('importing.result.addPricesTitle')}
          message={t('importing.result.addPrices')}
          onPress={() => router.push('/prices-paid')}
        />
      )}
      {wishes && (
        <Banner
          icon={Heart}
          title={wishes.wishlist.name}
          message={t('importing.result.wishlist')}
          onPress={() => router.dismissTo('/wishlists')}
        />
      )}
      <ConfirmSheet
        visible={isUndoSheetVisible}
        title={t('importing.undo.title')}
        message={t('importing.undo.message')}
        confirmLabel={t('importing.undo.confirm')}
        isDestructive
        loading={undoCommand.isPending}
        error={undoCommand.errorMessage}
        onConfirm={() => undoCommand.run(receipt)}
        onClose={() => setIsUndoSheetVisible(false)}
      />
    </Screen>
  );
}
