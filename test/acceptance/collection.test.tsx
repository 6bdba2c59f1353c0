import { screen } from '@testing-library/react-native';

import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressControl } from '@test/userActions';

test('check 3: after a switch to GBP, values are in pounds and retail is the native price', async () => {
  await renderApp(await createTestApp({ ownedItems: [buildOwnedItem()] }), '/settings');

  await pressButton('Currency');
  await pressControl('radio', 'British pound');
  await pressButton('Back');

  expect(screen.getByLabelText('Collection value £200.00')).toBeOnTheScreen();
  expect(screen.queryAllByText(/\$/)).toHaveLength(0);

  await pressControl('tab', 'Collection');
  expect(screen.getByRole('button', { name: 'Assembly Square' })).toHaveTextContent(
    /£200\.00\+£160\.00/,
  );
  expect(screen.queryAllByText(/\$/)).toHaveLength(0);

  await pressButton('Assembly Square');
  expect(screen.getByText('Used £160.00 · Retail £259.99')).toBeOnTheScreen();
  expect(screen.getByText(/^Paid \$50\.00 \(£40\.00\)/)).toBeOnTheScreen();
});

test('check 4: a set bought at 50 and sold at 120 with fees of 10 realises 60, under Sold', async () => {
  const ownedItem = buildOwnedItem({ purchasePrice: { cents: 5000, currency: 'USD' } });
  await renderApp(await createTestApp({ ownedItems: [ownedItem] }), '/collection');

  await pressButton('Assembly Square');
  await pressButton('Mark sold');
  await fillField('Sale price', '120');
  await fillField('Fees', '10');
  expect(screen.getByText('+$60.00')).toBeOnTheScreen();

  await pressButton('Mark as sold');
  await pressButton('Back');
  expect(screen.queryByText('Assembly Square')).not.toBeOnTheScreen();

  await pressButton('See your sales');
  expect(screen.getByText('Realised profit')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Assembly Square' })).toHaveTextContent(/\+\$60\.00/);
});
