import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, useTheme, type Tone } from '@/theme';

import { Typography } from './Typography';
import { useFittedFontSize } from './useFittedFontSize';

export type Stat = {
  label: string;
  /** Null shows a dash for an unknown figure. */
  value: string | null;
  tone?: Tone;
  /** A small line under the value, such as "Estimated". */
  caption?: string;
  captionTone?: Tone;
  /** Drawn before the label, such as a chart's legend key. */
  marker?: ReactNode;
};

type Props = { stats: readonly Stat[]; size?: 'regular' | 'large' };

/** Two or three labelled figures. They shrink together until the longest fits its column. */
export function StatRow({ stats, size = 'regular' }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const variant = size === 'large' ? 'sectionTitle' : 'heading';
  // Words can wrap, so only the longest unbroken run limits the size.
  const longestWord = stats
    .flatMap(({ value }) => value?.split(' ') ?? [])
    .reduce((longest, word) => (word.length > longest.length ? word : longest), '');
  const [fontSize, handleColumnLayout] = useFittedFontSize(
    longestWord,
    useTheme().text[variant].fontSize + 1,
  );

  return (
    <View style={styles.row}>
      {stats.map(({ label, value, tone, caption, captionTone, marker }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.divider} />}
          <View
            accessible
            onLayout={index === 0 ? handleColumnLayout : undefined}
            style={styles.column}
          >
            <View style={styles.labelRow}>
              {marker ? <View>{marker}</View> : null}
              <Typography variant="caption" tone="secondary" style={styles.label}>
                {label}
              </Typography>
            </View>
            <Typography
              variant={variant}
              tone={value === null ? 'secondary' : tone}
              accessibilityLabel={value === null ? t('common.unknown') : undefined}
              allowFontScaling={false}
              style={{ fontSize, lineHeight: fontSize * 1.35 }}
            >
              {value ?? '–'}
            </Typography>
            {!!caption && (
              <Typography
                variant={captionTone ? 'captionStrong' : 'footnote'}
                tone={captionTone ?? 'secondary'}
              >
                {caption}
              </Typography>
            )}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row' },
  column: { flex: 1, gap: 2 },
  divider: {
    width: 1,
    marginLeft: spacing.xs,
    marginRight: 10,
    backgroundColor: colors.border,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
}));
