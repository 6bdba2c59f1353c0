import { completeOnboarding } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

test('first launch', async ({ page }) => {
  await completeOnboarding(page);
  await captureScreen(page, 'first-launch', { fullPage: true });
});
