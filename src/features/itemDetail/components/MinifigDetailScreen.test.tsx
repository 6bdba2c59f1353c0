import { screen } from '@testing-library/react-native';

import { createTestApp } from '@test/createTestApp';
import { buildMinifigListing, buildSetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';

const CONTENTS = { minifigIds: ['fig-014655'], minifigQuantities: [1] };

async function renderMinifig(listing, otherSet = {}) {
  const app = await createTestApp({
    minifigs: [buildMinifigListing(listing)],
    sets: [
      buildSetListing(CONTENTS),
      buildSetListing({ ...CONTENTS, setNumber: '71045-13', ...otherSet }),
    ],
  });
  await renderApp(app, '/minifig/fig-014655');
}

test.each([{ collectibleKind: 'completeSeries' }, { category: 'bundle' }, { isWithdrawn: true }])(
  'an exclusive figure appears in one set although a second set with %p holds it',
  async (otherSet) => {
    await renderMinifig({ exclusive: true }, otherSet);

    expect(screen.getByText('Appears in 1 set')).toBeOnTheScreen();
  },
);

test('the title omits the parts that the name lists', async () => {
  await renderMinifig({ name: 'Fireman, White Helmet, Radio' });

  expect(screen.getByRole('header', { name: 'Fireman' })).toBeOnTheScreen();
  expect(screen.getByText('White Helmet, Radio')).toBeOnTheScreen();
});

test('bundles are listed separately', async () => {
  await renderMinifig({}, { category: 'bundle' });

  expect(screen.getByText('Also in 1 bundle')).toBeOnTheScreen();
});

test('a figure without a BrickLink id does not show its internal id', async () => {
  await renderMinifig({ bricklinkId: null });

  expect(screen.getByText('Series 25 · Minifigure')).toBeOnTheScreen();
  expect(screen.queryByText(/fig-014655/)).toBeNull();
});

test('a figure without a source offers no upgrade', async () => {
  await renderMinifig({});

  expect(screen.queryByText('Unlock with Investor')).toBeNull();
});
