import { requireHttpsUrl } from './environment';

test('accepts an https API address', () => {
  expect(requireHttpsUrl('https://api.caposaldo.example')).toBe('https://api.caposaldo.example');
});

test.each(['http://api.caposaldo.example', '', undefined])('refuses the API address %p', (url) => {
  expect(() => requireHttpsUrl(url)).toThrow('EXPO_PUBLIC_API_URL must start with https://');
});
