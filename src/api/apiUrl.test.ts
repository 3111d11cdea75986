import { parseApiUrl } from './apiUrl';

test.each([undefined, 'http://api.example.com'])('the address %s is refused', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must start with https://');
});

test('a trailing slash is dropped', () => {
  expect(parseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});
