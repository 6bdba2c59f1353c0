import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { VerdictCode } from '@/domain/valuation/verdict';
import type { Tone } from '@/theme';

export const VERDICT_TONES: Record<VerdictCode, Tone> = {
  BUY: 'gain',
  WATCH: 'watch',
  PASS: 'loss',
  LOW_DATA: 'neutral',
};

type Props = { code: VerdictCode; size?: 'regular' | 'small' };

export function VerdictBadge({ code, size }: Props): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`terms.verdict.${code}`)} tone={VERDICT_TONES[code]} size={size} />;
}
