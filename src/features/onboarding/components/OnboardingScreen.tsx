import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Screen } from '@/components/ui/Screen';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { saveSettings } from '@/runtime/saveSettings';
import { useSetting } from '@/runtime/useSetting';
import { useServices } from '@/services/context';

import { getDefaultCurrency } from '../getDefaultCurrency';
import { BenefitList } from './BenefitList';
import { CurrencyChip } from './CurrencyChip';
import { WelcomeCard } from './WelcomeCard';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { getLocales } = useServices();
  // Read once: finishing here navigates by itself, and a redirect would replace that route.
  const [wasOnboarded] = useState(useSetting('isOnboarded'));
  const [currency, setCurrency] = useState(() => getDefaultCurrency(getLocales()));

  const completion = useCommand<'/import' | '/restore' | null>(
    (runtime) => saveSettings(runtime, { currency, isOnboarded: true }),
    {
      isSingleUse: true,
      onSuccess: (_result, nextPath) => {
        router.replace('/');
        if (nextPath) router.push(nextPath);
      },
    },
  );

  if (wasOnboarded) return <Redirect href="/" />;

  return (
    <Screen
      footer={
        <>
          <CurrencyChip currency={currency} onChange={setCurrency} />
          <ButtonRow>
            <Button
              label={t('onboarding.import')}
              variant="secondary"
              onPress={() => completion.run('/import')}
            />
            <Button
              label={t('onboarding.startEmpty')}
              loading={completion.isPending}
              onPress={() => completion.run(null)}
            />
          </ButtonRow>
          <Button
            label={t('onboarding.restore')}
            variant="plain"
            onPress={() => completion.run('/restore')}
          />
        </>
      }
    >
      <WelcomeCard />
      <SyncStatus />
      <BenefitList />
    </Screen>
  );
}
