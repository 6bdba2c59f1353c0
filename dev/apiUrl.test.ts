import { getDevApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

test('a phone uses the computer that served the bundle', () => {
  delete process.env.EXPO_PUBLIC_API_URL;

  expect(getDevApiUrl()).toBe('http://192.168.1.20:8000');
});

test('EXPO_PUBLIC_API_URL overrides the address', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';

  expect(getDevApiUrl()).toBe('https://api.example.com');
});
