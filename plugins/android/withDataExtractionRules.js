const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Excludes all data from backup and device transfer. The rules are in modules/doorstep-platform. */
module.exports = function withDataExtractionRules(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = 'false';
    return modConfig;
  });
};
