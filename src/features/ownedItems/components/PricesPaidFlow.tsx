import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import {
  applyPricesPaid,
  lacksPricePaid,
  listHoldingsWithoutPricePaid,
} from '@/domain/collection/pricePaid';
import { countCopies, type Holding, type ValuedHolding } from '@/domain/portfolio/portfolio';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { PricesPaidStep } from './PricesPaidStep';

/** Steps through those of `holdings` that lacked a price paid when the flow opened. */
export function PricesPaidFlow({ holdings }: { holdings: ValuedHolding[] }): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const [queue, setQueue] = useState<Holding[]>(() => listHoldingsWithoutPricePaid(holdings));
  const [index, setIndex] = useState(0);
  const holding = queue[index];

  if (holding) {
    return (
      <PricesPaidStep
        queue={queue}
        index={index}
        holding={holding}
        onSaved={(prices) => setQueue(applyPricesPaid(queue, prices))}
        onChangeIndex={setIndex}
      />
    );
  }

  const skippedHoldings = queue.filter(lacksPricePaid);
  const skippedCount = countCopies(skippedHoldings);
  const restartAction = {
    label: t('collection.pricesPaid.restart'),
    onPress: () => {
      setQueue(skippedHoldings);
      setIndex(0);
    },
  };
  const outcome = skippedCount === 0 ? 'complete' : 'partial';
  return (
    <Screen header={<StackHeader title={t('collection.pricesPaid.title')} isModal />}>
      <EmptyState
        artwork={<BadgedIllustration icon={Tag} />}
        title={t(`collection.pricesPaid.${outcome}Title`)}
        message={t(`collection.pricesPaid.${outcome}Message`, { count: skippedCount })}
        action={{ label: t('common.done'), onPress: router.back }}
        secondaryAction={skippedCount > 0 ? restartAction : undefined}
      />
    </Screen>
  );
}
