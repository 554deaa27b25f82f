const { withPlugins } = require('expo/config-plugins');

const WIDGET_NAMES = require('../src/widgets/widgetNames.json');

// Android does not schedule periodic widget updates more often than this.
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

function createIosOptions(bundleIdentifier) {
  return {
    bundleIdentifier: `${bundleIdentifier}.widgets`,
    groupIdentifier: `group.${bundleIdentifier}`,
    // Storage is per widget name, so one name serves every family.
    widgets: [
      {
        name: WIDGET_NAMES.ios,
        displayName: 'Unspent',
        description: 'See your run, and answer the day from your Home Screen.',
        ios: {
          supportedFamilies: [
            'systemSmall',
            'systemMedium',
            'accessoryCircular',
            'accessoryInline',
          ],
          contentMarginsDisabled: true,
        },
      },
    ],
  };
}

function createAndroidWidget(size, options) {
  return {
    name: WIDGET_NAMES.android[size],
    minHeight: '110dp',
    targetCellHeight: 2,
    previewImage: `./src/assets/widgets/${size}.png`,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
    ...options,
  };
}

const ANDROID_OPTIONS = {
  widgets: [
    createAndroidWidget('small', {
      label: 'Daily question',
      description: 'Answer the day with one tap.',
      minWidth: '110dp',
      targetCellWidth: 2,
    }),
    createAndroidWidget('medium', {
      label: 'Question and dial',
      description: 'See your run and answer the day.',
      minWidth: '250dp',
      targetCellWidth: 4,
    }),
  ],
};

module.exports = function withWidgets(config) {
  return withPlugins(config, [
    ['expo-widgets', createIosOptions(config.ios.bundleIdentifier)],
    ['react-native-android-widget', ANDROID_OPTIONS],
  ]);
};
