const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withXmlFile = require('./withXmlFile');
const { ANDROID_NAMESPACE } = require('./xmlNamespaces');

const META_DATA_NAME = 'android.app.shortcuts';

/** The tile's white icon on a circle of the app's primary color. */
const ICON_XML = {
  'layer-list': {
    $: ANDROID_NAMESPACE,
    item: [
      {
        shape: {
          $: { 'android:shape': 'oval' },
          solid: { $: { 'android:color': '@color/colorPrimary' } },
        },
      },
      { inset: { $: { 'android:drawable': '@drawable/quick_add_tile', 'android:inset': '12dp' } } },
    ],
  },
};

// The file is generated because targetPackage accepts neither a resource nor a placeholder.
function buildShortcutsXml(packageName) {
  const shortcut = {
    $: {
      'android:shortcutId': 'quickAdd',
      'android:icon': '@drawable/quick_add_shortcut',
      'android:shortcutShortLabel': '@string/quick_add_label',
    },
    intent: {
      $: {
        'android:action': 'android.intent.action.VIEW',
        'android:targetPackage': packageName,
        'android:targetClass': 'app.doorstep.platform.QuickAddActivity',
      },
    },
  };
  return { shortcuts: { $: ANDROID_NAMESPACE, shortcut } };
}

function withShortcutsMetaData(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== META_DATA_NAME),
      { $: { 'android:name': META_DATA_NAME, 'android:resource': '@xml/shortcuts' } },
    ];
    return modConfig;
  });
}

module.exports = function withQuickAddShortcut(config) {
  config = withXmlFile(config, 'main/res/drawable/quick_add_shortcut.xml', ICON_XML);
  config = withXmlFile(
    config,
    'main/res/xml/shortcuts.xml',
    buildShortcutsXml(config.android.package),
  );
  return withShortcutsMetaData(config);
};
