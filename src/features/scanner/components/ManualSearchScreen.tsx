import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { EmptyState } from '@/components/ui/EmptyState';

import { ManualSearch } from './ManualSearch';

export function ManualSearchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ManualSearch title={t('scanner.searchManually')} autoFocus>
      <EmptyState
        artwork={<BadgedIllustration icon={Search} />}
        title={t('scanner.search.idleTitle')}
        message={t('scanner.search.idleMessage')}
      />
    </ManualSearch>
  );
}
