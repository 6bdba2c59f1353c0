import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { storedSettings } from '@/db/repositories/settings';
import { createTestApp } from '@test/createTestApp';
import { renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

async function openCredits(credit: { url: string | null; isSimulated: boolean }) {
  const app = await createTestApp();
  app.server.credits = [{ name: 'Brick Market', notice: 'Prices of past sales.', ...credit }];
  app.server.publish({});
  await renderApp(app, '/settings');
  await pressButton('Data sources');
}

it('stores the chosen appearance', async () => {
  const app = await createTestApp();
  await renderApp(app, '/settings');

  await pressButton('Appearance');
  await pressControl('radio', 'Dark');

  expect(await storedSettings.read(app.connection)).toMatchObject({ appearance: 'dark' });
});

it('warns when the chosen currency has no exchange rate', async () => {
  await renderApp(await createTestApp(), '/settings');

  await pressButton('Currency');
  await pressControl('radio', 'Israeli shekel');

  expect(screen.getByText(/no ILS exchange rate yet/)).toBeOnTheScreen();
});

it('marks a simulated data source', async () => {
  await openCredits({ url: null, isSimulated: true });

  expect(screen.getByText('Simulated')).toBeOnTheScreen();
});

it('opens the site of a data source', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openCredits({ url: 'https://market.test', isSimulated: false });

  await pressControl('link', 'Brick Market');

  expect(openUrl).toHaveBeenCalledWith('https://market.test');
});
