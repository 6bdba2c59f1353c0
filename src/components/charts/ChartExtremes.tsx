import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import type { Currency } from '@/domain/money/money';
import { formatMoney } from '@/i18n/format';
import { createStyles } from '@/theme';

import { clampValue, getExtent } from './geometry';
import { type ChartLayout, EXTREME_LABEL_INSET, type SeriesPoint } from './lineChartLayout';

const MARKER_SIZE = 8;
const CHARACTER_WIDTH = 7;
const EDGE_MARGIN = 12;
/** A smaller difference between the high and the low needs cents to show. */
const MIN_ROUNDED_SPAN_CENTS = 1000;

type Props = { points: readonly SeriesPoint[]; layout: ChartLayout; currency: Currency };

/** Marks and labels the highest and the lowest of `points`, as the scale of a chart without axes. */
export function ChartExtremes({ points, layout, currency }: Props): ReactElement[] {
  const styles = useStyles();
  const { t } = useTranslation();
  const { plotWidth, scaleX, scaleY } = layout;
  const [lowCents, highCents] = getExtent(points.map(({ cents }) => cents));
  const isRounded = highCents - lowCents >= MIN_ROUNDED_SPAN_CENTS;
  const extremes = [
    { name: 'high', cents: highCents, labelOffset: -EXTREME_LABEL_INSET },
    { name: 'low', cents: lowCents, labelOffset: MARKER_SIZE },
  ] as const;

  return extremes.map(({ name, cents, labelOffset }) => {
    const x = scaleX(points.find((point) => point.cents === cents)?.day ?? 0);
    const y = scaleY(cents);
    const label = t(`common.chart.${name}`, {
      amount: formatMoney(cents, currency, { isRounded }),
    });
    const width = label.length * CHARACTER_WIDTH;
    const left = clampValue(x - width / 2, EDGE_MARGIN, plotWidth - width - EDGE_MARGIN);
    const isMarkerInside = x > MARKER_SIZE / 2 && x < plotWidth - MARKER_SIZE / 2;
    return (
      <Fragment key={name}>
        {isMarkerInside && <View style={[styles.marker, { left: x, top: y }]} />}
        <Typography
          variant="footnote"
          tone="secondary"
          align="center"
          allowFontScaling={false}
          style={[styles.label, { left, top: y + labelOffset, minWidth: width }]}
        >
          {label}
        </Typography>
      </Fragment>
    );
  });
}

const useStyles = createStyles(({ colors, radii }) => ({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  label: { position: 'absolute' },
}));
