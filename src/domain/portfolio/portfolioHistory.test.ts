import { buildSale } from '@test/factories';
import { PortfolioSimulator } from '@test/PortfolioSimulator';

import { addChecksum } from './portfolioPoint';
import { addCalendarDays } from '../calendar/dates';

const FIRST_DATE = '2027-01-04';
const TODAY = '2027-01-08';

/**
 * A set bought on 4 January. Each day up to 8 January publishes its entry of `newPrices`, unless
 * that is null, with a used price of half. The app is opened on the days at `openedDayIndexes`.
 */
function simulateDays(newPrices, openedDayIndexes, { currency = 'USD', ownedItem = {} } = {}) {
  const app = new PortfolioSimulator(currency);
  const record = app.addItem({ purchaseDate: FIRST_DATE, ...ownedItem });
  newPrices.forEach((newPrice, dayIndex) => {
    const date = addCalendarDays(FIRST_DATE, dayIndex);
    app.publishRate(date, 'GBP', 500_000 + dayIndex * 100_000);
    app.publishPrices(date, { setNumber: '75192', newPrice: 800 + dayIndex });
    if (newPrice !== null) app.publishPrices(date, { newPrice, usedPrice: newPrice / 2 });
    if (openedDayIndexes.includes(dayIndex)) app.openApp(date);
  });
  return { app, record };
}

describe('a day without a saved point', () => {
  it('is rebuilt from price history, linear between two prices', () => {
    const { app } = simulateDays([100, null, 120, 121, 122], []);

    expect(app.openApp(TODAY).chartCents).toEqual([10_000, 11_000, 12_000, 12_100, 12_200]);
  });

  it('is marked as approximate, unlike a saved day', () => {
    const { app } = simulateDays([100, 101, 102, 103, 104], [1, 3]);

    const marks = app.openApp(TODAY).history.samples.map(({ isApproximate }) => isApproximate);

    expect(marks).toEqual([true, false, true, false, false]);
  });

  it('lies between its saved neighbours if the item has no history', () => {
    const { app } = simulateDays([100, 105, 120, 160, 160], [0, 2, 3]);
    app.historiesBySetNumber.clear();

    expect(app.openApp(TODAY).chartCents).toEqual([10_000, 11_000, 12_000, 16_000, 16_000]);
  });

  it('ignores a price that was published after the next saved point', () => {
    const { app } = simulateDays([100, null, null, 500, 500], [2, 3]);

    expect(app.openApp(TODAY).chartCents).toEqual([10_000, 10_000, 10_000, 50_000, 50_000]);
  });

  it('converts at the rate of its own date', () => {
    const { app } = simulateDays([100, 100, 100, 100, 100], [], { currency: 'GBP' });

    expect(app.openApp(TODAY).chartCents).toEqual([5000, 6000, 7000, 8000, 9000]);
  });
});

describe('the last step', () => {
  it('starts at the last saved point, not at an interpolated yesterday', () => {
    const { app } = simulateDays([100, 110, 90, null, 105], [0, 1]);

    expect(app.openApp(TODAY).chartCents).toEqual([10_000, 11_000, 10_500]);
  });

  it('covers the full change of an outdated price that was refreshed', () => {
    const { app } = simulateDays([100, null, null, null, 968.88], [3]);

    expect(app.openApp(TODAY).chartCents).toEqual([10_000, 10_000, 10_000, 10_000, 96_888]);
  });

  it('is rebuilt like any day if the last saved point is older than the range', () => {
    const { app } = simulateDays([100], [0]);

    expect(app.openApp('2027-06-01', '1M').history.samples).toHaveLength(31);
  });
});

