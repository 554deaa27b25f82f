const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: require.resolve('./src/theme/tailwind.css'),
  configPath: require.resolve('./tailwind.config.ts'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
