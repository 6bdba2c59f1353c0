import { createTestApp } from '@test/createTestApp';

import { defineStoredValue } from './storedValue';

it('gives a field that the stored object lacks its initial value', async () => {
  const { connection } = await createTestApp();
  await defineStoredValue('view', { sortKey: 'name' }).write(connection, { sortKey: 'value' });

  const view = await defineStoredValue('view', { sortKey: 'name', isGrid: true }).read(connection);

  expect(view).toEqual({ sortKey: 'value', isGrid: true });
});

it.each([[['a', 'b']], ['2027-01-08'], [null]])('reads %j back unchanged', async (value) => {
  const { connection } = await createTestApp();
  const storedValue = defineStoredValue<unknown>('value', 'initial');
  await storedValue.write(connection, value);

  expect(await storedValue.read(connection)).toEqual(value);
});
