const path = require('node:path');

const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@formatjs',
  '@shopify',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: [path.join(__dirname, '../dev/testing/setup.ts')],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The React Native export of axios gives responses without data under Jest.
      '^axios$': require.resolve('axios'),
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Rules (.ts) do not depend on the platform, so they run once. Screens (.tsx) run on both.
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.ts?(x)']),
    createProject('android', ['<rootDir>/**/*.test.tsx']),
  ],
};
