import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { ImportSite } from '@/domain/collection/importSite';

import { getSiteName } from '../importLabels';

type Props = {
  pickedSite: ImportSite;
  detectedSite: ImportSite;
  onAccept: () => void;
  onMapColumns: () => void;
  onBack: () => void;
};

export function OtherSiteStep({
  pickedSite,
  detectedSite,
  onAccept,
  onMapColumns,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const siteNames = { site: getSiteName(detectedSite), pickedSite: getSiteName(pickedSite) };
  return (
    <Screen header={<StackHeader title={t('importing.title')} onBack={onBack} />}>
      <EmptyState
        artwork={<BadgedIllustration icon={FileSearch} />}
        title={t('importing.otherSite.title', siteNames)}
        message={t('importing.otherSite.message', siteNames)}
        action={{ label: t('importing.otherSite.action', siteNames), onPress: onAccept }}
        secondaryAction={{ label: t('importing.mapping.offer'), onPress: onMapColumns }}
      />
    </Screen>
  );
}
