import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { KeyboardSafeView } from '@/components/ui/KeyboardSafeView';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { getPriceType } from '@/domain/collection/ownedItem';
import { getBuyAdvice } from '@/domain/valuation/buyAdvice';
import { getDealOutlook } from '@/domain/valuation/profitCheck';
import { AnalystLine } from '@/features/analyst/components/AnalystLine';
import { formatLimitAmount } from '@/features/catalog/buyLimitLabels';
import { FormItemCard } from '@/features/catalog/components/FormItemCard';
import { SimulatedPricesNote } from '@/features/catalog/components/SimulatedPricesNote';
import { getItemCaption } from '@/features/catalog/itemLabels';
import { FormConditionField } from '@/features/forms/components/FormConditionField';
import { useTextBinding } from '@/features/forms/hooks/useTextBinding';
import { ForecastCases } from '@/features/investor/components/ForecastCases';
import { OfferPriceField } from '@/features/offers/components/OfferPriceField';
import { VerdictBanner } from '@/features/offers/components/VerdictBanner';
import { useOwnedCount } from '@/features/portfolio/hooks/useOwnedCounts';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { joinFacts } from '@/i18n/format';
import { getAddItemHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { useSetting } from '@/runtime/useSetting';

import { BreakEvenCard } from './BreakEvenCard';
import { CostFields } from './CostFields';
import { DealBreakdown } from './DealBreakdown';
import { DealMargins } from './DealMargins';
import { type DealFields, dealSchema, type ParsedDeal } from '../schemas/dealSchema';

type Props = {
  set: CatalogSet;
  form: UseFormReturn<DealFields, unknown, ParsedDeal>;
  onChangeSet: () => void;
};

/** The margins and the verdict sit beside the asking price, so they stay above the keyboard. */
export function DealForm({ set, form, onChangeSet }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const exchange = useExchange();
  const { control, handleSubmit } = form;
  const fields = useWatch({ control });
  const priceType = getPriceType(useWatch({ control, name: 'condition' }));
  const askingPriceProps = useTextBinding({ control, name: 'askingPrice' });
  const ownedCount = useOwnedCount(set);
  const storedFeePercent = useSetting('sellingFeePercent');
  const deal = dealSchema.safeParse(fields).data ?? null;
  const feePercent = deal?.feePercent ?? storedFeePercent;
  const advice = getBuyAdvice(set, exchange, { priceType, feePercent }, deal?.costCents);
  const outlook = getDealOutlook(set, priceType, exchange, deal);

  function formatPrompt(): string {
    if (fields.askingPrice) return t('profitCheck.awaitingCorrection');
    if (advice.buyLimitCents === null) return t('profitCheck.awaitingPrice');
    const limit = formatLimitAmount(advice.buyLimitCents, exchange.currency);
    return t('profitCheck.awaitingPriceWithLimit', { limit });
  }

  function recordPurchase({ costCents, condition }: ParsedDeal): void {
    router.push(getAddItemHref(set, { priceCents: costCents, condition }));
  }

  const changeButton = (
    <IconButton icon={Search} label={t('profitCheck.changeSet')} onPress={onChangeSet} />
  );
  const caption = joinFacts([
    getItemCaption(set),
    !!ownedCount && t('terms.ownedCount', { count: ownedCount }),
  ]);

  return (
    <KeyboardSafeView>
      <Screen
        header={<StackHeader title={t('profitCheck.title')} actions={changeButton} />}
        footer={<Button label={t('profitCheck.bought')} onPress={handleSubmit(recordPurchase)} />}
      >
        <SyncStatus />
        <FormItemCard item={set} caption={caption}>
          <DealMargins outlook={outlook} />
          <AnalystLine set={set} priceType={priceType} />
        </FormItemCard>
        <OfferPriceField set={set} label={t('profitCheck.askingPrice')} {...askingPriceProps} />
        {deal ? <VerdictBanner advice={advice} /> : <Banner message={formatPrompt()} />}
        <FormConditionField control={control} name="condition" />
        <CostFields control={control} />
        {deal && (
          <>
            <BreakEvenCard deal={deal} />
            <DealBreakdown deal={deal} outlook={outlook} />
            <ForecastCases set={set} priceType={priceType} deal={deal} />
          </>
        )}
        <SimulatedPricesNote />
      </Screen>
    </KeyboardSafeView>
  );
}
