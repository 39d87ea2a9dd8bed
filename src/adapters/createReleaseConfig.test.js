import { createReleaseConfig } from './createReleaseConfig';

function createConfigForUrl(apiUrl) {
  return createReleaseConfig({ version: '1.0.0', extra: { apiUrl } });
}

test('normalises the server URL as a QR code does', () => {
  expect(createConfigForUrl('https://lights.example/').apiUrl).toBe('https://lights.example');
});

test("does not redirect the demo's origin", () => {
  const { resolveServerUrl } = createConfigForUrl('https://lights.example');
  expect(resolveServerUrl('https://flarepath.example')).toBe('https://flarepath.example');
});

test.each([undefined, 'http://lights.example'])('refuses the server URL %s', (configuredUrl) => {
  expect(() => createConfigForUrl(configuredUrl)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
});
