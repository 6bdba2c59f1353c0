import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/Toast';
import type { SourceCredit } from '@/domain/catalog';

export function CreditRow({ credit }: { credit: SourceCredit }): ReactElement {
  const { t } = useTranslation();
  const { name, notice, url, isSimulated } = credit;

  function openLink(linkUrl: string): void {
    openURL(linkUrl).catch(() => showToast({ message: t('settings.credits.linkFailed') }));
  }

  return (
    <ListRow
      title={name}
      subtitle={notice}
      accessibilityRole={url ? 'link' : undefined}
      onPress={url ? () => openLink(url) : undefined}
      trailing={
        <>
          {isSimulated && (
            <Badge label={t('settings.credits.simulated')} tone="watch" size="small" />
          )}
          {!!url && <Icon icon={ExternalLink} tone="accent" size={18} />}
        </>
      }
    />
  );
}
