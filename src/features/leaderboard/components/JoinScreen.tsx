import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { Typography } from '@/components/ui/Typography';
import { ValueCard } from '@/components/ui/ValueCard';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { playHaptic } from '@/services/haptics';

import { SentFields } from './SentFields';
import { joinLeaderboard } from '../services/membership';

export function JoinScreen(): ReactElement {
  const { t } = useTranslation();
  const joinCommand = useCommand(joinLeaderboard, {
    onSuccess: () => playHaptic('success'),
  });

  return (
    <Screen
      header={<StackHeader title={t('leaderboard.title')} />}
      footer={
        <Button
          label={t('leaderboard.join.action')}
          loading={joinCommand.isPending}
          onPress={() => joinCommand.run()}
        />
      }
    >
      <ValueCard>
        <TintedIcon icon={Trophy} tone="brand" size={56} />
        <Typography variant="title">{t('leaderboard.join.headline')}</Typography>
        <Typography tone="secondary">{t('leaderboard.join.message')}</Typography>
      </ValueCard>
      <SentFields anonId={null} />
    </Screen>
  );
}
