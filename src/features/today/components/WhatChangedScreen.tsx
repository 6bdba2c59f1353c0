import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DividedRows } from '@/components/ui/DividedRows';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { StackHeader } from '@/components/ui/StackHeader';
import { CHANGE_CAUSES } from '@/domain/portfolio/valueChange';
import { useValueChange } from '@/features/portfolio/hooks/useValueChange';

import { CAUSE_ICONS } from './ChangeSummary';
import { PriceMoveList } from './PriceMoveList';

export function WhatChangedScreen(): ReactElement {
  const { t } = useTranslation();
  const { data, isError, refetch } = useValueChange();
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const placeholder = isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton />;
  const infoTitle = t('today.changes.infoTitle');

  return (
    <Screen
      scrollable={!data}
      header={
        <StackHeader
          title={t('today.changes.title')}
          actions={<IconButton icon={Info} label={infoTitle} onPress={() => setIsInfoOpen(true)} />}
        />
      }
    >
      {data ? <PriceMoveList change={data.change} /> : placeholder}
      <Sheet visible={isInfoOpen} title={infoTitle} onClose={() => setIsInfoOpen(false)}>
        <View>
          <DividedRows>
            {CHANGE_CAUSES.map((cause) => (
              <ListRow
                key={cause}
                icon={CAUSE_ICONS[cause]}
                title={t(`today.changes.causes.${cause}.name`)}
                subtitle={t(`today.changes.causes.${cause}.meaning`)}
              />
            ))}
          </DividedRows>
        </View>
      </Sheet>
    </Screen>
  );
}
