import type { APIRequestContext } from '@playwright/test';

import type { ApiSchemas } from '@/api/types';

import { loadSampleCollection, openTab } from './support/app';
import { API_URL } from './support/environment';
import { expect, test } from './support/test';

async function fetchEntryCount(request: APIRequestContext): Promise<number> {
  const response = await request.get(`${API_URL}/leaderboard/bands`);
  const { bandCounts }: ApiSchemas['LeaderboardBands'] = await response.json();
  return bandCounts.reduce((sum, count) => sum + count);
}

test('joining the leaderboard sends three fields and shows the rank; leaving removes the entry', async ({
  page,
  request,
}) => {
  await loadSampleCollection(page);
  await openTab(page, 'Discover');
  await page.getByRole('button', { name: 'Leaderboard' }).click();
  const otherEntryCount = await fetchEntryCount(request);

  const pendingResponse = page.waitForResponse(`${API_URL}/leaderboard`);
  await page.getByRole('button', { name: 'Join the leaderboard' }).click();
  const response = await pendingResponse;
  const { rank }: ApiSchemas['LeaderboardRank'] = await response.json();

  expect(response.request().postDataJSON()).toEqual({
    anonId: expect.any(String),
    setCount: 28,
    valueBand: expect.any(Number),
  });
  await expect(page.getByText(`#${rank}`, { exact: true })).toBeVisible();
  expect(await fetchEntryCount(request)).toBe(otherEntryCount + 1);

  await page.getByRole('button', { name: 'Leave the leaderboard' }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(page.getByText('Your leaderboard entry has been removed.')).toBeVisible();
  expect(await fetchEntryCount(request)).toBe(otherEntryCount);
});
