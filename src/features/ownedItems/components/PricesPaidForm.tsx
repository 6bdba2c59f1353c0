import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { getSegmentPosition } from '@/components/ui/CardSegment';
import { Chip } from '@/components/ui/Chip';
import { KeyboardSafeView } from '@/components/ui/KeyboardSafeView';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { showToast } from '@/components/ui/Toast';
import { VirtualList } from '@/components/ui/VirtualList';
import type { UnpricedPurchase } from '@/domain/collection/pricePaid';
import { CurrencySheet } from '@/features/forms/components/CurrencySheet';
import { DiscardSheet } from '@/features/forms/components/DiscardSheet';
import { useDiscardGuard } from '@/features/forms/hooks/useDiscardGuard';
import { useFocusOrder } from '@/features/forms/hooks/useFocusOrder';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';
import { useExchange } from '@/runtime/useExchange';

import { PriceDraftRow } from './PriceDraftRow';
import { PricesPaidHeader } from './PricesPaidHeader';
import { type PriceDraft, usePriceDrafts } from '../hooks/usePriceDrafts';
import { editOwnedItems } from '../services/editOwnedItems';

/** A saved purchase leaves `purchases`, so a long list can be saved in several batches. */
export function PricesPaidForm({ purchases }: { purchases: UnpricedPurchase[] }): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<PriceDraft>>(null);
  const focusOrder = useFocusOrder();
  const [currency, setCurrency] = useState(useExchange().currency);
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const priceDrafts = usePriceDrafts(purchases, currency);
  const { drafts, setText } = priceDrafts;
  const enteredCount = drafts.filter(({ cents, error }) => cents !== null || error).length;
  const guard = useDiscardGuard(enteredCount > 0);
  const saveCommand = useFormCommand(editOwnedItems, {
    onSuccess: (_result, edits) =>
      showToast({ message: t('collection.pricesPaid.saved', { count: edits.length }) }),
  });

  function savePrices(): void {
    const invalidIndex = drafts.findIndex(({ error }) => error);
    setAreErrorsShown(invalidIndex !== -1);
    if (invalidIndex !== -1) {
      void listRef.current?.scrollToIndex({ index: invalidIndex, viewPosition: 0.5 });
      return;
    }
    saveCommand.run(
      drafts.flatMap(({ id, cents }) =>
        cents === null ? [] : { id, purchasePrice: { cents, currency } },
      ),
    );
  }

  const currencyChip = (
    <Chip
      label={currency}
      accessibilityLabel={t('common.changeCurrency', { currency })}
      hasDropdown
      onPress={() => setIsChoosingCurrency(true)}
    />
  );
  const footer = (
    <>
      {!!saveCommand.errorMessage && <Banner variant="error" message={saveCommand.errorMessage} />}
      {enteredCount === 0 ? (
        <Button label={t('common.done')} variant="secondary" onPress={guard.closeForm} />
      ) : (
        <Button
          label={t('collection.pricesPaid.save', { count: enteredCount })}
          loading={saveCommand.isPending}
          onPress={savePrices}
        />
      )}
    </>
  );

  return (
    <KeyboardSafeView>
      <Screen
        scrollable={false}
        header={
          <StackHeader title={t('collection.pricesPaid.title')} isModal actions={currencyChip} />
        }
        footer={footer}
      >
        <VirtualList
          ref={listRef}
          data={drafts}
          keyExtractor={({ id }) => id}
          renderItem={({ item: draft, index }) => (
            <PriceDraftRow
              // A recycled input would keep the focus, and its keystrokes would edit another item.
              key={draft.id}
              {...getSegmentPosition(index, drafts.length)}
              index={index}
              purchase={draft.purchase}
              retailCents={draft.retailCents}
              text={draft.text}
              error={areErrorsShown ? draft.error : undefined}
              currency={currency}
              focusOrder={focusOrder}
              onChangeText={setText}
            />
          )}
          ListHeaderComponent={<PricesPaidHeader priceDrafts={priceDrafts} />}
        />
        <CurrencySheet
          visible={isChoosingCurrency}
          value={currency}
          onSelect={setCurrency}
          onClose={() => setIsChoosingCurrency(false)}
        />
        <DiscardSheet guard={guard} />
      </Screen>
    </KeyboardSafeView>
  );
}
