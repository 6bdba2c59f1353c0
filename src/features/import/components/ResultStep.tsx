import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Typography } from '@/components/ui/Typography';
import { ValueCardSkeleton } from '@/components/ui/ValueCardSkeleton';
import { lacksPricePaid } from '@/domain/collection/pricePaid';
import { DoubleTapGuard } from '@/features/forms/components/DoubleTapGuard';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { createStyles } from '@/theme';

import { describeOutcome } from '../importLabels';
import { ResultCard } from './ResultCard';
import { UndoImportLink } from './UndoImportLink';
import type { ImportReceipt } from '../services/commitImport';

type Props = { receipt: ImportReceipt; onUndone: () => void };

export function ResultStep({ receipt, onUndone }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { data: portfolio, isError } = usePortfolio();
  const { plan, addedRecordIds, wishlist, fulfilledWishCount } = receipt;
  const hasMissingPrices = portfolio?.holdings.some(
    (holding) => addedRecordIds.has(holding.ownedItem.id) && lacksPricePaid(holding),
  );

  return (
    <Screen
      header={<StackHeader title={t('importing.result.title')} />}
      footer={
        <DoubleTapGuard>
          <Button label={t('common.done')} onPress={() => router.dismissTo('/')} />
        </DoubleTapGuard>
      }
    >
      <SyncStatus />
      {portfolio ? <ResultCard portfolio={portfolio} /> : !isError && <ValueCardSkeleton />}
      <RowGroup>
        <ListRow icon={Check} iconTone="gain" {...describeOutcome(plan, fulfilledWishCount)} />
        {wishlist && (
          <ListRow
            icon={Heart}
            title={wishlist.name}
            subtitle={t('importing.result.wishes', { count: plan.wishRows.length })}
            onPress={() =>
              router.dismissTo({ pathname: '/wishlists', params: { wishlistId: wishlist.id } })
            }
          />
        )}
        {hasMissingPrices && (
          <ListRow
            icon={Tag}
            title={t('importing.result.addPricesTitle')}
            subtitle={t('importing.result.addPrices')}
            onPress={() => router.push('/prices-paid')}
          />
        )}
      </RowGroup>
      <View style={styles.undo}>
        <UndoImportLink label={t('importing.undo.link')} onUndone={onUndone} />
        <Typography variant="footnote" tone="secondary" align="center">
          {t('importing.undo.availability')}
        </Typography>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  undo: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
}));
