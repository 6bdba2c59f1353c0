import { completeOnboarding, getVisibleText, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { downloadFile } from '../support/files';
import { setStandInState } from '../support/standIns';
import { expect, test } from '../support/test';

const FAULTS_BY_STATE = { skeleton: 'pendingRead', 'read-error': 'readFailure' } as const;
const PATHS_BY_SCREEN = {
  achievements: '/achievements',
  'what-changed': '/what-changed',
  'set-detail': '/set/10255',
  'minifig-detail': '/minifig/fig-014655',
  'item-add': '/item/add?kind=set&refId=10255',
};

for (const [stateName, databaseFault] of Object.entries(FAULTS_BY_STATE)) {
  test(`${stateName} of each screen`, async ({ page }) => {
    async function captureState(screenName: string): Promise<void> {
      const placeholder =
        stateName === 'skeleton'
          ? page.getByLabel('Loading')
          : page.getByText('Something went wrong');
      await expect(placeholder.filter({ visible: true }).first()).toBeVisible();
      await captureScreen(page, `${screenName}-${stateName}`);
    }

    async function captureFromHeader(buttonName: string): Promise<void> {
      await page.getByRole('button', { name: buttonName }).click();
      await captureState(buttonName.toLowerCase());
      await page.getByRole('button', { name: 'Back' }).click();
    }

    await completeOnboarding(page);
    await setStandInState(page, { databaseFault });
    await page.reload();
    await captureState('today');
    await openTab(page, 'Collection');
    await captureState('collection');
    await page.getByRole('tab', { name: 'Minifigures' }).click();
    await captureState('minifigs');
    await captureFromHeader('Insights');
    await openTab(page, 'Wishlists');
    await captureState('wishlists');
    await openTab(page, 'Discover');
    await captureState('discover');
    await captureFromHeader('Leaderboard');
    await getVisibleText(page, 'Search sets').click();
    await page.getByRole('textbox').fill('castle');
    await captureState('search');

    for (const [screenName, path] of Object.entries(PATHS_BY_SCREEN)) {
      await page.goto(path);
      await captureState(screenName);
    }
  });
}

test('a database that fails to open', async ({ page }) => {
  await page.goto('/');
  await setStandInState(page, { databaseFault: 'openFailure' });
  await page.reload();
  await expect(page.getByText('Your collection couldn’t be opened')).toBeVisible();
  await captureScreen(page, 'startup-error');
});

test('a failed start with readable records', async ({ page }) => {
  await completeOnboarding(page);
  await setStandInState(page, { databaseFault: 'attachFailure' });
  await page.reload();
  await downloadFile(page, 'Export a backup');
  await captureScreen(page, 'startup-error-backup');
});
