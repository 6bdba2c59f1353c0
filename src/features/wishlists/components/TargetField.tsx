import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { getRetailPrice, getUnitPrice } from '@/domain/catalog/prices';
import { applyDiscount, type Cents, parseAmount, toAmountText } from '@/domain/money/money';
import { getBuyAdvice } from '@/domain/valuation/buyAdvice';
import { compareWithTarget } from '@/domain/wishlists/wishTargets';
import { formatLimitAmount } from '@/features/catalog/buyLimitLabels';
import { FormAmountField } from '@/features/forms/components/FormAmountField';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useSetting } from '@/runtime/useSetting';
import { useToday } from '@/runtime/useToday';
import { createStyles } from '@/theme';

import type { WishControl } from '../schemas/wishSchema';

const DISCOUNT_PERCENTS = [10, 20, 30];

type Shortcut = { label: string; cents: Cents };

type Props = { control: WishControl; catalogItem: CatalogItem | null };

/** The target, its distance from the current price, and shortcuts to lower amounts. */
export function TargetField({ control, catalogItem }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fxTable } = useExchange();
  const today = useToday();
  const feePercent = useSetting('sellingFeePercent');
  const { field } = useController({ control, name: 'target' });
  const [priceType, currency] = useWatch({ control, name: ['priceType', 'currency'] });
  const exchange = { currency, fxTable };
  const price = catalogItem && getUnitPrice(catalogItem, priceType, exchange);
  const targetCents = parseAmount(field.value);

  function getHint(): string {
    if (!targetCents) return t('wishlists.form.hint.noTarget');
    const targetPrice = { cents: targetCents, currency };
    const comparison = compareWithTarget(
      catalogItem,
      { priceType, targetPrice },
      { fxTable, today },
    );
    if (!comparison) return t('wishlists.target.awaitingMarket');
    if (comparison.isReached) return t('wishlists.form.hint.reached');
    return t('wishlists.form.hint.remaining', {
      amount: formatMoney(comparison.gapCents, currency),
    });
  }

  function listLimitShortcuts(): Shortcut[] {
    if (catalogItem?.kind !== 'set') return [];
    const cents = getBuyAdvice(catalogItem, exchange, { priceType, feePercent }).buyLimitCents;
    if (cents === null) return [];
    return [
      { label: t('offers.limit.shortcut', { limit: formatLimitAmount(cents, currency) }), cents },
    ];
  }

  function listDiscountShortcuts(priceCents: Cents): Shortcut[] {
    const discounts = DISCOUNT_PERCENTS.map((percent) => ({
      label: t('wishlists.form.discount', { percent }),
      cents: applyDiscount(priceCents, percent),
    }));
    const retailCents = catalogItem?.kind === 'set' ? getRetailPrice(catalogItem, exchange) : null;
    if (!retailCents || retailCents >= priceCents) return discounts;
    return [...discounts, { label: t('terms.retail'), cents: retailCents }];
  }

  return (
    <View style={styles.field}>
      <FormAmountField
        control={control}
        name="target"
        currencyName="currency"
        label={t('wishlists.form.target')}
        placeholder={t('wishlists.form.targetPlaceholder')}
        hint={getHint()}
      />
      {price && (
        <ChipRow>
          {[...listLimitShortcuts(), ...listDiscountShortcuts(price.cents)].map(
            ({ label, cents }) => (
              <Chip
                key={label}
                label={label}
                isSelected={cents === targetCents}
                onPress={() => field.onChange(toAmountText(cents))}
              />
            ),
          )}
        </ChipRow>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ field: { gap: spacing.sm } }));
