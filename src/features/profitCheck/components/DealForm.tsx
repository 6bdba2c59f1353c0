import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountField } from '@/components/ui/AmountField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { KeyboardSafeView } from '@/components/ui/KeyboardSafeView';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { getRetailPrice } from '@/domain/catalog/prices';
import { getPriceType } from '@/domain/collection/ownedItem';
import { getDealOutlook, getResale } from '@/domain/valuation/profitCheck';
import { getVerdict } from '@/domain/valuation/verdict';
import { AnalystLine } from '@/features/analyst/components/AnalystLine';
import { FormItemCard } from '@/features/catalog/components/FormItemCard';
import { SimulatedPricesNote } from '@/features/catalog/components/SimulatedPricesNote';
import { VerdictBanner } from '@/features/catalog/components/VerdictBanner';
import { getItemCaption } from '@/features/catalog/itemLabels';
import { formatVerdictReason } from '@/features/catalog/verdictReason';
import { AmountShortcut } from '@/features/forms/components/AmountShortcut';
import { FormConditionField } from '@/features/forms/components/FormConditionField';
import { useTextBinding } from '@/features/forms/hooks/useTextBinding';
import { ForecastCases } from '@/features/investor/components/ForecastCases';
import { useOwnedCount } from '@/features/portfolio/hooks/useOwnedCounts';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { joinFacts } from '@/i18n/format';
import { getAddItemHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';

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
  const retailCents = getRetailPrice(set, exchange);
  const deal = dealSchema.safeParse(fields).data ?? null;
  const verdict = deal && getVerdict(set, exchange, { priceCents: deal.costCents, priceType });
  const outlook = getDealOutlook(set, priceType, exchange, deal);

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
        <View>
          <AmountField
            label={t('profitCheck.askingPrice')}
            currency={exchange.currency}
            {...askingPriceProps}
          />
          {!fields.askingPrice && retailCents !== null && (
            <AmountShortcut
              label={t('terms.retail')}
              amount={{ cents: retailCents, currency: exchange.currency }}
              onSelect={askingPriceProps.onChangeText}
            />
          )}
        </View>
        {verdict ? (
          <VerdictBanner
            code={verdict.code}
            reason={formatVerdictReason(verdict, exchange.currency, 'offer')}
          />
        ) : (
          <Banner
            message={t(
              fields.askingPrice ? 'profitCheck.awaitingCorrection' : 'profitCheck.awaitingPrice',
            )}
          />
        )}
        <FormConditionField control={control} name="condition" />
        <CostFields control={control} />
        {deal && (
          <>
            <BreakEvenCard deal={deal} />
            <DealBreakdown deal={deal} outlook={outlook} />
            <ForecastCases
              set={set}
              priceType={priceType}
              getMargin={(salePriceCents) => getResale(deal, salePriceCents).marginCents}
            />
          </>
        )}
        <SimulatedPricesNote />
      </Screen>
    </KeyboardSafeView>
  );
}
