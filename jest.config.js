const PUBLISHED_AS_ES_MODULES = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@dr.pogodin',
  '@sayem314',
];

const project = (displayName, folders, setupFiles = []) => ({
  displayName,
  preset: '@react-native/jest-preset',
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/**/*.test.js`),
  testEnvironment: './test/support/environment.js',
  setupFilesAfterEnv: ['./test/support/setup.js', ...setupFiles],
  transformIgnorePatterns: [`node_modules/(?!(${PUBLISHED_AS_ES_MODULES.join('|')})/)`],
});

module.exports = {
  projects: [
    project('app', ['!(phone)']),
    project('phone', ['phone', 'repository'], [
      './test/phone/native/setup.js',
      './test/phone/native/repositorySetup.js',
    ]),
  ],
  // With a cold cache, a file's first test also waits for React Native to be compiled.
  testTimeout: 180000,
};
