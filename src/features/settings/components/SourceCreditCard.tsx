import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { showToast } from '@/components/ui/Toast';
import { Typography } from '@/components/ui/Typography';
import type { SourceCredit } from '@/domain/catalog/catalog';

export function SourceCreditCard({ credit }: { credit: SourceCredit }): ReactElement {
  const { t } = useTranslation();
  const { name, notice, url, isSimulated } = credit;

  function openLink(linkUrl: string): void {
    openURL(linkUrl).catch(() => showToast({ message: t('settings.credits.linkFailed') }));
  }

  return (
    <Card
      accessibilityRole={url ? 'link' : undefined}
      onPress={url ? () => openLink(url) : undefined}
    >
      <SectionHeader
        variant="card"
        title={name}
        trailing={
          <>
            {isSimulated && (
              <Badge label={t('settings.credits.simulated')} tone="watch" size="small" />
            )}
            {!!url && <Icon icon={ExternalLink} tone="accent" size={18} />}
          </>
        }
      />
      <Typography variant="caption" tone="secondary">
        {notice}
      </Typography>
    </Card>
  );
}
