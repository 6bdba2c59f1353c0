import { buildHolding, buildSale, GBP_EXCHANGE, USD_EXCHANGE } from '@test/factories';

import { valuePortfolio } from './portfolio';
import { buildPortfolioHistory } from './portfolioHistory';
import { toEpochDay } from '../calendar/dates';

/** The daily samples of a set that rose from $100 on 6 January to $120 on 8 January. */
function listSamples({
  ownedItem = {},
  listing = {},
  savedPoints = [],
  exchange = USD_EXCHANGE,
  startDate = '2027-01-06',
  today = '2027-01-08',
}) {
  const holding = buildHolding(ownedItem, { newPrice: 120, ...listing });
  const portfolio = valuePortfolio([holding], exchange);
  const history = {
    days: ['2027-01-06', '2027-01-07'].map(toEpochDay),
    new: [10000, null],
    used: [null, 19000],
  };
  return buildPortfolioHistory({
    portfolio,
    historiesBySetNumber: new Map([['10255', history]]),
    savedPoints,
    exchange,
    startDate,
    today,
  });
}

function listValues(options) {
  return listSamples(options).map((sample) => sample.valueCents);
}

const SAVED_POINT = { date: '2027-01-07', valueUsdCents: 11700, investedUsdCents: 0, copyCount: 1 };

it('rebuilds days without a saved point from price history', () => {
  expect(listValues({})).toEqual([10000, 11000, 12000]);
});

it('takes the first known price for the days before it', () => {
  expect(listValues({ ownedItem: { condition: 'built' } })).toEqual([19000, 19000, 20000]);
});

it('holds a price constant before its history and after it', () => {
  expect(listValues({ startDate: '2027-01-04', today: '2027-01-10' })).toEqual([
    10000, 10000, 10000, 11000, 12000, 12000, 12000,
  ]);
});

it('interpolates the first day of a range that starts between two prices', () => {
  expect(listValues({ startDate: '2027-01-07' })).toEqual([11000, 12000]);
});

it('stays at 0 while the price of a sold item keeps rising', () => {
  const sale = buildSale({ date: '2027-01-07' });

  expect(listValues({ ownedItem: { sale }, today: '2027-01-10' })).toEqual([10000, 0, 0, 0, 0]);
});

it('counts an item from its purchase date', () => {
  expect(listValues({ ownedItem: { purchaseDate: '2027-01-07' } })).toEqual([0, 11000, 12000]);
});

it('counts a sold item until its sale date', () => {
  const sale = buildSale({ date: '2027-01-07' });

  expect(listValues({ ownedItem: { sale } })).toEqual([10000, 0, 0]);
});

it('counts the cost as invested from the purchase to the sale', () => {
  const sale = buildSale({ date: '2027-01-08' });

  const samples = listSamples({ ownedItem: { purchaseDate: '2027-01-07', sale } });

  expect(samples.map((sample) => sample.investedCents)).toEqual([0, 5000, 0]);
});

it("counts an estimated price at today's amount on every day", () => {
  const listing = { newPriceBasis: 'model', newPriceDate: null };

  expect(listValues({ listing })).toEqual([12000, 12000, 12000]);
});

it('takes the saved point of a day', () => {
  expect(listValues({ savedPoints: [SAVED_POINT] })).toEqual([10000, 11700, 12000]);
});

it('rebuilds a day whose saved point lacks a backdated copy', () => {
  expect(listValues({ ownedItem: { quantity: 2 }, savedPoints: [SAVED_POINT] })).toEqual([
    20000, 22000, 24000,
  ]);
});

it('converts each day at its own rate', () => {
  const fxTable = {
    GBP: { dates: ['2027-01-06', '2027-01-08'], microsPerUsd: [500_000, 800_000] },
  };

  expect(listValues({ exchange: { ...GBP_EXCHANGE, fxTable } })).toEqual([5000, 5500, 9600]);
});
