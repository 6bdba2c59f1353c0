import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { NewOwnedItem } from '@/domain/collection/ownedItem';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

import { seriesPurchaseSchema } from '../schemas/seriesPurchaseSchema';

export type SeriesPurchaseForm = UseFormReturn<
  z.input<typeof seriesPurchaseSchema>,
  unknown,
  NewOwnedItem[]
>;

/** The checklist edits `rows`, which is its selection, and the purchase sheet the other fields. */
export function useSeriesPurchaseForm(): SeriesPurchaseForm {
  const { currency } = useExchange();
  const today = useToday();
  return useForm({
    resolver: zodResolver(seriesPurchaseSchema),
    defaultValues: {
      price: '',
      priceScope: 'each',
      currency,
      condition: 'opened',
      purchaseDate: today,
      rows: [],
    },
  });
}
