import Barcode from 'lucide-react-native/icons/barcode';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LabeledField } from '@/components/ui/LabeledField';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { StackHeader } from '@/components/ui/StackHeader';
import { SetSearch } from '@/features/search/components/SetSearch';
import { useRuntime } from '@/runtime/context';

import { ResultSheetHost } from './ResultSheetHost';
import { useTypedCode } from '../hooks/useTypedCode';
import { chooseSet } from '../services/feedback';

type Props = {
  title: string;
  /** Shown above the field, if the title does not say what the field is for. */
  label?: string;
  autoFocus?: boolean;
  /** Shown until the user types. */
  children: ReactNode;
};

/** Leads from a typed name, number, barcode or bag code to the same sheets as the camera. */
export function ManualSearch({ title, label, autoFocus, children }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [query, setQuery] = useState('');
  const { code, submitCode } = useTypedCode(query);

  const field = (
    <SearchField
      autoFocus={autoFocus}
      value={query}
      placeholder={t('scanner.search.placeholder')}
      onChangeText={setQuery}
      onSubmitEditing={submitCode}
    />
  );
  const codeRow = code && (
    <RowGroup>
      <ListRow
        icon={code.kind === 'bag' ? QrCode : Barcode}
        title={t(`scanner.search.lookUp.${code.kind}`)}
        subtitle={code.digits}
        onPress={submitCode}
      />
    </RowGroup>
  );

  return (
    <ResultSheetHost>
      <SetSearch
        header={<StackHeader title={title} />}
        query={query}
        field={label ? <LabeledField label={label}>{field}</LabeledField> : field}
        firstRow={codeRow}
        onSelect={(set) => chooseSet(runtime, set)}
      >
        {children}
      </SetSearch>
    </ResultSheetHost>
  );
}
