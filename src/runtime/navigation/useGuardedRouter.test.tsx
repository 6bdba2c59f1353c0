import { fireEvent, screen } from 'expo-router/testing-library';

import { blockDatabase } from '@test/blockDatabase';
import { createTestApp } from '@test/createTestApp';
import { renderApp } from '@test/renderApp';
import { createInvestorApp } from '@test/subscription';
import { openRoute, pressButton } from '@test/userActions';

test('a save that ends after its form was closed leaves the next screen open', async () => {
  const app = await createTestApp();
  await renderApp(app, '/set/10255');
  await pressButton('Add to collection');
  const unblockDatabase = blockDatabase(app);
  await pressButton('Save');
  await pressButton('Close');

  await unblockDatabase();

  expect(screen).toHavePathname('/set/10255');
});

test('a save that ends after the upgrade screen was closed leaves the next screen open', async () => {
  const app = await createInvestorApp({ settings: { analystMode: false } });
  await renderApp(app, '/set/10255');
  await openRoute('/upgrade');
  const unblockDatabase = blockDatabase(app);
  await pressButton('Turn on analyst mode');
  await pressButton('Close');

  await unblockDatabase();

  expect(screen).toHavePathname('/set/10255');
});

test('a double tap pushes one screen', async () => {
  await renderApp(await createTestApp(), '/set/10255');
  const button = screen.getByRole('button', { name: 'Profit check' });
  fireEvent.press(button);
  fireEvent.press(button);

  await pressButton('Back');

  expect(screen).toHavePathname('/set/10255');
});

test('a double tap on Back pops one screen', async () => {
  await renderApp(await createTestApp(), '/set/10255');
  await pressButton('Profit check');
  const button = screen.getByRole('button', { name: 'Back' });

  fireEvent.press(button);
  fireEvent.press(button);

  expect(screen).toHavePathname('/set/10255');
});
