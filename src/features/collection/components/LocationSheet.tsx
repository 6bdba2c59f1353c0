import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { countCopies, type Holding } from '@/domain/portfolio/portfolio';
import { LocationField } from '@/features/ownedItems/components/LocationField';

type Props = { holdings: Holding[]; onSelect: (location: string) => void; onClose: () => void };

/** Chooses one location for all of `holdings`. It is open for as long as it is mounted. */
export function LocationSheet({ holdings, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const location = text.trim();
  return (
    <Sheet
      visible
      title={t('collection.selection.locationTitle', { count: countCopies(holdings) })}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('collection.location.set')}
            disabled={location === ''}
            onPress={() => onSelect(location)}
          />
          {holdings.some(({ ownedItem }) => ownedItem.location !== '') && (
            <Button
              label={t('collection.location.remove')}
              variant="plain"
              onPress={() => onSelect('')}
            />
          )}
        </>
      }
    >
      <LocationField value={text} onChangeText={setText} />
    </Sheet>
  );
}
