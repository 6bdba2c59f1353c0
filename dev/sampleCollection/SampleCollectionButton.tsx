import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { useHasCatalog } from '@/runtime/useSyncState';

import { loadSampleCollection } from './loadSampleCollection';

/** Hidden until the catalog, which the sample refers to, has been downloaded. */
export function SampleCollectionButton(): ReactElement | null {
  const hasCatalog = useHasCatalog();
  const { run, isPending } = useCommand(loadSampleCollection, { isSingleUse: true });
  if (!hasCatalog) return null;
  return (
    <Button
      label="Load a sample collection"
      variant="plain"
      loading={isPending}
      onPress={() => run()}
    />
  );
}
