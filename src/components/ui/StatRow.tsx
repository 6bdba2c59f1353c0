import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, useTheme, type Tone } from '@/theme';

import { fitFontSize } from './fitFontSize';
import { Typography } from './Typography';
import { useLayoutWidth } from './useLayoutWidth';

const COLUMN_GAP = 15;
const MIN_COLUMN_WIDTH = 62;
const MIN_FONT_SIZE = 12;
/** The mean width of a label's characters at the default text size. */
const LABEL_CHARACTER_WIDTH = 6.5;

export type Stat = {
  label: string;
  /** Null shows a dash for an unknown value. */
  value: string | null;
  tone?: Tone;
  /** A small line under the value, such as "Estimated". */
  caption?: string;
  /** Drawn before the label, such as a chart's legend key. */
  marker?: ReactNode;
};

type Props = { stats: readonly Stat[]; size?: 'regular' | 'large' };

/** Two or three labelled values. They shrink together to fit, and stack if that is too small. */
export function StatRow({ stats, size = 'regular' }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [width, handleLayout] = useLayoutWidth();
  const variant = size === 'large' ? 'sectionTitle' : 'heading';
  const preferredSize = (useTheme().text[variant].fontSize + 1) * fontScale;

  // Words can wrap, so only the longest one limits the size.
  const wordLengths = stats
    .flatMap(({ value }) => value?.split(' ') ?? [])
    .map((word) => word.length);
  const columnWidth = (width - COLUMN_GAP * (stats.length - 1)) / stats.length;
  const fittedSize = fitFontSize(Math.max(1, ...wordLengths), preferredSize, columnWidth);
  // With large text, a label that wraps would push its value out of line with the others.
  const labelWidths = stats.map(({ label }) => label.length * LABEL_CHARACTER_WIDTH);
  const minColumnWidth =
    fontScale > 1 ? Math.max(MIN_COLUMN_WIDTH, ...labelWidths) : MIN_COLUMN_WIDTH;
  const isStacked =
    width > 0 &&
    (fittedSize < MIN_FONT_SIZE * fontScale || columnWidth < minColumnWidth * fontScale);
  const fontSize = isStacked ? preferredSize : fittedSize;

  return (
    <View onLayout={handleLayout} style={isStacked ? styles.stack : styles.row}>
      {stats.map(({ label, value, tone, caption, marker }, index) => (
        <Fragment key={label}>
          {index > 0 && !isStacked && <View style={styles.divider} />}
          <View accessible style={isStacked ? styles.line : styles.column}>
            <View style={[styles.labelRow, isStacked && styles.stackedLabel]}>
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
              style={{ fontSize, lineHeight: Math.round(fontSize * 1.35) }}
            >
              {value ?? '–'}
            </Typography>
            {!!caption && (
              <Typography
                variant="footnote"
                tone="secondary"
                style={isStacked && styles.stackedCaption}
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
    width: COLUMN_GAP - spacing.xs,
    marginLeft: spacing.xs,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
  stack: { gap: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  stackedLabel: { flexGrow: 1, flexBasis: '42%' },
  stackedCaption: { width: '100%', textAlign: 'right' },
}));
