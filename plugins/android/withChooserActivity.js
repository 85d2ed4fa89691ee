const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/**
 * Completes the configuration activity that react-native-android-widget declares. Manifest mods
 * run in reverse order, so this plugin must be listed before `withWidgets`.
 */
module.exports = function withChooserActivity(config) {
  return withAndroidManifest(config, (modConfig) => {
    const mainAttributes = getMainActivityOrThrow(modConfig.modResults).$;
    const chooserActivity = getMainApplicationOrThrow(modConfig.modResults).activity.find(
      ({ $ }) => $['android:name'] === '.WidgetConfigurationActivity',
    );
    Object.assign(chooserActivity.$, {
      // Without uiMode, applying the Appearance setting would recreate the activity.
      'android:configChanges': mainAttributes['android:configChanges'],
      'android:windowSoftInputMode': mainAttributes['android:windowSoftInputMode'],
      // BackHandler is global: a chooser left in the background would consume Back in the app.
      'android:noHistory': 'true',
    });
    return modConfig;
  });
};
