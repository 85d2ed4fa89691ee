const withXmlFile = require('./withXmlFile');
const { ANDROID_NAMESPACE, TOOLS_NAMESPACE } = require('./xmlNamespaces');

/** Removes the INTERNET permission from release builds only; a debug build needs it for Metro. */
module.exports = function withOfflineRelease(config) {
  return withXmlFile(config, 'release/AndroidManifest.xml', {
    manifest: {
      $: { ...ANDROID_NAMESPACE, ...TOOLS_NAMESPACE },
      'uses-permission': {
        $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
      },
    },
  });
};
