const path = require('node:path');

const rootDir = path.join(__dirname, '../..');
const SOURCE_PATTERN = '\\.[jt]sx?$';

/** Packages beyond the preset's whose React Native entry is an ES module. */
const esmPackages = ['@reduxjs/toolkit', '@shopify/flash-list', 'immer', 'react-redux'];

function createProjectConfig(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform, transformIgnorePatterns } = require(`${preset}/jest-preset`);
  const [transformer, options] = transform[SOURCE_PATTERN];
  const configFile = path.join(rootDir, 'client/babel.config.js');
  // Metro handles `import()` in the app; Jest's CommonJS runtime cannot.
  const plugins = ['@babel/plugin-transform-dynamic-import'];

  return {
    preset,
    rootDir,
    roots: [__dirname],
    // Tests import the app's own copies of libraries, which npm does not always hoist.
    modulePaths: ['<rootDir>/client/node_modules'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [path.join(__dirname, 'support/device.js')],
    moduleNameMapper: { '^@/(.*)': '<rootDir>/client/$1' },
    transform: { [SOURCE_PATTERN]: [transformer, { ...options, configFile, plugins }] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${esmPackages.join('|')}|`),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProjectConfig),
  globalSetup: path.join(__dirname, 'support/compile-styles.cjs'),
  testTimeout: 300_000,
};
