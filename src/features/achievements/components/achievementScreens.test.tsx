import { act, screen } from '@testing-library/react-native';

import { advanceToNextDay } from '@test/advanceToNextDay';
import { createTestApp } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem, buildSetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { doublePressButton, fillField, pressButton, setSwitch } from '@test/userActions';

test('an app left open overnight counts the new day', async () => {
  await renderApp(await createTestApp());

  await advanceToNextDay();

  expect(screen.getByRole('button', { name: '2-day streak. Achievements' })).toBeOnTheScreen();
});

test('a badge that is not earned shows its progress', async () => {
  await renderApp(
    await createTestApp({ ownedItems: [buildOwnedItem({ quantity: 64 })] }),
    '/achievements',
  );

  expect(screen.getByRole('button', { name: '50 sets, earned' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '100 sets, 64 of 100' })).toBeOnTheScreen();
});

describe('a celebration', () => {
  it('appears after the first set, and intercepts no taps', async () => {
    await renderApp(await createTestApp(), '/item/add?kind=set&refId=10255');

    await fillField('Price paid', '50');
    await pressButton('Save');

    expect(screen.getByTestId('badge-celebration')).toHaveTextContent(/First set/);
    expect(screen.getByTestId('badge-celebration')).toHaveStyle({ pointerEvents: 'none' });
  });

  it('waits until a modal has closed', async () => {
    await renderApp(
      await createTestApp({ ownedItems: [buildOwnedItem()] }),
      '/item/add?kind=set&refId=10255',
    );
    expect(screen.queryByText('Badge earned')).not.toBeOnTheScreen();

    await pressButton('Close');

    expect(screen.getByText('Badge earned')).toBeOnTheScreen();
  });

  it('closes after its timeout', async () => {
    await renderApp(await createTestApp({ ownedItems: [buildOwnedItem({ quantity: 10 })] }));
    expect(screen.getByText('2 badges earned')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(4000));

    expect(screen.queryByText('2 badges earned')).not.toBeOnTheScreen();
  });
});

describe('the collection card', () => {
  async function renderCard() {
    const sets = [100, 400, 200, 300].map((newPrice) =>
      buildSetListing({ setNumber: String(newPrice), name: `Castle ${newPrice}`, newPrice }),
    );
    const ownedItems = sets.map(({ setNumber }) => buildOwnedItem({ refId: setNumber }));
    const app = await createTestApp({ sets, ownedItems });
    await renderApp(app, '/achievements');
    return app.services.files;
  }

  it('shows the value, the set count and the three most valuable sets', async () => {
    await renderCard();

    expect(screen.getByText('$1,000')).toBeOnTheScreen();
    expect(screen.getByText('4 sets')).toBeOnTheScreen();
    // The podium has the most valuable set in the middle.
    expect(screen.getAllByText(/^Castle/).map(({ props }) => props.children)).toEqual([
      'Castle 300',
      'Castle 400',
      'Castle 200',
    ]);
  });

  it('counts the standalone figures that its value includes', async () => {
    const ownedItems = [
      buildOwnedItem(),
      buildOwnedItem({ kind: 'minifig', refId: 'fig-014655', condition: 'opened', quantity: 2 }),
    ];

    await renderApp(
      await createTestApp({ minifigs: [buildMinifigListing()], ownedItems }),
      '/achievements',
    );

    // One set at $250 and two figures at $6.
    expect(screen.getByText('$262')).toBeOnTheScreen();
    expect(screen.getByText('1 set · 2 loose minifigures')).toBeOnTheScreen();
  });

  it('dates the value by its prices, not by the catalog', async () => {
    const sets = [buildSetListing({ newPriceDate: '2025-02-22' })];

    await renderApp(await createTestApp({ sets, ownedItems: [buildOwnedItem()] }), '/achievements');

    expect(screen.getByText('Valued on 22 Feb 2025')).toBeOnTheScreen();
  });

  it('marks a value without any market price as estimated', async () => {
    const sets = [buildSetListing({ newPriceBasis: 'model', newPriceDate: null })];

    await renderApp(await createTestApp({ sets, ownedItems: [buildOwnedItem()] }), '/achievements');

    expect(screen.getByText('Estimated value')).toBeOnTheScreen();
  });

  it('hides the value before the setting is stored', async () => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem()] });
    await renderApp(app, '/achievements');
    jest.spyOn(app.runtime.database, 'write').mockReturnValue(new Promise(() => undefined));

    await setSwitch('Hide the value', true);

    expect(screen.queryByText('$250')).not.toBeOnTheScreen();
  });

  it('keeps the value hidden when the screen opens again', async () => {
    await renderCard();
    await setSwitch('Hide the value', true);

    await pressButton('Back');
    await pressButton(/Achievements/);

    expect(screen.getByRole('switch', { name: 'Hide the value' })).toBeChecked();
  });

  it('shows no amount once the value is hidden', async () => {
    await renderCard();

    await setSwitch('Hide the value', true);

    expect(screen.queryAllByText(/\$/)).toHaveLength(0);
    expect(screen.getByText('4 sets')).toBeOnTheScreen();
  });

  it('opens the share sheet once on a double tap', async () => {
    const files = await renderCard();

    await doublePressButton('Share my card');

    expect(files.sharedImageNames).toEqual(['studbook-card-2027-01-08.png']);
  });

  it('reports a failed share', async () => {
    jest
      .spyOn(await renderCard(), 'shareViewImage')
      .mockRejectedValue(new Error('Capture failed.'));

    await pressButton('Share my card');

    expect(screen.getByText('Your card couldn’t be shared. Try again.')).toBeOnTheScreen();
  });
});
