import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '@test/createTestApp';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

async function renderInLocale(currencyCode: string) {
  const app = await createTestApp({ isFreshInstall: true });
  app.services.getLocales.mockReturnValue([{ currencyCode }]);
  await renderApp(app);
}

test('the currency of the device is the default', async () => {
  await renderInLocale('GBP');

  await pressButton('Start empty');

  expect(screen.getByText('£0.00')).toBeOnTheScreen();
});

test('a chosen currency replaces the default', async () => {
  await renderInLocale('GBP');

  await pressButton('Currency · British pound');
  fireEvent.press(screen.getByRole('radio', { name: /US dollar/ }));
  await pressButton('Start empty');

  expect(screen.getByText('$0.00')).toBeOnTheScreen();
});

test('without a connection, onboarding completes and says that the catalog is missing', async () => {
  const app = await createTestApp({ isFreshInstall: true });
  app.server.isReachable = false;
  await renderApp(app);

  await pressButton('Start empty');

  expect(screen.getByText('No sets yet')).toBeOnTheScreen();
  expect(screen.getByText(/The catalogue will download/)).toBeOnTheScreen();
});

test.each([
  ['Import', '/import'],
  ['Restore a backup', '/restore'],
])('"%s" opens %s', async (buttonName, expectedPath) => {
  await renderApp(await createTestApp({ isFreshInstall: true }));

  await pressButton(buttonName);

  expect(screen).toHavePathname(expectedPath);
});

test('a link to onboarding opens Today once it is complete', async () => {
  await renderApp(await createTestApp(), '/onboarding');

  expect(screen.getByText('No sets yet')).toBeOnTheScreen();
});
