jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

function addressIn({ isDevelopment, setting }) {
  jest.resetModules();
  globalThis.__DEV__ = isDevelopment;
  if (setting) process.env.EXPO_PUBLIC_SERVER_URL = setting;
  else delete process.env.EXPO_PUBLIC_SERVER_URL;
  return require('./server-address').serverAddress;
}

afterEach(() => addressIn({ isDevelopment: true }));

it('is Metro’s own in development, and otherwise only the one that was set', () => {
  expect(addressIn({ isDevelopment: true })).toBe('http://192.168.1.20:8081');
  expect(addressIn({ isDevelopment: true, setting: 'https://journal.example/' })).toBe(
    'https://journal.example',
  );
  expect(addressIn({ isDevelopment: false })).toBe('');
});
