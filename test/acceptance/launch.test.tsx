import { screen } from '@testing-library/react-native';

import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem } from '@test/factories';
import { relaunchApp, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

test('check 1: after "Start empty", Today shows 0, "No sets yet" and the Set of the Day', async () => {
  const app = await createTestApp({ isFreshInstall: true });
  const gain = { percent: 6.2, startDate: '2027-01-01', endDate: '2027-01-08' };
  app.server.setResponse('GET /set-of-day', {
    status: 200,
    body: { date: '2027-01-08', setNumber: '10255', gain },
  });
  await renderApp(app);

  await pressButton('Start empty');

  expect(screen.getByText('$0.00')).toBeOnTheScreen();
  expect(screen.getByText('No sets yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Set of the Day/ })).toHaveTextContent(
    /Assembly Square.*\+6\.2% this week/,
  );
});

test('check 7: offline, the app opens with cached values and the "Prices as of" banner', async () => {
  const app = await createTestApp({ ownedItems: [buildOwnedItem({ quantity: 2 })] });
  app.server.isReachable = false;
  jest.setSystemTime(new Date(2027, 0, 10, 12));

  await relaunchApp(app);

  expect(screen.getByText('Prices as of 8 January')).toBeOnTheScreen();
  expect(screen.getByLabelText('Collection value $500.00')).toBeOnTheScreen();
});
