import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import type { OwnedItem, Sale } from '@/domain/ownedItem';
import type { ValuedHolding } from '@/domain/portfolio';
import { joinFacts } from '@/features/catalog/itemLabels';
import { getEditItemHref, getSellItemHref } from '@/features/navigation/routes';
import { useExchange } from '@/features/sync/hooks/useExchange';
import { i18n } from '@/i18n';
import { formatDate, formatMoney } from '@/i18n/format';

import { formatCopies, getProfitStat, getValueStat } from '../holdingLabels';

function formatPricePaid({ purchasePrice, quantity }: OwnedItem): string {
  if (!purchasePrice) return i18n.t('collection.copies.noPricePaid');
  if (purchasePrice.cents === 0) return i18n.t('collection.copies.gift');
  const amount = formatMoney(purchasePrice.cents, purchasePrice.currency);
  return i18n.t('collection.copies.paid', { amount, count: quantity });
}

function formatSale({ priceCents, feesCents, currency, date }: Sale): string {
  return joinFacts([
    i18n.t('collection.copies.soldFor', { amount: formatMoney(priceCents, currency) }),
    feesCents > 0 && i18n.t('collection.copies.fees', { amount: formatMoney(feesCents, currency) }),
    formatDate(date),
  ]);
}

/** One record. Amounts that the user typed keep their own currency. */
export function OwnedCopyCard({ holding }: { holding: ValuedHolding }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useExchange();
  const { ownedItem, profitCents } = holding;
  const { id, kind, notes, purchaseDate, purchasePrice, sale, source } = ownedItem;
  const editLabel = t(sale ? 'collection.copies.editPurchase' : 'common.edit');
  return (
    <Card>
      <View style={styles.facts}>
        <Typography variant="heading">
          {joinFacts([formatCopies(ownedItem), kind === 'minifig' && t(`terms.source.${source}`)])}
        </Typography>
        <Typography variant="caption" tone="secondary">
          {joinFacts([formatPricePaid(ownedItem), purchaseDate && formatDate(purchaseDate)])}
        </Typography>
        {sale && (
          <Typography variant="caption" tone="secondary">
            {formatSale(sale)}
          </Typography>
        )}
        {notes !== '' && (
          <Typography variant="caption" numberOfLines={4}>
            {notes}
          </Typography>
        )}
      </View>
      <StatRow
        stats={[
          getValueStat(holding, currency),
          getProfitStat(sale ? 'sold' : 'unsold', profitCents, currency),
        ]}
      />
      <ButtonRow>
        <Button
          label={purchasePrice ? editLabel : t('collection.addPricePaid')}
          variant="secondary"
          size="small"
          onPress={() => router.push(getEditItemHref(id))}
        />
        <Button
          label={t(sale ? 'collection.editSale' : 'collection.markSold')}
          variant="secondary"
          size="small"
          onPress={() => router.push(getSellItemHref(id))}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ facts: { gap: 2 } });
