import { createTestApp } from '@test/createTestApp';
import { FX_RATES } from '@test/factories';

it('orders exchange rates by date, whatever order they arrive in', async () => {
  const { runtime } = await createTestApp({ fxRates: [...FX_RATES].reverse() });

  expect(runtime.syncStore.getState().fxTable).toEqual({
    GBP: { dates: ['2020-01-01', '2026-01-01'], microsPerUsd: [500_000, 800_000] },
  });
});
