const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const THEME_ATTRIBUTES = { background: 'android:windowBackground', accent: 'colorAccent' };

function assignColorResources(modConfig, colors) {
  for (const [colorName, value] of Object.entries(colors)) {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: `theme_${colorName}`,
      value,
    });
  }
  return modConfig;
}

function assignThemeAttributes(modConfig) {
  for (const [colorName, attributeName] of Object.entries(THEME_ATTRIBUTES)) {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: attributeName,
      value: `@color/theme_${colorName}`,
    });
  }
  return modConfig;
}

/**
 * Sets the window background and the accent of native dialogs and text cursors for each colour
 * scheme. Expo's `backgroundColor` has no dark variant, so it would flash light in dark mode.
 *
 * @typedef {{ background: string, accent: string }} ThemeColors
 * @type {import('expo/config-plugins').ConfigPlugin<{ light: ThemeColors, dark: ThemeColors }>}
 */
module.exports = function withAndroidThemeColors(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, (modConfig) => assignColorResources(modConfig, light)],
    [withAndroidColorsNight, (modConfig) => assignColorResources(modConfig, dark)],
    [withAndroidStyles, assignThemeAttributes],
  ]);
};
