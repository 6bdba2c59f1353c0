import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CardSkeleton } from '@/components/ui/CardSkeleton';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { toAmountText } from '@/domain/money/money';
import { useCatalogItem } from '@/features/catalog/hooks/useCatalogItem';
import { addItemParamsSchema } from '@/features/forms/schemas/addItemParamsSchema';
import { useSetting } from '@/runtime/useSetting';

import { DealForm } from './DealForm';
import { SetPicker } from './SetPicker';
import { dealSchema } from '../schemas/dealSchema';

export function ProfitCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const [setNumber, setSetNumber] = useState(String(params.setNumber ?? ''));
  const [isChangingSet, setIsChangingSet] = useState(false);
  const { data: set, isError, refetch } = useCatalogItem('set', setNumber);
  const feePercent = useSetting('sellingFeePercent');
  // The form outlives the set picker, so choosing another set keeps what was typed.
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(dealSchema),
    defaultValues: {
      askingPrice: toAmountText(addItemParamsSchema.parse(params).priceCents),
      extraCosts: '',
      feePercent: feePercent === 0 ? '' : String(feePercent),
      condition: 'sealed' as const,
    },
  });

  function selectSet({ refId }: CatalogSet): void {
    setSetNumber(refId);
    setIsChangingSet(false);
  }

  if (setNumber === '') return <SetPicker onSelect={selectSet} />;
  if (set === null) return <SetPicker unknownSetNumber={setNumber} onSelect={selectSet} />;
  if (isChangingSet) {
    return <SetPicker onSelect={selectSet} onBack={() => setIsChangingSet(false)} />;
  }
  if (set) return <DealForm set={set} form={form} onChangeSet={() => setIsChangingSet(true)} />;
  return (
    <Screen header={<StackHeader title={t('profitCheck.title')} />}>
      {isError ? <ErrorState onRetry={refetch} /> : <CardSkeleton />}
    </Screen>
  );
}
