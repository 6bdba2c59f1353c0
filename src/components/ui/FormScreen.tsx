import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import { Banner } from './Banner';
import { Button } from './Button';
import { KeyboardSafeView } from './KeyboardSafeView';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

type Props = {
  title: string;
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting?: boolean;
  /** Why the last save failed; shown above the main action. */
  error?: string;
  headerActions?: ReactNode;
  children: ReactNode;
};

/** A modal form: the fields scroll, and the main action stays above the keyboard. */
export function FormScreen({
  title,
  submitLabel,
  onSubmit,
  isSubmitting,
  error,
  headerActions,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardSafeView>
      <Screen
        header={<StackHeader title={title} isModal actions={headerActions} />}
        footer={
          <>
            {!!error && <Banner variant="error" message={error} />}
            <Button label={submitLabel} onPress={onSubmit} loading={isSubmitting} />
          </>
        }
      >
        <View style={styles.fields}>{children}</View>
      </Screen>
    </KeyboardSafeView>
  );
}

const useStyles = createStyles(({ spacing }) => ({ fields: { gap: spacing.lg } }));
