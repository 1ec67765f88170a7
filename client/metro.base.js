const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** A release has these written into its code, so code cached under other values must not be used. */
const inlinedSettings = () =>
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));

exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  if (process.env.NODE_ENV === 'production') {
    config.cacheVersion = JSON.stringify(inlinedSettings().sort());
  }
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
