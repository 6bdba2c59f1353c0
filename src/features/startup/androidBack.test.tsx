import { screen } from 'expo-router/testing-library';

import { createTestApp } from '@test/createTestApp';
import { mockAndroidBackButton } from '@test/device';
import { buildOwnedItem } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';
import { waitUntilIdle } from '@test/waitUntilIdle';

afterEach(() => jest.restoreAllMocks());

async function openOnAndroid(url: string) {
  const pressBack = mockAndroidBackButton();
  const app = await createTestApp({ ownedItems: [buildOwnedItem()] });
  await renderApp(app, url);
  return { app, pressBack };
}

it('ends selection mode and stays on Collection', async () => {
  const { pressBack } = await openOnAndroid('/collection');
  await pressButton('Select');

  pressBack();

  expect(screen.getByRole('header', { name: 'Collection' })).toBeOnTheScreen();
});

it('returns to the first step of an import', async () => {
  const { app, pressBack } = await openOnAndroid('/import');
  jest.spyOn(app.services.files, 'pickFile').mockRejectedValue(new Error('Unreadable file'));
  await pressButton(/^Choose/);

  pressBack();

  expect(screen.getByRole('radio', { name: /Brickset/ })).toBeOnTheScreen();
});

it('asks before it leaves a changed form', async () => {
  const { pressBack } = await openOnAndroid('/item/add?kind=set&refId=10255');
  await fillField('Price paid', '50');

  pressBack();
  await waitUntilIdle();

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});
