import { listHighlightedSets } from '@/db/repositories/highlights';
import { createTestApp } from '@test/createTestApp';

import { syncCatalog } from './syncCatalog';

it('keeps the cached highlights if only their request fails', async () => {
  const app = await createTestApp();
  app.server.setResponse('GET /discover/new', {
    status: 200,
    body: { setNumbers: ['10255'], gains: {} },
  });
  await syncCatalog(app.runtime);
  app.server.setResponse('GET /discover/new', { status: 500 });

  await syncCatalog(app.runtime);

  expect(await listHighlightedSets(app.connection, 'new')).toHaveLength(1);
});
