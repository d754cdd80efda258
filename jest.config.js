const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  'firebase',
  '@firebase',
  '@shopify/flash-list',
  'lucide-react-native',
  '@lingui',
  '@messageformat',
];

function createProject(platform, directories) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testEnvironment: '<rootDir>/tests/support/app-environment.js',
    testMatch: directories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.js`),
    setupFilesAfterEnv: ['<rootDir>/tests/support/app-setup.js'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 90_000,
  projects: [createProject('android', ['app', 'acceptance']), createProject('ios', ['acceptance'])],
};
