import { screen } from '@testing-library/react-native';

import { createTestApp } from '@test/createTestApp';
import { renderApp } from '@test/renderApp';
import { seedStreak } from '@test/seedStreak';
import { pressButton } from '@test/userActions';

test('check 12: a streak of 3 that was last extended 2 days ago shows 1, and the best stays 3', async () => {
  const app = await createTestApp();
  await seedStreak(app, { current: 3, best: 3, lastOpenDate: '2027-01-06' });

  await renderApp(app);
  await pressButton('1-day streak. Achievements');

  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  expect(screen.getByText('Best 3')).toBeOnTheScreen();
});
