import type { ReactElement } from 'react';

import { GroupListScreen } from '@/features/completion/components/GroupListScreen';

export default function SeriesListRoute(): ReactElement {
  return <GroupListScreen kind="series" />;
}
