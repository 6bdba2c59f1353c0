import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { type BuyAdvice, isBuyAboveLimit } from '@/domain/valuation/buyAdvice';
import type { VerdictCode } from '@/domain/valuation/verdict';
import { useExchange } from '@/runtime/useExchange';
import type { Tone } from '@/theme';

import { formatLimitAmount } from '../buyLimitLabels';

const VERDICT_TONES: Record<VerdictCode, Tone> = {
  BUY: 'gain',
  WATCH: 'watch',
  PASS: 'loss',
  LOW_DATA: 'neutral',
};

export const VERDICT_ICONS = {
  BUY: CircleCheck,
  WATCH: Eye,
  PASS: CircleX,
  LOW_DATA: CircleDashed,
};

/** A BUY above its limit is predicted to lose money at the judged price, so it is not green. */
export function getVerdictTone(advice: BuyAdvice): Tone {
  return isBuyAboveLimit(advice) ? 'watch' : VERDICT_TONES[advice.code];
}

type Props = { advice: BuyAdvice; size?: 'regular' | 'small' };

/** The verdict. A BUY also names its limit if the judged price exceeds it. */
export function VerdictBadge({ advice, size }: Props): ReactElement {
  const { t } = useTranslation();
  const { currency } = useExchange();
  const { code, buyLimitCents } = advice;
  const label =
    isBuyAboveLimit(advice) && buyLimitCents !== null
      ? t('offers.limit.badge', { limit: formatLimitAmount(buyLimitCents, currency) })
      : t(`terms.verdict.${code}`);
  return (
    <Badge
      label={label}
      tone={getVerdictTone(advice)}
      icon={size === 'small' ? undefined : VERDICT_ICONS[code]}
      size={size}
    />
  );
}
