import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Tier } from '@/domain/catalog/catalog';

const TIER_TONES = { A: 'brand', B: 'accent', C: 'primary', D: 'loss' } as const;

type Props = { tier: Tier | null; size?: 'small' };

export function TierBadge({ tier, size }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (tier === null) return null;
  return <Badge label={t('investor.tier', { tier })} tone={TIER_TONES[tier]} size={size} />;
}
