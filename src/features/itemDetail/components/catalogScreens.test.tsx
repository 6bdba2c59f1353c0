import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '@test/createTestApp';
import { renderApp } from '@test/renderApp';
import { waitUntilIdle } from '@test/waitUntilIdle';

async function enterQuery(query) {
  fireEvent.changeText(screen.getByPlaceholderText(/^Name, number/), query);
  await waitUntilIdle();
}

describe('during the first download', () => {
  async function renderDownloadingApp(url) {
    const app = await createTestApp({ isFreshInstall: true });
    app.server.addHandler(() => new Promise(() => {}));
    await renderApp(app, url);
  }

  test.each(['/set/10255', '/minifig/fig-014655'])('%s is loading, not unknown', async (url) => {
    await renderDownloadingApp(url);

    expect(screen.getAllByLabelText('Loading')).not.toHaveLength(0);
  });

  test('a search is loading, not without matches', async () => {
    await renderDownloadingApp('/search');

    await enterQuery('10255');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });
});
