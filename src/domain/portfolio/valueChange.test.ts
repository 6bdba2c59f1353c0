import { buildSale } from '@test/factories';
import { PortfolioSimulator } from '@test/PortfolioSimulator';

import { rankMovers } from './valueChange';

const NO_CHANGE = { prices: 0, exchangeRate: 0, bought: 0, sold: 0, revalued: 0 };
const ESTIMATE = { newPriceBasis: 'model', newPriceDate: null };

/** An app that was opened on 7 January, with one sealed set worth $100. */
function openOnFirstDay({ currency = 'USD', listing = {}, ownedItem = {} } = {}) {
  const app = new PortfolioSimulator(currency);
  app.publishRate('2027-01-06', 'GBP', 800_000);
  app.publishPrices('2027-01-07', {
    newPrice: 100,
    usedPrice: 70,
    newPriceSource: 'marketA',
    ...listing,
  });
  const record = app.addItem(ownedItem);
  app.openApp('2027-01-07');
  return { app, record };
}

describe('across time zones', () => {
  it('shows the move on the morning after a purchase in Sydney, a day ahead of the catalog', () => {
    const app = new PortfolioSimulator();
    app.publishPrices('2027-01-06', { newPrice: 100 });
    app.addItem({ purchaseDate: '2027-01-07' });
    app.openApp('2027-01-07');
    app.publishPrices('2027-01-07', { newPrice: 95 });

    expect(app.openApp('2027-01-08').change.centsByCause).toEqual({ ...NO_CHANGE, prices: -500 });
  });

  it('counts a move synced in the evening in Los Angeles once, not again the next morning', () => {
    const { app } = openOnFirstDay();
    app.publishPrices('2027-01-09', { newPrice: 94.44 });

    const changes = ['2027-01-08', '2027-01-09'].map((today) => app.openApp(today).change);

    expect(changes.map(({ centsByCause }) => centsByCause.prices)).toEqual([-556, 0]);
  });
});

describe('prices', () => {
  it('cover every day since the last saved point', () => {
    const { app } = openOnFirstDay();
    app.publishPrices('2027-01-08', { newPrice: 110 });
    app.publishPrices('2027-01-09', { newPrice: 108 });

    expect(app.openApp('2027-01-09').change).toMatchObject({
      startDate: '2027-01-07',
      centsByCause: { prices: 800 },
    });
  });

  it('include the full change of a refreshed price, regardless of its date on the server', () => {
    const { app } = openOnFirstDay({ listing: { newPriceDate: '2025-02-22' } });
    app.publishPrices('2027-01-08', {
      newPrice: 675.6,
      previousNewPrice: 670,
      changedOn: '2027-01-02',
    });

    expect(app.openApp('2027-01-08').change.centsByCause.prices).toBe(57_560);
  });

  it("start from the server's previous price without an earlier point", () => {
    const app = new PortfolioSimulator();
    app.publishPrices('2027-01-08', {
      newPrice: 110,
      previousNewPrice: 100,
      changedOn: '2027-01-08',
    });
    app.addItem({ purchaseDate: null, quantity: 3 });

    expect(app.openApp('2027-01-08').change.centsByCause).toEqual({ ...NO_CHANGE, prices: 3000 });
  });

  it('ignore a previous price from before the cached version', () => {
    const app = new PortfolioSimulator();
    app.publishPrices('2027-01-08', {
      newPrice: 110,
      previousNewPrice: 100,
      changedOn: '2027-01-07',
    });
    app.addItem();

    expect(app.openApp('2027-01-08').change.centsByCause).toEqual(NO_CHANGE);
  });

  it('have a percentage of the copies held throughout', () => {
    const { app } = openOnFirstDay();
    app.publishPrices('2027-01-08', { newPrice: 125 });
    app.addItem({ purchaseDate: '2027-01-08', quantity: 9 });

    expect(app.openApp('2027-01-08').change.percent).toBe(25);
  });
});

describe('changes that are not profit', () => {
  it("count a purchase at today's value", () => {
    const { app } = openOnFirstDay();
    app.publishPrices('2027-01-08', { newPrice: 110 });
    app.addItem({ purchaseDate: '2027-01-08', quantity: 2 });

    expect(app.openApp('2027-01-08').change.centsByCause).toEqual({
      ...NO_CHANGE,
      prices: 1000,
      bought: 22_000,
    });
  });

  it('count a sale at the baseline value of the copy', () => {
    const { app, record } = openOnFirstDay();
    app.publishPrices('2027-01-08', { newPrice: 110 });
    record.sale = buildSale({ date: '2027-01-08' });

    expect(app.openApp('2027-01-08').change.centsByCause).toEqual({ ...NO_CHANGE, sold: -10_000 });
  });

  it("count a rate that arrives a day after its date as today's exchange rate change", () => {
    const { app } = openOnFirstDay({ currency: 'GBP' });
    app.publishRate('2027-01-07', 'GBP', 750_000);
    app.publishPrices('2027-01-08', { newPrice: 120 });

    expect(app.openApp('2027-01-08').change.centsByCause).toEqual({
      ...NO_CHANGE,
      prices: 1500,
      exchangeRate: -500,
    });
  });

  it.each([
    ['a change of source', {}, { newPriceSource: 'auctions' }, 3000],
    ['an estimate that became a market price', ESTIMATE, { newPriceBasis: 'market' }, 3000],
    ['a new estimate', ESTIMATE, ESTIMATE, 3000],
    ['a first price', { newPrice: null }, {}, 13_000],
  ])('count %s as revalued', (_name, listing, update, revalued) => {
    const { app } = openOnFirstDay({ listing });
    app.publishPrices('2027-01-08', { newPrice: 130, ...update });

    expect(app.openApp('2027-01-08').change.centsByCause).toEqual({ ...NO_CHANGE, revalued });
  });

  it('count a new own value as revalued', () => {
    const { app, record } = openOnFirstDay();
    app.setOwnValue(record, { cents: 15_000, currency: 'USD' }, '2027-01-08');

    expect(app.openApp('2027-01-08').change.centsByCause).toEqual({ ...NO_CHANGE, revalued: 5000 });
  });

  it('ignore the market for a record with an own value', () => {
    const { app } = openOnFirstDay({ ownedItem: { ownValue: { cents: 500, currency: 'USD' } } });
    app.publishPrices('2027-01-08', { newPrice: 130 });

    expect(app.openApp('2027-01-08').change.centsByCause).toEqual(NO_CHANGE);
  });

  it('ignore a corrected condition', () => {
    const { app, record } = openOnFirstDay();
    record.condition = 'built';

    expect(app.openApp('2027-01-08').change).toMatchObject({
      startCents: 7000,
      centsByCause: NO_CHANGE,
    });
  });
});

describe('moves', () => {
  it('merge the records of one item and condition', () => {
    const { app } = openOnFirstDay();
    app.addItem({ quantity: 2 });
    app.publishPrices('2027-01-08', { newPrice: 125 });

    expect(app.openApp('2027-01-08').change.moves).toMatchObject([
      { quantity: 3, valueCents: 37_500, changeCents: 7500, percent: 25 },
    ]);
  });

  it('rank a set once, by its largest absolute percent change', () => {
    const { app } = openOnFirstDay();
    app.addItem({ condition: 'built' });
    app.publishPrices('2027-01-08', { newPrice: 125, usedPrice: 35 });

    const movers = rankMovers(app.openApp('2027-01-08').change.moves);

    expect(movers).toMatchObject([{ condition: 'built', percent: -50 }]);
  });
});
