import { createReleaseConfig } from './createReleaseConfig';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

test('normalises the server URL as a QR code does', () => {
  expect(createReleaseConfig('https://lights.example/').apiUrl).toBe('https://lights.example');
});

test("does not redirect the demo's origin", () => {
  const { resolveServerUrl } = createReleaseConfig('https://lights.example');
  expect(resolveServerUrl('https://flarepath.example')).toBe('https://flarepath.example');
});

test.each([undefined, 'http://lights.example'])('refuses the server URL %s', (configuredUrl) => {
  expect(() => createReleaseConfig(configuredUrl)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
});
