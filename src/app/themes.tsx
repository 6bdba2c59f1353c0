import type { ReactElement } from 'react';

import { GroupListScreen } from '@/features/completion/components/GroupListScreen';

export default function ThemesRoute(): ReactElement {
  return <GroupListScreen kind="theme" />;
}
