import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useScannerNavigation } from '../hooks/useScannerNavigation';
import { selectMode } from '../scannerStore';
import type { ScanResult } from '../scanResult';
import { BagSheet } from './BagSheet';
import { ChoiceSheet } from './ChoiceSheet';
import { NoMatchSheet } from './NoMatchSheet';
import { SeriesSheet } from './SeriesSheet';
import { VerdictSheet } from './VerdictSheet';

type Props = { result: ScanResult; isOverCamera: boolean };

export function ResultSheet({ result, isOverCamera }: Props): ReactElement {
  const { t } = useTranslation();
  const { openManualSearch } = useScannerNavigation();
  const onSearch = isOverCamera ? openManualSearch : undefined;

  switch (result.type) {
    case 'set':
      return <VerdictSheet matchedSet={result.set} />;
    case 'series':
      return (
        <SeriesSheet
          result={result}
          onScanBag={isOverCamera ? () => selectMode('bag') : undefined}
        />
      );
    case 'bag':
      return <BagSheet result={result} />;
    case 'choice':
      return <ChoiceSheet result={result} onSearch={onSearch} />;
    case 'pending':
      return (
        <NoMatchSheet
          isPending
          title={t('scanner.pending.title')}
          message={t('scanner.pending.message')}
          onSearch={onSearch}
        />
      );
    case 'notFound':
      return (
        <NoMatchSheet
          title={t('scanner.notFound.title')}
          message={t(`scanner.notFound.${result.cause}`, { digits: result.digits ?? '' })}
          onSearch={onSearch}
        />
      );
    case 'failure':
      return (
        <NoMatchSheet
          title={t('scanner.failure.title')}
          message={t(`scanner.failure.${result.cause}`)}
          onSearch={onSearch}
        />
      );
  }
}
