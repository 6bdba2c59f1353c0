import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

import { getColumnName } from '../importLabels';
import type { Column } from '../readers/sheetMapping';

type Props = { columns: Column[]; onPress?: () => void };

export function UnreadColumnsBanner({ columns, onPress }: Props): ReactElement | null {
  const { t } = useTranslation();
  const names = [...new Set(columns.map(getColumnName))];
  if (names.length === 0) return null;
  return (
    <Banner
      icon={Columns3}
      title={t('importing.unreadColumns', { count: names.length })}
      message={names.join(', ')}
      onPress={onPress}
    />
  );
}
