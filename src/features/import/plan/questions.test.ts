import { readLines, readPurchaseRows, readXmlItems } from '@test/importFiles';

import { getDefaultAnswers, listQuestions, resolvePurchase } from './questions';

function listQuestionNames(file, answers = {}) {
  return listQuestions(file, { ...getDefaultAnswers(file, 'USD'), ...answers }).map(
    ({ name }) => name,
  );
}

function resolveRow(row, answers = {}) {
  const file = readPurchaseRows(row);
  return resolvePurchase(
    file.entries[0],
    { ...getDefaultAnswers(file, 'USD'), ...answers },
    '2027-01-08',
  );
}

describe('listQuestions', () => {
  it('asks nothing of a file that states everything', () => {
    expect(listQuestionNames(readPurchaseRows('10255-1,€45.00,New,25/12/2024,'))).toEqual([]);
  });

  it.each([
    ['unstatedCondition', '10255-1,€45.00,,,'],
    ['dollarCurrency', '10255-1,$45.00,New,,'],
    ['missingCurrency', '10255-1,45.00,New,,'],
    ['zeroPrice', '10255-1,$0.00,New,,'],
    ['dateOrder', '10255-1,,New,04/08/2025,'],
  ])('asks about %s once for two rows', (expectedName, row) => {
    expect(listQuestionNames(readPurchaseRows(row, row))).toEqual([expectedName]);
  });

  it('asks about the copies that Brickset counts as new', () => {
    const file = readLines('brickset', 'Number,Qty owned,Qty owned new', '10255-1,1,1');

    expect(listQuestionNames(file)).toEqual(['markedNewCondition']);
  });

  it.each([
    ['wishlist', ['destination', 'missingCurrency']],
    ['collection', ['destination', 'unstatedCondition']],
  ])('asks only what matters for a wanted list sent to the %s', (destination, expectedNames) => {
    const file = readXmlItems({ ITEMTYPE: 'S', ITEMID: '10255-1', MAXPRICE: '200.0000' });

    expect(listQuestionNames(file, { destination })).toEqual(expectedNames);
  });
});

describe('getDefaultAnswers', () => {
  it.each([
    ['AUD', 'AUD'],
    ['GBP', 'USD'],
  ])('suggests to a user of %s that $ is %s', (userCurrency, expected) => {
    const answers = getDefaultAnswers(readPurchaseRows('10255-1,$45.00,New,,'), userCurrency);

    expect(answers.dollarCurrency).toBe(expected);
  });

  it('suggests that a BrickLink cost of 0 is unknown', () => {
    const file = readXmlItems({ ITEMTYPE: 'S', ITEMID: '10255-1', QTY: '1', MYCOST: '0.0000' });

    expect(getDefaultAnswers(file, 'USD').zeroPrice).toBe('unknown');
  });
});

describe('resolvePurchase', () => {
  it('fills what the row leaves open from the answers', () => {
    const answers = { dollarCurrency: 'CAD', unstatedCondition: 'opened', dateOrder: 'dayFirst' };

    expect(resolveRow('10255-1,$45.00,,04/08/2025,', answers).purchase).toMatchObject({
      purchasePrice: { cents: 4500, currency: 'CAD' },
      condition: 'opened',
      purchaseDate: '2025-08-04',
    });
  });

  it('lets no answer override what the row states', () => {
    const answers = {
      missingCurrency: 'CAD',
      unstatedCondition: 'opened',
      dateOrder: 'monthFirst',
    };

    expect(resolveRow('10255-1,£45.00,New,25/12/2024,', answers).purchase).toMatchObject({
      purchasePrice: { cents: 4500, currency: 'GBP' },
      condition: 'sealed',
      purchaseDate: '2024-12-25',
    });
  });

  it('drops a purchase date in the future with a warning', () => {
    expect(resolveRow('10255-1,,New,2027-01-09,')).toMatchObject({
      purchase: { purchaseDate: null },
      warnings: [{ code: 'futureDate' }],
    });
  });
});
