import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { toCalendarDate } from '@/domain/calendar/dates';
import { formatDate, joinFacts } from '@/i18n/format';

import { UndoImportLink } from './UndoImportLink';
import { useLastImport } from '../hooks/useLastImport';

export function LastImportRow(): ReactElement | null {
  const { t } = useTranslation();
  const lastImport = useLastImport();
  if (!lastImport) return null;

  const date = formatDate(toCalendarDate(new Date(lastImport.committedAt)));
  return (
    <RowGroup>
      <ListRow
        title={t('importing.undo.lastImport')}
        subtitle={joinFacts([date, lastImport.fileName])}
        trailing={<UndoImportLink label={t('common.undo')} />}
      />
    </RowGroup>
  );
}
