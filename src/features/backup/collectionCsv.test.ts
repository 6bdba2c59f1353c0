import Papa from 'papaparse';

import { valueHolding } from '@/domain/portfolio/portfolio';
import { buildCatalogSet, buildOwnedItem, USD_EXCHANGE } from '@test/factories';

import { buildCollectionCsv } from './collectionCsv';

function exportRow(itemFields, catalogItem = buildCatalogSet({ newPrice: 250 })) {
  const holding = valueHolding(
    { ownedItem: buildOwnedItem(itemFields), catalogItem },
    USD_EXCHANGE,
  );
  return Papa.parse(buildCollectionCsv([holding], 'USD'), { header: true }).data[0];
}

describe('buildCollectionCsv', () => {
  it('gives the price per copy, and the value and profit of the whole record', () => {
    expect(
      exportRow({ quantity: 2, purchasePrice: { cents: 19999, currency: 'USD' } }),
    ).toMatchObject({
      'Catalogue number': '10255',
      'Price paid each': '199.99',
      'Current value (USD)': '500',
      'Value as of': '2027-01-08',
      'Profit (USD)': '100.02',
    });
  });

  it('gives a sold record its realised profit and no current value', () => {
    const sale = { priceCents: 12000, feesCents: 1000, currency: 'USD', date: '2026-12-01' };

    expect(exportRow({ sale })).toMatchObject({ 'Current value (USD)': '', 'Profit (USD)': '60' });
  });

  it('leaves an unknown price and profit blank', () => {
    expect(exportRow({ purchasePrice: null })).toMatchObject({
      'Price paid each': '',
      'Profit (USD)': '',
    });
  });

  it('writes a loss as a number', () => {
    expect(exportRow({ purchasePrice: { cents: 30000, currency: 'USD' } })['Profit (USD)']).toBe(
      '-50',
    );
  });

  it('exports a record that the catalog lacks', () => {
    expect(exportRow({ refId: '620-3' }, null)).toMatchObject({
      'Catalogue number': '620-3',
      Name: '',
    });
  });

  it.each(['=1+1', '+1 spare', '-1 piece', '@Ann', ' =1+1', '=1+1\nsecond line'])(
    'keeps the note %j from running as a formula',
    (notes) => {
      expect(exportRow({ notes }).Notes).toBe(`'${notes}`);
    },
  );
});
