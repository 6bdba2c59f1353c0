import type { ReactElement } from 'react';

import { Typography } from './Typography';

type Props = { title: string; titleVariant?: 'sectionTitle' | 'title'; message: string };

/** A heading over its explanation. The parent sets the gap between them. */
export function CenteredMessage({
  title,
  titleVariant = 'sectionTitle',
  message,
}: Props): ReactElement {
  return (
    <>
      <Typography variant={titleVariant} align="center" accessibilityRole="header">
        {title}
      </Typography>
      <Typography tone="secondary" align="center">
        {message}
      </Typography>
    </>
  );
}
