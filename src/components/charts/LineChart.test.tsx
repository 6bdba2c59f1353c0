import '@/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { toEpochDay } from '@/domain/calendar/dates';
import { getLastAnnouncement } from '@test/device';

import { LineChart } from './LineChart';

function renderChart(lastPoint = {}) {
  const points = [
    { day: toEpochDay('2026-12-01'), cents: 10000 },
    { day: toEpochDay('2027-01-08'), cents: 12550, ...lastPoint },
  ];
  render(<LineChart series={[{ label: 'New', tone: 'accent', points }]} currency="USD" />);
}

test.each([
  [['previousDay'], '8 January 2027, New $125.50'],
  [['previousDay', 'previousDay'], '1 December 2026, New $100.00'],
  [['previousDay', 'previousDay', 'previousDay'], '1 December 2026, New $100.00'],
  [['previousDay', 'previousDay', 'nextDay'], '8 January 2027, New $125.50'],
])('the screen-reader actions %j speak "%s"', (actionNames, expected) => {
  renderChart();

  for (const actionName of actionNames) {
    fireEvent(screen.getByRole('image'), 'accessibilityAction', { nativeEvent: { actionName } });
  }

  expect(getLastAnnouncement()).toBe(expected);
});

test('an approximate point is spoken as such, without cents', () => {
  renderChart({ isApproximate: true });

  const nativeEvent = { actionName: 'previousDay' };
  fireEvent(screen.getByRole('image'), 'accessibilityAction', { nativeEvent });

  expect(getLastAnnouncement()).toBe('8 January 2027, New about $126');
});
