import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from './announcements';
import { Typography } from './Typography';

export type FieldLabels = { label: string; hint?: string; error?: string };

/** Puts a label above any control, and its error or hint below. */
export function LabeledField({
  label,
  hint,
  error,
  children,
}: FieldLabels & { children: ReactNode }): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <Typography variant="label" tone="secondary">
        {label}
      </Typography>
      {children}
      {!!error && (
        <Typography variant="label" tone="loss" accessibilityRole="alert">
          {error}
        </Typography>
      )}
      {!error && !!hint && (
        <Typography variant="caption" tone="secondary">
          {hint}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
