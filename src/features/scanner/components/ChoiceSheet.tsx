import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcements';
import { Button } from '@/components/ui/Button';
import { getSegmentPosition } from '@/components/ui/CardSegment';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { Typography } from '@/components/ui/Typography';
import { VerdictRow } from '@/features/catalog/components/VerdictRow';
import { useCatalogSets } from '@/features/catalog/hooks/useCatalogSets';
import { useRuntime } from '@/runtime/context';

import { dismissResult } from '../scannerStore';
import type { ScanResultOf } from '../scanResult';
import { chooseSet } from '../services/feedback';

type Props = { result: ScanResultOf<'choice'>; onSearch?: () => void };

export function ChoiceSheet({ result, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const sets = useCatalogSets(result.sets.map((set) => set.refId)).data ?? result.sets;
  const title = t('scanner.choice.title', { count: sets.length });
  const onlySet = sets.length === 1 ? sets[0] : undefined;
  useAnnouncement(title);

  return (
    <SheetPanel
      title={title}
      onClose={dismissResult}
      footer={
        <>
          {onlySet && (
            <Button
              label={t('scanner.choice.confirm')}
              onPress={() => chooseSet(runtime, onlySet)}
            />
          )}
          {onSearch && (
            <Button
              label={t('scanner.searchManually')}
              icon={Search}
              variant="secondary"
              onPress={onSearch}
            />
          )}
        </>
      }
    >
      <Typography tone="secondary">{t(`scanner.choice.${result.cause}`)}</Typography>
      <View>
        {sets.map((set, index) => (
          <VerdictRow
            key={set.refId}
            set={set}
            onPress={() => chooseSet(runtime, set)}
            {...getSegmentPosition(index, sets.length)}
          />
        ))}
      </View>
    </SheetPanel>
  );
}
