// A browser runs worklets as ordinary functions, so it needs neither their serialized source nor
// the native branches. The presets add this plugin without options for iOS and Android.
const webWorkletsPlugin = [
  'react-native-worklets/plugin',
  { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
];

module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  plugins: api.caller((caller) => caller?.platform === 'web') ? [webWorkletsPlugin] : [],
});
