import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import {
  PRICE_TYPES,
  type CatalogItem,
  type PriceSnapshot,
  type PriceSource,
  type PriceType,
} from '@/domain/catalog/catalog';
import { getSnapshotPrice } from '@/domain/catalog/prices';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

import { formatSnapshotCaption } from '../investorLabels';
import { MAX_COLUMN_SCALE, PriceColumns } from './PriceColumns';

type Props = { item: CatalogItem; source: PriceSource; snapshot: PriceSnapshot | undefined };

export function SourcePriceRow({ item, source, snapshot }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();

  function renderPrice(priceType: PriceType): ReactElement {
    const cents = snapshot ? getSnapshotPrice(item, snapshot, priceType, exchange) : null;
    const amount = cents === null ? null : formatMoney(cents, exchange.currency);
    const isSetAside = snapshot?.isSetAside[priceType];
    return (
      <Typography
        variant="captionStrong"
        tone={amount && !isSetAside ? 'primary' : 'secondary'}
        style={isSetAside && styles.setAside}
        maxFontSizeMultiplier={MAX_COLUMN_SCALE}
        tabular
        accessibilityLabel={`${t(`terms.priceType.${priceType}`)} ${amount ?? t('common.unknown')}`}
      >
        {amount ?? '–'}
      </Typography>
    );
  }

  return (
    <View accessible>
      <PriceColumns renderCell={renderPrice}>
        <Typography variant="bodyStrong" maxFontSizeMultiplier={MAX_COLUMN_SCALE}>
          {t(`investor.sources.name.${source}`)}
        </Typography>
      </PriceColumns>
      <Typography variant="footnote" tone="secondary">
        {snapshot ? formatSnapshotCaption(snapshot, today) : t('investor.sources.noData')}
      </Typography>
      {PRICE_TYPES.filter((priceType) => snapshot?.isSetAside[priceType]).map((priceType) => (
        <Typography key={priceType} variant="footnote" tone="watch">
          {t(`investor.sources.setAside.${priceType}`)}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ setAside: { textDecorationLine: 'line-through' } });
