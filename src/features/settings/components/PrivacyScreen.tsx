import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ImageIcon from 'lucide-react-native/icons/image';
import Receipt from 'lucide-react-native/icons/receipt';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackHeader } from '@/components/ui/StackHeader';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { Typography } from '@/components/ui/Typography';
import { ValueCard } from '@/components/ui/ValueCard';

const DISCLOSURES = [
  { key: 'leaderboard', icon: Trophy },
  { key: 'pushToken', icon: Bell },
  { key: 'purchaseToken', icon: Receipt },
  { key: 'scannedCode', icon: ScanBarcode },
  { key: 'photos', icon: ImageIcon },
  { key: 'links', icon: ExternalLink },
  { key: 'scannerMetrics', icon: Activity },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('settings.privacy.title')} />}>
      <ValueCard>
        <TintedIcon icon={ShieldCheck} tone="brand" size={56} />
        <Typography variant="title">{t('settings.privacy.headline')}</Typography>
        <Typography tone="secondary">{t('settings.privacy.message')}</Typography>
      </ValueCard>
      <SectionHeader title={t('settings.privacy.summary')} />
      <RowGroup>
        {DISCLOSURES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`settings.privacy.${key}.title`)}
            subtitle={t(`settings.privacy.${key}.text`)}
          />
        ))}
      </RowGroup>
      <Typography variant="caption" tone="secondary" align="center">
        {t('settings.privacy.closing')}
      </Typography>
    </Screen>
  );
}
