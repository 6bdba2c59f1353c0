import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eye from 'lucide-react-native/icons/eye';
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

export const VERDICT_ICONS = {
  BUY: CircleCheck,
  WATCH: Eye,
  PASS: CircleX,
  LOW_DATA: CircleDashed,
};

type Props = { code: VerdictCode; size?: 'regular' | 'small' };

export function VerdictBadge({ code, size }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`terms.verdict.${code}`)}
      tone={VERDICT_TONES[code]}
      icon={size === 'small' ? undefined : VERDICT_ICONS[code]}
      size={size}
    />
  );
}
