import CheckCheck from 'lucide-react-native/icons/check-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { TabHeader } from '@/components/ui/TabHeader';
import type { ValuedHolding } from '@/domain/portfolio/portfolio';

import type { HoldingSelection } from '../hooks/useHoldingSelection';

type Props = { selection: HoldingSelection; rows: ValuedHolding[] };

export function SelectionHeader({ selection, rows }: Props): ReactElement {
  const { t } = useTranslation();
  const selectedCount = selection.holdings.length;
  const isAllSelected = selectedCount > 0 && selectedCount === rows.length;
  return (
    <TabHeader
      title={t('collection.selection.title', { count: selectedCount })}
      actions={
        <>
          <IconButton
            icon={CheckCheck}
            label={t(
              isAllSelected ? 'collection.selection.selectNone' : 'collection.selection.selectAll',
            )}
            tone={isAllSelected ? 'accent' : 'primary'}
            onPress={() => selection.selectHoldings(isAllSelected ? [] : rows)}
          />
          <IconButton
            icon={X}
            label={t('collection.selection.stop')}
            onPress={selection.endSelection}
          />
        </>
      }
    />
  );
}
