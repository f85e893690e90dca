const shipsUntranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@bugsnag',
  '@gorhom',
  'moti',
  'nativewind',
  'sonner-native',
  'standard-navigation',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${shipsUntranspiled.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

// The first test of a cold run also waits for Babel.
module.exports = { testTimeout: 60_000, projects: [project('ios'), project('android')] };
