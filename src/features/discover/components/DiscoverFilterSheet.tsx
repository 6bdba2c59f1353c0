import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { listHighlightThemes } from '@/domain/catalog/highlightFilter';
import type { VerdictCode } from '@/domain/valuation/verdict';

import type { DiscoverList } from '../hooks/useDiscoverList';

const VERDICT_CODES: VerdictCode[] = ['BUY', 'WATCH', 'PASS', 'LOW_DATA'];

type Props = { list: DiscoverList; onClose: () => void };

/** Each choice applies at once. The sheet is open for as long as it is mounted. */
export function DiscoverFilterSheet({ list, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { highlights, rows, filter, updateFilter } = list;
  return (
    <Sheet
      visible
      title={t('collection.filter.title')}
      onClose={onClose}
      footer={
        <Button label={t('discover.filter.show', { count: rows.length })} onPress={onClose} />
      }
    >
      <SwitchRow
        title={t('discover.filter.unownedOnly')}
        value={filter.isUnownedOnly}
        onValueChange={(isUnownedOnly) => updateFilter({ isUnownedOnly })}
      />
      <ChipGroup
        label={t('discover.filter.verdict')}
        options={VERDICT_CODES.map((value) => ({ value, label: t(`terms.verdict.${value}`) }))}
        value={filter.verdictCode}
        onSelect={(code) =>
          updateFilter({ verdictCode: code === filter.verdictCode ? null : code })
        }
      />
      <ChipGroup
        label={t('collection.filter.facet.theme')}
        options={listHighlightThemes(highlights).map((value) => ({ value, label: value }))}
        value={filter.theme}
        onSelect={(theme) => updateFilter({ theme: theme === filter.theme ? null : theme })}
      />
    </Sheet>
  );
}
