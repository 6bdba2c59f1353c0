import type { Page } from '@playwright/test';

/** Presses `buttonName` and answers the file picker with a path, or with a file made of `text`. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: string | { name: string; text: string | Buffer },
): Promise<void> {
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const fileChooser = await pendingChooser;
  await fileChooser.setFiles(
    typeof file === 'string'
      ? file
      : { name: file.name, mimeType: 'text/plain', buffer: Buffer.from(file.text) },
  );
}

/** Presses `buttonName` and returns the path of the file that the app shares. */
export async function downloadFile(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return (await download).path();
}
