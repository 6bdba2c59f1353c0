import { FakeServer } from '@test/fakes/server';

import { createHttpClient } from './httpClient';

it('sets a 10 s timeout on a request and on its retry', async () => {
  const server = new FakeServer();
  server.isReachable = false;
  const adapter = jest.fn(server.adapter);

  await expect(createHttpClient('https://api.test', adapter).get('/catalog')).rejects.toThrow();

  expect(adapter.mock.calls.map(([config]) => config.timeout)).toEqual([10_000, 10_000]);
});

it('does not retry a request that the server rejects with 4xx', async () => {
  const server = new FakeServer();
  server.setResponse('GET /catalog', { status: 429 });

  await expect(
    createHttpClient('https://api.test', server.adapter).get('/catalog'),
  ).rejects.toThrow();

  expect(server.requests).toHaveLength(1);
});
