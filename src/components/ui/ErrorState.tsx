import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';

import { EmptyState } from './EmptyState';

type Props = {
  title?: string;
  /** The cause in the user's words. The default describes a failed database read. */
  message?: string;
  onRetry: () => void;
};

export function ErrorState({ title, message, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={title ?? t('common.errorTitle')}
      message={message ?? t('terms.readFailed')}
      artwork={<BrickIllustration scene="scattered" />}
      action={{ label: t('common.tryAgain'), icon: RotateCw, onPress: onRetry }}
    />
  );
}
