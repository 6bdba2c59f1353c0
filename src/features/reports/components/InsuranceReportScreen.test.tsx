import { act, screen } from 'expo-router/testing-library';

import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSale, buildSetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, setSwitch } from '@test/userActions';

/** A sealed copy is worth $250, and any other $200. Each cost $50. */
async function openReport(...records) {
  const app = await createTestApp({
    sets: [buildSetListing({ imageUrl: 'https://photos.test/10255.jpg' })],
    ownedItems: records.map((record) => buildOwnedItem(record)),
  });
  await renderApp(app, '/reports/insurance');
  return app.services.files;
}

async function createDocument(files) {
  await pressButton('Create PDF');
  return files.sharedPdfs[0].html;
}

it('totals only unsold records', async () => {
  await openReport({ quantity: 2 }, { sale: buildSale() });

  expect(screen.getByLabelText('Total value $500.00')).toBeOnTheScreen();
});

it("prints each value's source and date", async () => {
  expect(await createDocument(await openReport({}))).toContain('BrickLink<small>8 Jan 2027');
});

it("labels an own value beside the market's", async () => {
  const files = await openReport({ ownValue: { cents: 9000, currency: 'USD' } });

  expect(await createDocument(files)).toContain('Your value<small>Market $250.00');
});

it('escapes markup in a location', async () => {
  const files = await openReport({ location: '<i>Loft' });

  expect(await createDocument(files)).toContain('&#60;i&#62;Loft');
});

it('omits locations when they are switched off', async () => {
  const files = await openReport({ location: 'Loft' });

  await setSwitch('Group by location', false);

  expect(await createDocument(files)).not.toContain('Loft');
});

it.each([true, false])('prints prices paid as their switch says: %s', async (isOn) => {
  const files = await openReport({});

  await setSwitch('Show prices paid', isOn);

  expect((await createDocument(files)).includes('$50.00')).toBe(isOn);
});

it.each([true, false])('embeds photos as their switch says: %s', async (isOn) => {
  const files = await openReport({});

  await setSwitch('Include photos', isOn);

  expect((await createDocument(files)).includes('<img src="data:')).toBe(isOn);
});

it('states what the minimum value omits', async () => {
  const files = await openReport({}, { condition: 'built' });

  await fillField(/Minimum value/, '225');

  expect(await createDocument(files)).toContain('Leaves out 1 item under $225.00, worth $200.00.');
});

it('disables the export while the minimum is invalid', async () => {
  await openReport({});

  await fillField(/Minimum value/, 'abc');

  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
});

it('reports a photo that failed to download', async () => {
  const files = await openReport({});
  jest.spyOn(files, 'encodePhoto').mockRejectedValue(new Error('Offline'));

  await createDocument(files);

  expect(screen.getByText(/1 photo couldn’t be downloaded/)).toBeOnTheScreen();
});

it('shares the document after a photo request times out', async () => {
  const files = await openReport({});
  jest.spyOn(files, 'encodePhoto').mockReturnValue(new Promise(() => {}));
  await pressButton('Create PDF');

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(files.sharedPdfs).toMatchObject([{ name: 'studbook-insurance-2027-01-08.pdf' }]);
});
