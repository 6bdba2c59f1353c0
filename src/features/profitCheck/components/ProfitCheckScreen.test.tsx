import { screen } from '@testing-library/react-native';

import { createTestApp } from '@test/createTestApp';
import { relaunchApp, renderApp } from '@test/renderApp';
import { ASSEMBLY_SQUARE, FALCON } from '@test/scannerFixtures';
import { fillField, pressButton, pressControl } from '@test/userActions';

const SET_URL = '/profit-check?setNumber=10255';

/** 10255 sells for $250 new and $200 used, and is predicted at $275 and $200. */
async function openProfitChecker(url = SET_URL) {
  const app = await createTestApp({ sets: [ASSEMBLY_SQUARE, { ...FALCON, newPrice: 700 }] });
  await renderApp(app, url);
  return app;
}

test('the margins and the break-even price follow the price, the costs and the fee', async () => {
  await openProfitChecker();

  await fillField('Asking price', '170');
  await fillField('Extra costs', '10');
  await fillField('Selling fee', '10');

  // Each margin is in the summary and in the breakdown.
  expect(screen.getAllByText('+$45.00')).toHaveLength(2);
  expect(screen.getAllByText('+$68')).toHaveLength(2);
  expect(screen.getByText('$200.00')).toBeOnTheScreen();
});

test.each([
  ['', 'BUY'],
  ['0.01', 'WATCH'],
])('at 220 with extra costs of "%s" the verdict is %s', async (extraCosts, expectedVerdict) => {
  await openProfitChecker();

  await fillField('Asking price', '220');
  await fillField('Extra costs', extraCosts);

  expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
});

test('the selling fee turns a predicted gain into a PASS', async () => {
  await openProfitChecker();

  await fillField('Asking price', '220');
  await fillField('Selling fee', '25');

  expect(screen.getByText('PASS')).toBeOnTheScreen();
  expect(screen.getByText(/lose \$14 in two years, after fees/)).toBeOnTheScreen();
});

test('before a price is typed, the buy limit is that of the condition', async () => {
  await openProfitChecker();

  await pressControl('tab', 'Built');

  expect(screen.getByText(/It’s a BUY up to \$160\./)).toBeOnTheScreen();
});

test('a built copy is compared with the used market price', async () => {
  await openProfitChecker();

  await pressControl('tab', 'Built');
  await fillField('Asking price', '220');

  expect(screen.getByText(/The market sells it for less: \$200\.00/)).toBeOnTheScreen();
});

test('the selling fee is remembered after a restart', async () => {
  const app = await openProfitChecker();
  await fillField('Selling fee', '12,9');
  screen.unmount();

  await relaunchApp(app, SET_URL);

  expect(screen.getByLabelText('Selling fee')).toHaveDisplayValue('12.9');
});

test('"I bought it" opens the add form with the total cost and the condition', async () => {
  await openProfitChecker();
  await pressControl('tab', 'Opened');
  await fillField('Asking price', '170');
  await fillField('Extra costs', '9.50');

  await pressButton('I bought it');

  expect(screen.getByLabelText('Price paid')).toHaveDisplayValue('179.50');
  expect(screen.getByRole('tab', { name: 'Opened' })).toBeSelected();
});

test('"I bought it" asks for a missing price', async () => {
  await openProfitChecker();

  await pressButton('I bought it');

  expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
});

test.each(['/profit-check', '/profit-check?setNumber=99999'])(
  '%s starts with a search for the set',
  async (url) => {
    await openProfitChecker(url);

    await fillField('Set name or number', 'falcon');
    await pressButton(/Millennium Falcon/);

    expect(screen.getByText('Live price · $700.00')).toBeOnTheScreen();
  },
);

test('choosing another set keeps the asking price', async () => {
  await openProfitChecker();
  await fillField('Asking price', '170');

  await pressButton('Choose another set');
  await fillField('Set name or number', 'falcon');
  await pressButton(/Millennium Falcon/);

  expect(screen.getByLabelText('Asking price')).toHaveDisplayValue('170');
});

test('a set with low data has a breakdown without a 2-year column', async () => {
  await renderApp(await createTestApp({ sets: [{ ...ASSEMBLY_SQUARE, confidence: 10 }] }), SET_URL);

  await fillField('Asking price', '170');

  expect(screen.getAllByText('−$170.00')).toHaveLength(1);
});
