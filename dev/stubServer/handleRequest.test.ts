import { handleRequest } from './handleRequest';

test('a 12-digit barcode matches its set', () => {
  const response = handleRequest('GET', '/catalog/barcode/673419267656');

  expect(response).toMatchObject({ status: 200, body: { setNumber: '75192' } });
});

test('an unknown bag code is not found', () => {
  expect(handleRequest('GET', '/catalog/bag/0000000').status).toBe(404);
});

test('an operation without a response body answers 204', () => {
  expect(handleRequest('POST', '/push-tokens')).toEqual({ status: 204 });
});

test('an unknown path is not found', () => {
  expect(handleRequest('GET', '/catalog/unknown').status).toBe(404);
});
