import { parseApiUrl } from './apiUrl';

test('an HTTPS URL is accepted', () => {
  expect(parseApiUrl('https://api.example.com/v1')).toBe('https://api.example.com/v1');
});

test.each([undefined, ''])('the value %p is reported as not set', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL is not set');
});

test.each(['http://api.example.com', 'api.example.com', 'https://'])('%s is rejected', (value) => {
  expect(() => parseApiUrl(value)).toThrow(`EXPO_PUBLIC_API_URL is "${value}"`);
});
