import { screen } from '@testing-library/react-native';

import { createTestApp } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem, buildSetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

const FIG_ID = 'fig-014655';

/** A $250 set holds two figures at $8 new. A third came from a trade, at $6 used. */
async function renderWithFigures(url: string) {
  const contents = { minifigIds: [FIG_ID], minifigQuantities: [2] };
  const app = await createTestApp({
    sets: [
      buildSetListing(contents),
      buildSetListing({ ...contents, setNumber: '10246', name: 'Detective’s Office', year: 2020 }),
    ],
    minifigs: [buildMinifigListing()],
    ownedItems: [
      buildOwnedItem(),
      buildOwnedItem({ kind: 'minifig', refId: FIG_ID, condition: 'opened', source: 'trade' }),
    ],
  });
  await renderApp(app, url);
}

async function renderMinifigList() {
  await renderWithFigures('/collection');
  await pressControl('tab', 'Minifigures · 3');
}

test("only the standalone figure adds to the collection's value", async () => {
  await renderWithFigures('/');

  expect(screen.getByLabelText('Collection value $256.00')).toBeOnTheScreen();
});

describe('the Minifigures list', () => {
  it("shows a figure's sources, quantity and value in one tile", async () => {
    await renderMinifigList();

    expect(screen.getByRole('button', { name: /Film Noir Detective/ })).toHaveTextContent(
      /In 10255 · Trade\$22\.00.*×3/,
    );
  });

  it('shows the copy count of each total', async () => {
    await renderMinifigList();

    await pressButton('About this total');

    expect(screen.getByLabelText('In your sets · 2 figures $16.00')).toBeOnTheScreen();
  });

  it('offers to clear a filter that matches nothing', async () => {
    await renderMinifigList();
    await pressButton('Filter');
    await pressButton('Exclusives');
    await pressButton('Close');

    await pressButton('Clear search and filter');

    expect(screen.getByText('Film Noir Detective')).toBeOnTheScreen();
  });
});

describe("a figure's detail screen", () => {
  it('lists the sets that hold it, the owned one first', async () => {
    await renderWithFigures(`/minifig/${FIG_ID}`);

    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /Icons/ });
    expect(firstRow).toHaveTextContent(/Assembly Square.*Owned/);
    expect(secondRow).toHaveTextContent(/Detective’s Office/);
  });

  it('offers to sell only the standalone copy', async () => {
    await renderWithFigures(`/minifig/${FIG_ID}`);

    expect(screen.getAllByRole('button', { name: 'Mark sold' })).toHaveLength(1);
  });

  it('explains an unknown id', async () => {
    await renderWithFigures('/minifig/fig-999999');

    expect(screen.getByText('Minifigure not found')).toBeOnTheScreen();
  });
});
