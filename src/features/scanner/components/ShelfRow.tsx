import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SegmentPosition } from '@/components/ui/CardSegment';
import { Checkbox } from '@/components/ui/Checkbox';
import { IconButton } from '@/components/ui/IconButton';
import { convertMoney } from '@/domain/money/exchange';
import type { ShelfSet } from '@/domain/scanning/shelf';
import { VerdictRow } from '@/features/catalog/components/VerdictRow';
import { useExchange } from '@/runtime/useExchange';

import { useShelfActions } from '../hooks/useShelfActions';
import { showResult } from '../scannerStore';

type Props = SegmentPosition & { shelfSet: ShelfSet };

export function ShelfRow({
  shelfSet: { set, isSelected, price },
  ...position
}: Props): ReactElement {
  const { t } = useTranslation();
  const exchange = useExchange();
  const { updateEntries, removeEntries } = useShelfActions();

  return (
    <VerdictRow
      set={set}
      shelfCents={price && convertMoney(price, exchange)}
      leading={
        <Checkbox
          label={t('scanner.shelf.select', { name: set.name })}
          isLabelHidden
          checked={isSelected}
          onChange={(checked) => updateEntries([set.refId], { isSelected: checked })}
        />
      }
      trailing={
        <IconButton
          icon={X}
          label={t('scanner.shelf.remove', { name: set.name })}
          variant="plain"
          tone="secondary"
          onPress={() => removeEntries([set.refId])}
        />
      }
      onPress={() => showResult({ type: 'set', set })}
      {...position}
    />
  );
}
