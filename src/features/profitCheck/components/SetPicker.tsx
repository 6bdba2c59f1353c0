import Calculator from 'lucide-react-native/icons/calculator';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { StackHeader } from '@/components/ui/StackHeader';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { SetSearch } from '@/features/search/components/SetSearch';

type Props = {
  /** The number that a link asked for, if the catalog lacks it. */
  unknownSetNumber?: string;
  onSelect: (set: CatalogSet) => void;
  onBack?: () => void;
};

export function SetPicker({ unknownSetNumber, onSelect, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const field = (
    <SearchField
      autoFocus
      value={query}
      placeholder={t('profitCheck.searchPlaceholder')}
      onChangeText={setQuery}
    />
  );

  return (
    <SetSearch
      header={<StackHeader title={t('profitCheck.title')} onBack={onBack} />}
      query={query}
      field={field}
      onSelect={onSelect}
    >
      {unknownSetNumber ? (
        <EmptyState
          artwork={<BrickIllustration scene="scattered" />}
          title={t('catalog.detail.unknownTitle')}
          message={t('catalog.detail.unknownMessage', { setNumber: unknownSetNumber })}
        />
      ) : (
        <EmptyState
          artwork={<BadgedIllustration icon={Calculator} />}
          title={t('profitCheck.idleTitle')}
          message={t('profitCheck.idleMessage')}
        />
      )}
    </SetSearch>
  );
}
