import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { getSeriesHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

type Props = Pick<ComponentProps<typeof Button>, 'variant'> & { seriesNumber: string };

export function ChecklistButton({ seriesNumber, variant = 'secondary' }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  return (
    <Button
      label={t('scanner.series.checklist')}
      variant={variant}
      onPress={() => router.push(getSeriesHref(seriesNumber))}
    />
  );
}
