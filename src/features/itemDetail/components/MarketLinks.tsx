import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { openWebPage } from '@/components/ui/openWebPage';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ItemSummary } from '@/domain/catalog/catalog';
import { getPriceGuideUrl, getSoldListingsUrl } from '@/domain/catalog/marketLinks';
import { useExchange } from '@/runtime/useExchange';

export function MarketLinks({ item }: { item: ItemSummary }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useExchange();
  const links = [
    { title: t('catalog.links.priceGuide'), url: getPriceGuideUrl(item) },
    { title: t('catalog.links.soldListings'), url: getSoldListingsUrl(item, currency) },
  ];
  return (
    <>
      <SectionHeader title={t('catalog.links.title')} />
      <RowGroup>
        {links.map(({ title, url }) => (
          <ListRow
            key={title}
            accessibilityRole="link"
            title={title}
            trailing={<Icon icon={ExternalLink} tone="accent" size={18} />}
            onPress={() => openWebPage(url)}
          />
        ))}
      </RowGroup>
    </>
  );
}
