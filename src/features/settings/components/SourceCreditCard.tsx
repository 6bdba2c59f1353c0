import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { openWebPage } from '@/components/ui/openWebPage';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import type { SourceCredit } from '@/domain/catalog/catalog';

export function SourceCreditCard({ credit }: { credit: SourceCredit }): ReactElement {
  const { t } = useTranslation();
  const { name, notice, url, isSimulated } = credit;

  return (
    <Card
      accessibilityRole={url ? 'link' : undefined}
      onPress={url ? () => openWebPage(url) : undefined}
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
