import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { type Stat, StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import type { CalendarDate } from '@/domain/calendar/dates';
import type { OwnedItem, Sale } from '@/domain/collection/ownedItem';
import { convertMoney, type Exchange, isRateApproximate } from '@/domain/money/exchange';
import type { Cents, Currency, Money } from '@/domain/money/money';
import { getSaleProceeds, type ValuedHolding } from '@/domain/portfolio/portfolio';
import { formatCopies, getProfitStat, getValueStat } from '@/features/portfolio/holdingLabels';
import { i18n } from '@/i18n';
import { formatDate, formatMoney, joinFacts } from '@/i18n/format';
import { getEditItemHref, getSellItemHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';

import { NetProceedsLine } from './NetProceedsLine';

/** `amount` as the user typed it, then `convertedCents` if the display currency differs. */
function formatTypedAmount(
  amount: Money,
  convertedCents: Cents | null,
  exchange: Exchange,
  date: CalendarDate | null,
): string {
  const typed = formatMoney(amount.cents, amount.currency);
  if (amount.currency === exchange.currency || convertedCents === null) return typed;
  const precision = isRateApproximate(amount.currency, exchange, date) ? 'approximate' : 'exact';
  return i18n.t(`collection.copies.converted.${precision}`, {
    typed,
    converted: formatMoney(convertedCents, exchange.currency),
  });
}

function formatPricePaid(ownedItem: OwnedItem, exchange: Exchange): string {
  const { purchasePrice, purchaseDate, quantity } = ownedItem;
  if (!purchasePrice) return i18n.t('collection.copies.noPricePaid');
  if (purchasePrice.cents === 0) return i18n.t('collection.copies.gift');
  const convertedCents = convertMoney(purchasePrice, exchange, purchaseDate);
  const amount = formatTypedAmount(purchasePrice, convertedCents, exchange, purchaseDate);
  return i18n.t('collection.copies.paid', { amount, count: quantity });
}

function formatSale(sale: Sale, exchange: Exchange): string {
  const { priceCents, feesCents, currency, date } = sale;
  const price = { cents: priceCents, currency };
  const fees = { cents: feesCents, currency };
  const grossCents = convertMoney(price, exchange, date);
  const netCents = getSaleProceeds(sale, exchange);
  // Derived by subtraction, because converting `fees` separately could round a cent differently.
  const convertedFeesCents =
    grossCents === null || netCents === null ? null : grossCents - netCents;
  const priceText = formatTypedAmount(price, grossCents, exchange, date);
  const feesText = formatTypedAmount(fees, convertedFeesCents, exchange, date);
  return joinFacts([
    i18n.t('collection.copies.soldFor', { amount: priceText }),
    feesCents > 0 && i18n.t('collection.copies.fees', { amount: feesText }),
    formatDate(date),
  ]);
}

/** An own value is shown beside the market value that it replaces. */
function listStats(holding: ValuedHolding, currency: Currency): Stat[] {
  const { ownedItem, unitPrice, profitCents } = holding;
  const valueStat = getValueStat(holding, currency);
  const profitStat = getProfitStat(ownedItem.sale ? 'sold' : 'unsold', profitCents, currency);
  if (ownedItem.sale || !ownedItem.ownValue) return [valueStat, profitStat];
  return [
    { label: i18n.t('portfolio.ownValue'), value: valueStat.value },
    {
      label: i18n.t(unitPrice?.isEstimated ? 'terms.estimated' : 'collection.copies.market'),
      value: unitPrice && formatMoney(unitPrice.cents * ownedItem.quantity, currency),
      tone: 'secondary',
    },
    { ...profitStat, label: i18n.t('collection.copies.profit') },
  ];
}

export function OwnedCopyCard({ holding }: { holding: ValuedHolding }): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const exchange = useExchange();
  const { ownedItem, valueCents } = holding;
  const { id, kind, location, notes, purchaseDate, purchasePrice, sale, source } = ownedItem;
  const editLabel = t(sale ? 'collection.copies.editPurchase' : 'common.edit');
  return (
    <Card>
      <View style={styles.facts}>
        <View style={styles.title}>
          <Typography variant="heading">
            {joinFacts([
              formatCopies(ownedItem),
              kind === 'minifig' && t(`terms.source.${source}`),
            ])}
          </Typography>
          {!sale && location !== '' && (
            <View style={styles.location}>
              <Badge label={location} icon={MapPin} size="small" />
            </View>
          )}
        </View>
        <Typography variant="caption" tone="secondary">
          {joinFacts([
            formatPricePaid(ownedItem, exchange),
            purchaseDate && formatDate(purchaseDate),
          ])}
        </Typography>
        {sale && (
          <Typography variant="caption" tone="secondary">
            {formatSale(sale, exchange)}
          </Typography>
        )}
        {notes !== '' && (
          <Typography variant="caption" numberOfLines={4}>
            {notes}
          </Typography>
        )}
      </View>
      <StatRow stats={listStats(holding, exchange.currency)} />
      {!sale && valueCents !== null && <NetProceedsLine valueCents={valueCents} />}
      <ButtonRow>
        <Button
          label={purchasePrice ? editLabel : t('collection.addPricePaid')}
          variant="secondary"
          size="small"
          onPress={() => router.navigate(getEditItemHref(id))}
        />
        <Button
          label={t(sale ? 'collection.editSale' : 'collection.markSold')}
          variant="secondary"
          size="small"
          onPress={() => router.navigate(getSellItemHref(id))}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 2 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  location: { maxWidth: '100%' },
});
