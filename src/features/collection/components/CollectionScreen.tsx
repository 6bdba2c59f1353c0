import ChartPie from 'lucide-react-native/icons/chart-pie';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import type { ItemKind } from '@/domain/catalog/catalog';
import type { ValuedHolding } from '@/domain/portfolio/portfolio';
import { MinifigList } from '@/features/minifigs/components/MinifigList';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { HoldingList } from './HoldingList';
import { KindSegments } from './KindSegments';
import { SelectionActions } from './SelectionActions';
import { SelectionHeader } from './SelectionHeader';
import { useHoldingList } from '../hooks/useHoldingList';
import { useHoldingSelection } from '../hooks/useHoldingSelection';

const NO_HOLDINGS: ValuedHolding[] = [];

export function CollectionScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const [kind, setKind] = useState<ItemKind>('set');
  const portfolioQuery = usePortfolio();
  const list = useHoldingList(portfolioQuery.data?.holdings ?? NO_HOLDINGS);
  const selection = useHoldingSelection(list.rows);

  const tabHeader = (
    <TabHeader
      title={t('navigation.collection')}
      actions={
        <>
          <IconButton
            icon={ChartPie}
            label={t('collection.insights')}
            onPress={() => router.navigate('/insights')}
          />
          <IconButton
            icon={Plus}
            label={t(`collection.add.${kind}`)}
            onPress={() => router.navigate({ pathname: '/search', params: { kind } })}
          />
        </>
      }
    />
  );

  return (
    <Screen
      scrollable={false}
      header={
        selection.ids ? <SelectionHeader selection={selection} rows={list.rows} /> : tabHeader
      }
    >
      <KindSegments
        value={kind}
        setCount={portfolioQuery.data?.totals.setCount}
        onChange={(nextKind) => {
          selection.endSelection();
          setKind(nextKind);
        }}
      />
      {kind === 'set' ? (
        <HoldingList portfolioQuery={portfolioQuery} list={list} selection={selection} />
      ) : (
        <MinifigList />
      )}
      {selection.ids && <SelectionActions selection={selection} />}
    </Screen>
  );
}
