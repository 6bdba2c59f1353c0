import { buildCatalogSet, buildMinifig } from '@test/factories';

import { getPriceGuideUrl, getSoldListingsUrl } from './marketLinks';

const GOATHERD = { setNumber: '71045-5', name: 'Goatherd', seriesNumber: '71045' };
const UNNUMBERED_MINIFIG = buildMinifig({ bricklinkId: null, name: 'Q&A #1, Red Torso' });

test.each([
  ['catalogPG.asp?S=10255-1', buildCatalogSet()],
  ['catalogPG.asp?S=620-3', buildCatalogSet({ setNumber: '620-3' })],
  ['catalogPG.asp?S=col25-5', buildCatalogSet({ ...GOATHERD, bricklinkNumber: 'col25-5' })],
  ['v2/search.page?q=Goatherd', buildCatalogSet(GOATHERD)],
  ['catalogPG.asp?M=col424', buildMinifig()],
  ['v2/search.page?q=Q%26A%20%231', UNNUMBERED_MINIFIG],
])('links to BrickLink’s %s', (expected, item) => {
  expect(getPriceGuideUrl(item)).toBe(`https://www.bricklink.com/${expected}`);
});

test.each([
  ['LEGO 10255', buildCatalogSet()],
  ['LEGO 71045 Goatherd', buildCatalogSet(GOATHERD)],
  ['LEGO col424', buildMinifig()],
  ['LEGO minifigure Q&A #1', UNNUMBERED_MINIFIG],
])('searches eBay for %s', (expected, item) => {
  expect(new URL(getSoldListingsUrl(item, 'USD')).searchParams.get('_nkw')).toBe(expected);
});

test('links to the UK eBay site for GBP', () => {
  expect(getSoldListingsUrl(buildCatalogSet(), 'GBP')).toBe(
    'https://www.ebay.co.uk/sch/i.html?_nkw=LEGO%2010255&LH_Sold=1&LH_Complete=1',
  );
});
