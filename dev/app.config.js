const { expo } = require('../app.json');

// The development build comes from the root project, so this one needs no icons and no plugins.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  web: { favicon: require.resolve('../src/assets/favicon.png') },
};
