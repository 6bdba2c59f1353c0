import { buildHolding } from '@test/factories';

import { listRecentLocations } from './locations';

it('lists each location once, that of the newest record first', () => {
  const holdings = ['Loft', 'Garage', '', 'Loft'].map((location) => buildHolding({ location }));

  expect(listRecentLocations(holdings)).toEqual(['Loft', 'Garage']);
});
