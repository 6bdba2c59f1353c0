import { getDefaultCurrency } from './getDefaultCurrency';

test('takes the first supported currency among the locales', () => {
  const locales = [{ currencyCode: 'CHF' }, { currencyCode: 'EUR' }, { currencyCode: 'GBP' }];

  expect(getDefaultCurrency(locales)).toBe('EUR');
});

test('falls back to US dollars', () => {
  expect(getDefaultCurrency([{ currencyCode: 'JPY' }, { currencyCode: null }])).toBe('USD');
});
