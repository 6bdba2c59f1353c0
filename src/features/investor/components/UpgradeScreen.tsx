import Medal from 'lucide-react-native/icons/medal';
import Scale from 'lucide-react-native/icons/scale';
import Store from 'lucide-react-native/icons/store';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { LegalLinks } from '@/components/ui/LegalLinks';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Typography } from '@/components/ui/Typography';
import { useAnalystAccess } from '@/features/analyst/hooks/useAnalystAccess';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { saveSettings } from '@/runtime/saveSettings';

import { PurchaseActions } from './PurchaseActions';
import { UpgradeHero } from './UpgradeHero';

const BENEFITS = [
  { name: 'forecast', icon: TrendingUp },
  { name: 'tier', icon: Medal },
  { name: 'cases', icon: Scale },
  { name: 'sources', icon: Store },
] as const;

export function UpgradeScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const access = useAnalystAccess();
  const saveCommand = useCommand(saveSettings, { onSuccess: router.back, isSingleUse: true });
  const isLocked = access === 'locked';

  const continueButton = (
    <Button
      label={t(access === 'enabled' ? 'common.done' : 'investor.upgrade.turnOnAnalystMode')}
      onPress={() => saveCommand.run({ analystMode: true })}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('investor.upgrade.title')} isModal />}
      footer={isLocked ? <PurchaseActions /> : continueButton}
    >
      <UpgradeHero headline={t(`investor.upgrade.${isLocked ? 'headline' : 'activeHeadline'}`)} />
      <RowGroup>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`investor.upgrade.benefits.${name}.title`)}
            subtitle={t(`investor.upgrade.benefits.${name}.text`)}
          />
        ))}
      </RowGroup>
      <Typography variant="footnote" tone="secondary" align="center">
        {t('investor.upgrade.terms')} {t('investor.disclaimer')}
      </Typography>
      <LegalLinks />
    </Screen>
  );
}
