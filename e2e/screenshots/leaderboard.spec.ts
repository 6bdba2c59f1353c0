import { disconnectApi } from '../support/api';
import { loadSampleCollection, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/test';

test('Leaderboard', async ({ page }) => {
  await loadSampleCollection(page);
  await openTab(page, 'Discover');
  await page.getByRole('button', { name: 'Leaderboard' }).click();
  await expect(page.getByText('What will be sent')).toBeVisible();
  await captureScreen(page, 'leaderboard-join', { fullPage: true });

  await disconnectApi(page);
  await page.getByRole('button', { name: 'Join the leaderboard' }).click();
  await expect(page.getByText('No rank yet')).toBeVisible();
  await captureScreen(page, 'leaderboard-failed');

  // The development server's leaderboard has no other entries.
  await page.route(`${API_URL}/leaderboard`, (route) =>
    route.fulfill({ json: { rank: 212, of: 2480, tiedCount: 0 } }),
  );
  await page.route(`${API_URL}/leaderboard/bands`, (route) =>
    route.fulfill({ json: { bandCounts: [310, 590, 480, 760, 205, 98, 31, 6] } }),
  );
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('of 2,480 collectors')).toBeVisible();
  await captureScreen(page, 'leaderboard', { fullPage: true });

  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText('Rank as of')).toBeVisible();
  await captureScreen(page, 'leaderboard-offline');

  await page.getByRole('button', { name: 'Leave the leaderboard' }).click();
  await captureScreen(page, 'leaderboard-leave');
});
