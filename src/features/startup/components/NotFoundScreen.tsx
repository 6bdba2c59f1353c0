import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  return (
    <Screen header={<StackHeader title="" />}>
      <EmptyState
        artwork={<BrickIllustration scene="scattered" />}
        title={t('navigation.notFoundTitle')}
        message={t('navigation.notFoundMessage')}
        action={{ label: t('navigation.goToToday'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
