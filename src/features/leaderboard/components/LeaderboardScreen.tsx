import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useSetting } from '@/runtime/useSetting';

import { JoinScreen } from './JoinScreen';
import { LeaveButton } from './LeaveButton';
import { SentFields } from './SentFields';
import { Standing } from './Standing';

export function LeaderboardScreen(): ReactElement {
  const { t } = useTranslation();
  const anonId = useSetting('anonId');
  if (anonId === null) return <JoinScreen />;

  return (
    <Screen header={<StackHeader title={t('leaderboard.title')} />}>
      <Standing anonId={anonId} />
      <SentFields anonId={anonId} />
      <LeaveButton />
    </Screen>
  );
}
