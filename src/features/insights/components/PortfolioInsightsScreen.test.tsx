import { screen } from '@testing-library/react-native';

import { saveOwnedItems } from '@/db/repositories/ownedItems';
import { savePortfolioPoints } from '@/db/repositories/portfolioPoints';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSale, buildSetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';

async function renderInsights(ownedItems: Partial<OwnedItem>[]) {
  const sets = [
    buildSetListing({ newPrice: 60.5 }),
    buildSetListing({
      setNumber: '75192',
      name: 'Millennium Falcon',
      theme: 'Star Wars',
      usedPrice: 181.5,
    }),
  ];
  await renderApp(
    await createTestApp({ sets, ownedItems: ownedItems.map(buildOwnedItem) }),
    '/insights',
  );
}

describe('Insights', () => {
  it('annualises $50 that grew to $60.50 in two years as 10%', async () => {
    await renderInsights([{ purchaseDate: '2025-01-08' }]);

    expect(screen.getByText('+10.0%')).toBeOnTheScreen();
  });

  it('counts the copies that the annualised return excludes', async () => {
    await renderInsights([{ purchaseDate: '2025-01-08' }, { purchasePrice: null, quantity: 2 }]);

    await pressControl('button', 'About this return');

    expect(screen.getByText(/^Leaves out 2 items/)).toBeOnTheScreen();
  });

  it('withholds the annualised return of a recent purchase', async () => {
    await renderInsights([{ purchaseDate: '2027-01-01' }]);

    expect(screen.getByText(/^A yearly return appears once/)).toBeOnTheScreen();
  });

  it.each([
    ['Theme', 'Star Wars 75.0%, Icons 25.0%'],
    ['Condition', 'Built 75.0%, Sealed 25.0%'],
    ['Location', 'Loft 75.0%, No location 25.0%'],
  ])('splits the value under "%s"', async (grouping, expectedShares) => {
    await renderInsights([{}, { refId: '75192', condition: 'built', location: 'Loft' }]);

    await pressControl('tab', grouping);

    expect(screen.getByLabelText(expectedShares)).toBeOnTheScreen();
    expect(screen.getByLabelText('Total value $242.00')).toBeOnTheScreen();
  });

  it('shows the realised profit after everything is sold', async () => {
    await renderInsights([
      { sale: { priceCents: 12_000, feesCents: 1000, currency: 'USD', date: '2026-12-01' } },
    ]);

    expect(screen.getByLabelText('All years +$60.00')).toBeOnTheScreen();
  });

  it('mentions a sale whose profit is unknown', async () => {
    await renderInsights([{ purchasePrice: null, sale: buildSale() }]);

    expect(screen.getByText('1 item sold · $110.00 after fees')).toBeOnTheScreen();
  });

  it('shows no return or profit without prices paid', async () => {
    await renderInsights([{ purchasePrice: null }]);

    expect(screen.queryByText(/Annualised return|realised profit/i)).not.toBeOnTheScreen();
  });

  it('marks a best holding whose profit comes from an own value', async () => {
    await renderInsights([{ ownValue: { cents: 90_000, currency: 'USD' } }]);

    expect(screen.getByText('10255 · Sealed · Your value')).toBeOnTheScreen();
  });

  it('shows no value of 0 while the catalog is missing', async () => {
    const app = await createTestApp({ isFreshInstall: true });
    const point = { date: '2026-06-01', valueUsdCents: 6000, investedUsdCents: 5000, copyCount: 1 };
    await saveOwnedItems(app.connection, [buildOwnedItem()]);
    await savePortfolioPoints(app.connection, [{ ...point, checksum: null }]);
    app.server.isReachable = false;

    await renderApp(app, '/insights');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('$0.00')).not.toBeOnTheScreen();
  });

  it('explains an empty collection', async () => {
    await renderInsights([]);

    expect(screen.getByText('No insights yet')).toBeOnTheScreen();
  });
});
