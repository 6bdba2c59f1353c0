import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

/** Replaces one part of a card, such as its chart, after a failed database read. */
export function ReadFailureBanner({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      variant="error"
      message={t('terms.readFailed')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
