import { GBP_EXCHANGE, USD_EXCHANGE } from '@test/factories';

import { convertMoney, convertUsd, isRateApproximate } from './exchange';

it('converts at the latest rate without a date', () => {
  expect(convertUsd(10000, GBP_EXCHANGE)).toBe(8000);
});

it('converts at the last rate before a date', () => {
  expect(convertUsd(10000, GBP_EXCHANGE, '2025-12-31')).toBe(5000);
});

it('applies a rate on its own date', () => {
  expect(convertUsd(10000, GBP_EXCHANGE, '2026-01-01')).toBe(8000);
});

it('converts at the earliest rate before any is known', () => {
  expect(convertUsd(10000, GBP_EXCHANGE, '1990-01-01')).toBe(5000);
});

it('converts from another currency into USD', () => {
  expect(convertMoney({ cents: 8000, currency: 'GBP' }, USD_EXCHANGE)).toBe(10000);
});

it('leaves an amount in the target currency unchanged, even without a rate', () => {
  expect(convertMoney({ cents: 4999, currency: 'ILS' }, { currency: 'ILS', fxTable: {} })).toBe(
    4999,
  );
});

it('returns null if a rate is missing', () => {
  expect(convertMoney({ cents: 4999, currency: 'ILS' }, USD_EXCHANGE)).toBeNull();
});

it('rounds an exact half cent up where floating-point multiplication rounds it down', () => {
  const fxTable = { CAD: { dates: ['2027-01-08'], microsPerUsd: [1_005_000] } };

  expect(convertUsd(100, { currency: 'CAD', fxTable })).toBe(101);
});

it.each([
  ['USD', GBP_EXCHANGE, '2019-12-31', true],
  ['GBP', USD_EXCHANGE, '2019-12-31', true],
  ['USD', GBP_EXCHANGE, '2020-01-01', false],
  ['GBP', GBP_EXCHANGE, '2019-12-31', false],
])(
  'is approximate only between currencies before the first rate (%#)',
  (currency, exchange, date, expected) => {
    expect(isRateApproximate(currency, exchange, date)).toBe(expected);
  },
);
