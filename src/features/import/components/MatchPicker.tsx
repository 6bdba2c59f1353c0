import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogItem } from '@/domain/catalog/catalog';
import { SearchScreen } from '@/features/search/components/SearchScreen';

import type { FileEntry } from '../readers/types';

type Props = { entry: FileEntry; onSelect: (item: CatalogItem) => void; onBack: () => void };

/** Sites word a name's details differently, as in `Han Solo - Hoth (Parka)`. */
const NAME_DETAILS_PATTERN = /(,| - | \().*/;

/** The catalog search, which starts with the name of the unmatched row. */
export function MatchPicker({ entry: { kind, label }, onSelect, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const position = t('importing.row.position', { rowNumber: label.rowNumber });
  return (
    <SearchScreen
      title={t('importing.matchTitle', { row: label.number || position })}
      initialKind={kind}
      initialQuery={label.name.replace(NAME_DETAILS_PATTERN, '') || label.number}
      getRowProps={(item) => ({ onPress: () => onSelect(item) })}
      onBack={onBack}
    />
  );
}
