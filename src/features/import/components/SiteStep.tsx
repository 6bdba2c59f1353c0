import FileUp from 'lucide-react-native/icons/file-up';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { StepHeading } from '@/components/ui/StepHeading';
import { IMPORT_SITES, type ImportSite } from '@/domain/collection/importSite';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { getSiteName } from '../importLabels';
import { LastImportRow } from './LastImportRow';
import { RadioRow } from './RadioRow';

type Props = {
  site: ImportSite;
  isReading: boolean;
  onSiteChange: (site: ImportSite) => void;
  onPickFile: () => void;
};

export function SiteStep({ site, isReading, onSiteChange, onPickFile }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  return (
    <Screen
      header={<StackHeader title={t('importing.title')} />}
      footer={
        <Button
          label={t('importing.chooseFile')}
          icon={FileUp}
          loading={isReading}
          onPress={onPickFile}
        />
      }
    >
      <LastImportRow />
      <StepHeading
        artwork={<BrickIllustration />}
        title={t('importing.sitePrompt')}
        message={t('importing.siteIntro')}
      />
      <View accessibilityRole="radiogroup" accessibilityLabel={t('importing.sitePrompt')}>
        <RowGroup>
          {IMPORT_SITES.map((option) => (
            <RadioRow
              key={option}
              title={getSiteName(option)}
              subtitle={t(`importing.sites.${option}.hint`)}
              isChecked={option === site}
              onPress={() => onSiteChange(option)}
            />
          ))}
        </RowGroup>
      </View>
      <Banner icon={ShieldCheck} message={t('importing.privacyNote')} />
      <Button
        label={t('importing.restorePrompt')}
        variant="plain"
        onPress={() => router.push('/restore')}
      />
    </Screen>
  );
}
