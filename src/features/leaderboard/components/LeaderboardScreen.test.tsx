import { screen } from '@testing-library/react-native';

import { advanceToNextDay } from '@test/advanceToNextDay';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem } from '@test/factories';
import { FakeLeaderboard } from '@test/fakes/leaderboard';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

/** The collection is three copies worth $750 in all. */
async function renderLeaderboard() {
  const app = await createTestApp({ ownedItems: [buildOwnedItem({ quantity: 3 })] });
  const leaderboard = new FakeLeaderboard(app.server);
  await renderApp(app, '/discover');
  await pressButton('Leaderboard');
  return { server: app.server, leaderboard };
}

describe('the Leaderboard', () => {
  it('shows the values that it would send, and sends none', async () => {
    const { leaderboard } = await renderLeaderboard();

    expect(screen.getByText('3 sets')).toBeOnTheScreen();
    expect(screen.getByText('$500 to $1,000 (USD)')).toBeOnTheScreen();
    expect(leaderboard.entries).toEqual([]);
  });

  it('shows the rank and the histogram after joining', async () => {
    await renderLeaderboard();

    await pressButton('Join the leaderboard');

    expect(screen.getByText('#42')).toBeOnTheScreen();
    expect(screen.getByText('Top 17%')).toBeOnTheScreen();
    expect(screen.getByLabelText('$500 to $1,000: 50 collectors, including you')).toBeOnTheScreen();
  });

  it('names a tie for last place, and claims no top percentage', async () => {
    const { leaderboard } = await renderLeaderboard();
    leaderboard.rank = { rank: 2, of: 10, tiedCount: 8 };

    await pressButton('Join the leaderboard');

    expect(screen.getByText('of 10 collectors · tied with 8')).toBeOnTheScreen();
    expect(screen.queryByText(/^Top \d/)).not.toBeOnTheScreen();
  });

  it('shows the last rank with its date if the post fails', async () => {
    const { server } = await renderLeaderboard();
    await pressButton('Join the leaderboard');
    await pressButton('Back');

    server.isReachable = false;
    await pressButton('Leaderboard');

    expect(screen.getByText('#42')).toBeOnTheScreen();
    expect(screen.getByText('Rank as of 8 January')).toBeOnTheScreen();
  });

  it('retries a failed post on the next day, and drops the failure notice', async () => {
    const { server } = await renderLeaderboard();
    server.isReachable = false;
    await pressButton('Join the leaderboard');
    expect(screen.getByText('No rank yet')).toBeOnTheScreen();

    server.isReachable = true;
    await advanceToNextDay();

    expect(screen.getByText('#42')).toBeOnTheScreen();
    expect(screen.queryByText(/^Rank as of/)).not.toBeOnTheScreen();
  });

  it('offers to join again after leaving', async () => {
    const { leaderboard } = await renderLeaderboard();
    await pressButton('Join the leaderboard');

    await pressButton('Leave the leaderboard');
    await pressButton('Leave');

    expect(screen.getByRole('button', { name: 'Join the leaderboard' })).toBeOnTheScreen();
    expect(screen.getByText('Your leaderboard entry has been removed.')).toBeOnTheScreen();
    expect(leaderboard.entries).toEqual([]);
  });
});
