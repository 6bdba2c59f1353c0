import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { ITEM_KINDS, PRICE_TYPES } from '@/domain/catalog/catalog';
import {
  type CostToFinish,
  countOutdatedPrices,
  getCostToFinish,
  isMissing,
} from '@/domain/completion/checklist';
import type { ThemeEntry } from '@/domain/completion/themeChecklist';
import { filterByCaveat } from '@/domain/portfolio/caveats';
import { countCopies, sumHoldings } from '@/domain/portfolio/portfolio';
import { AmountRow } from '@/features/portfolio/components/AmountRow';
import { formatPriceCounts, formatValue } from '@/features/portfolio/holdingLabels';
import { i18n } from '@/i18n';
import { joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

import { formatOwnedValue } from '../formatOwnedValue';

function formatCaveats(
  counts: Pick<CostToFinish, 'estimatedCount' | 'unpricedCount'>,
  outdatedCount: number,
): string {
  return joinFacts([
    formatPriceCounts(counts),
    outdatedCount > 0 && i18n.t('collection.totals.outdated', { count: outdatedCount }),
  ]);
}

type Props = { entries: ThemeEntry[]; onClose: () => void };

/** The breakdown of the theme's totals, with their caveats. It is open while mounted. */
export function ThemeInfoSheet({ entries, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const exchange = useExchange();
  const today = useToday();
  const themeHoldings = entries.flatMap((entry) => entry.holdings);

  const valueLines = ITEM_KINDS.flatMap((kind) => {
    const holdings = themeHoldings.filter(({ ownedItem }) => ownedItem.kind === kind);
    if (holdings.length === 0) return [];
    return {
      label: t(`themes.info.value.${kind}`),
      amount: formatOwnedValue(holdings, exchange.currency),
      caveats: formatCaveats(
        sumHoldings(holdings),
        countCopies(filterByCaveat(holdings, 'outdated', today)),
      ),
    };
  });
  const costLines = (entries.some(isMissing) ? PRICE_TYPES : []).map((priceType) => {
    const cost = getCostToFinish(entries, priceType, exchange);
    return {
      label: t(`themes.info.cost.${priceType}`),
      amount: formatValue(cost.cents, exchange.currency),
      caveats: formatCaveats(cost, countOutdatedPrices(entries, priceType, exchange, today)),
    };
  });

  return (
    <Sheet visible title={t('themes.info.title')} onClose={onClose}>
      {[...valueLines, ...costLines].map(({ label, amount, caveats }) => (
        <View key={label}>
          <AmountRow label={label} amount={amount} />
          {caveats !== '' && (
            <Typography variant="caption" tone="secondary">
              {caveats}
            </Typography>
          )}
        </View>
      ))}
      <Divider />
      <Typography variant="caption" tone="secondary">
        {t('themes.info.tiles')}
      </Typography>
      <Typography variant="caption" tone="secondary">
        {t('themes.info.counting')}
      </Typography>
    </Sheet>
  );
}
