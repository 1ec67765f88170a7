const path = require('node:path');

const rootDir = path.join(__dirname, '../..');
const SOURCE = '\\.[jt]sx?$';

/** Packages beyond the preset's whose React Native entry is an ES module. */
const modules = ['@reduxjs/toolkit', '@shopify/flash-list', 'immer', 'react-redux'];

function project(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform, transformIgnorePatterns } = require(`${preset}/jest-preset`);
  const [transformer, options] = transform[SOURCE];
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
    transform: { [SOURCE]: [transformer, { ...options, configFile, plugins }] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${modules.join('|')}|`),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: path.join(__dirname, 'support/compile-styles.cjs'),
  testTimeout: 300_000,
};
