const ES_MODULES = [
  '\\.pnpm',
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry',
  '@shopify',
  'standard-navigation',
  'reanimated-color-picker',
  'perfect-freehand',
  'uuid',
  'stemmer',
  'image-meta',
  'p-limit',
  'p-queue',
  'p-timeout',
  'yocto-queue',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
  resolver: '<rootDir>/jest.resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')}))`],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
