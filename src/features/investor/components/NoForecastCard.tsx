import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';

export function NoForecastCard({ title, reason }: { title: string; reason: string }): ReactElement {
  return (
    <Card>
      <SectionHeader variant="card" title={title} />
      <Typography variant="caption" tone="secondary">
        {reason}
      </Typography>
    </Card>
  );
}
