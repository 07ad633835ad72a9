const PUBLISHED_AS_ES_MODULES = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testEnvironment: './test/support/environment.js',
  setupFilesAfterEnv: ['./test/support/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${PUBLISHED_AS_ES_MODULES.join('|')})/)`],
  // With a cold cache, a file's first test also waits for React Native to be compiled.
  testTimeout: 120000,
};
