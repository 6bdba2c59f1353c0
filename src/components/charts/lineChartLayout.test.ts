import { layOutChart } from './lineChartLayout';

const SIZE = { width: 300, height: 100 };

function createData(overrides = {}) {
  const points = [
    { day: 10, cents: 1000 },
    { day: 20, cents: 2000 },
  ];
  return { series: [{ label: 'New', tone: 'accent', points }], ...overrides };
}

test('the value axis encloses the forecast band', () => {
  const data = createData({ band: [{ day: 20, lowCents: 500, highCents: 3900 }] });

  const labels = layOutChart(data, SIZE, String).valueTicks.map(({ label }) => label);

  expect(labels).toEqual(['0', '1000', '2000', '3000', '4000']);
});

test('a touch in the middle of the plot maps to the middle day', () => {
  const { invertX, plotWidth } = layOutChart(createData(), SIZE, String);

  expect(invertX(plotWidth / 2)).toBe(15);
});
