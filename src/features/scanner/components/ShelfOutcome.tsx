import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TextLink } from '@/components/ui/TextLink';
import { Typography } from '@/components/ui/Typography';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { getRetailPrice } from '@/domain/catalog/prices';
import type { Cents } from '@/domain/money/money';
import { isSoldAtRetail } from '@/domain/valuation/buyAdvice';
import { useBuyAdvice } from '@/features/catalog/hooks/useBuyAdvice';
import { SellingFeeSheet } from '@/features/ownedItems/components/SellingFeeSheet';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles, getChangeTone } from '@/theme';

type Props = { set: CatalogSet; shelfCents: Cents | null };

/** What paying `shelfCents` would gain or lose. Without it, a set on sale shows that for retail. */
export function ShelfOutcome({ set, shelfCents }: Props): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const exchange = useExchange();
  const [isEditingFee, setIsEditingFee] = useState(false);
  const retailCents = isSoldAtRetail(set) ? getRetailPrice(set, exchange) : null;
  const { isOffer, outlook } = useBuyAdvice(set, shelfCents ?? retailCents);
  if (!isOffer || !outlook.predictedResale) return null;

  const { salePriceCents, feeCents, marginCents, isRounded } = outlook.predictedResale;
  const subject = shelfCents === null ? 'atRetail' : 'atShelfPrice';
  const tone = getChangeTone(marginCents);

  return (
    <View style={styles.line}>
      <View style={styles.group}>
        <Icon icon={marginCents < 0 ? TrendingDown : TrendingUp} tone={tone} size={18} />
        <Typography variant="bodyStrong" tone={tone} style={styles.margin}>
          {t(`scanner.outcome.${subject}.margin`, {
            amount: formatMoney(marginCents, exchange.currency, { isRounded, isSigned: true }),
          })}
        </Typography>
      </View>
      <View style={styles.group}>
        <Typography variant="caption" tone="secondary">
          {t(`scanner.outcome.${subject}.prediction`, {
            amount: formatMoney(salePriceCents, exchange.currency, { isRounded }),
          })}
        </Typography>
        <TextLink
          label={t(`scanner.outcome.${feeCents === 0 ? 'noFees' : 'fees'}`, {
            amount: formatMoney(feeCents, exchange.currency, { isRounded }),
          })}
          onPress={() => setIsEditingFee(true)}
        />
      </View>
      {isEditingFee && <SellingFeeSheet onClose={() => setIsEditingFee(false)} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  group: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  margin: { flexShrink: 1, marginLeft: 2 },
}));
