import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DividedRows } from '@/components/ui/DividedRows';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useAnalystAccess } from '@/features/analyst/hooks/useAnalystAccess';
import { useUnlockAction } from '@/features/analyst/hooks/useUnlockAction';
import { createStyles } from '@/theme';

import { useInvestorContent, type InvestorSubject } from '../hooks/useInvestorContent';

type Props = InvestorSubject & {
  /** `section` continues the card that it sits in. */
  variant: 'card' | 'section';
};

/** A collector's locked panels, each listed only if it has data, with the upgrade action. */
export function InvestorOffer({ variant, ...subject }: Props): ReactElement | null {
  const { t } = useTranslation();
  const access = useAnalystAccess();
  const unlockAction = useUnlockAction();
  const { valuation, sourceCount, isEmpty } = useInvestorContent(subject);
  if (access !== 'locked' || isEmpty) return null;

  const content = (
    <>
      {variant === 'section' && <Divider />}
      <DividedRows>
        {valuation && (
          <LockedRow title={t('investor.forecast.title')} note={t('investor.forecast.locked')} />
        )}
        {sourceCount > 0 && (
          <LockedRow
            title={t('investor.sources.title')}
            note={t('investor.sources.locked', { count: sourceCount })}
          />
        )}
      </DividedRows>
      <Button {...unlockAction} variant="brand" size="small" />
    </>
  );
  return variant === 'card' ? <Card>{content}</Card> : content;
}

function LockedRow({ title, note }: { title: string; note: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Icon icon={Lock} tone="secondary" size={16} />
      <Typography variant="bodyStrong" style={styles.title}>
        {title}
      </Typography>
      <Typography variant="caption" tone="secondary">
        {note}
      </Typography>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1 },
}));