describe('a correction rewrites the saved days', () => {
  it.each([
    ['condition', { condition: 'built' }, [5000, 5100, 5200, 5300, 5400]],
    ['quantity', { quantity: 2 }, [20_000, 20_400, 20_800, 21_200, 21_600]],
    ['set', { refId: '75192' }, [80_000, 80_100, 80_200, 80_300, 80_400]],
  ])('for another %s', (_field, correction, expectedCents) => {
    const { app, record } = simulateDays([100, 102, 104, 106, 108], [0, 1, 2, 3]);
    Object.assign(record, correction);

    expect(app.openApp(TODAY).chartCents).toEqual(expectedCents);
  });

  it('for a deleted record', () => {
    const { app, record } = simulateDays([100, 100, 100], []);
    app.addItem({ refId: '75192', purchaseDate: FIRST_DATE });
    for (const date of ['2027-01-06', '2027-01-07']) app.openApp(date);
    app.ownedItems = [record];

    expect(app.openApp(TODAY).chartCents).toEqual([10_000, 10_000, 10_000, 10_000, 10_000]);
  });
});

describe('a point saved without a checksum', () => {
  function getFirstValue(copyCount, correction = {}) {
    const { app, record } = simulateDays([100, 100, 100, 100, 100], []);
    const point = { date: FIRST_DATE, valueUsdCents: 9700, investedUsdCents: 0, copyCount };
    app.savedPoints = [addChecksum({ ...point, checksum: null }, [record])];
    Object.assign(record, correction);
    return app.openApp(TODAY).chartCents[0];
  }

  it('is drawn', () => {
    expect(getFirstValue(1)).toBe(9700);
  });

  it('is rebuilt if it counts other copies than the records', () => {
    expect(getFirstValue(2)).toBe(10_000);
  });

  it('is rebuilt after a later correction', () => {
    expect(getFirstValue(1, { condition: 'built' })).toBe(5000);
  });
});

describe('an own value', () => {
  it('counts from the day on which it was set', () => {
    const { app, record } = simulateDays([100, 100, 100, 100, 100], []);
    app.setOwnValue(record, { cents: 15_000, currency: 'USD' }, '2027-01-06');

    expect(app.openApp(TODAY).chartCents).toEqual([10_000, 10_000, 15_000, 15_000, 15_000]);
  });

  it('stays unchanged in its own currency while the rate moves', () => {
    const ownedItem = { ownValue: { cents: 1234, currency: 'GBP' } };
    const { app } = simulateDays([100, 101, 102, 103, 104], [0, 2, 3], {
      currency: 'GBP',
      ownedItem,
    });

    expect(app.openApp(TODAY).chartCents).toEqual([1234, 1234, 1234, 1234, 1234]);
  });
});

describe('the profit over the range', () => {
  it('stays a gain when a sale takes the value to 0', () => {
    const { app, record } = simulateDays([100, 102, 104, 106, 108], [0, 1, 2, 3]);
    record.sale = buildSale({ date: TODAY });

    expect(app.openApp(TODAY).history.profitCents).toBe(600);
  });

  it('stays a loss when a purchase raises the value', () => {
    const { app } = simulateDays([100, 99, 98, 97, 96], [0, 1, 2, 3]);
    app.addItem({ refId: '75192', purchaseDate: TODAY });

    expect(app.openApp(TODAY).history.profitCents).toBe(-400);
  });
});

it('counts the cost as invested from the purchase to the sale', () => {
  const { app } = simulateDays([100, 100, 100, 100, 100], []);
  app.addItem({ purchaseDate: '2027-01-05', sale: buildSale({ date: '2027-01-07' }) });

  const investedCents = app.openApp(TODAY).history.samples.map((sample) => sample.investedCents);

  expect(investedCents).toEqual([5000, 10_000, 10_000, 5000, 5000]);
});

it('starts "All" at the first price of an item without a purchase date', () => {
  const app = new PortfolioSimulator();
  app.publishPrices('2019-03-01', { newPrice: 80 });
  app.publishPrices(TODAY, { newPrice: 100 });
  app.addItem({ purchaseDate: null });

  expect(app.openApp(TODAY).history.samples[0]).toMatchObject({
    date: '2019-03-01',
    valueCents: 8000,
  });
});
