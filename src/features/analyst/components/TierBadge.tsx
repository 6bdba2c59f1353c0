import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Tier } from '@/domain/catalog/catalog';

const TIER_TONES = { A: 'brand', B: 'accent', C: 'primary', D: 'loss' } as const;

export function TierBadge({ tier, size }: { tier: Tier; size?: 'small' }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('investor.tier', { tier })} tone={TIER_TONES[tier]} size={size} />;
}
