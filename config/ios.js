const BUNDLE_IDENTIFIER = 'app.doorstep.checklist';

module.exports = {
  settings: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    appleTeamId: process.env.APPLE_TEAM_ID,
    // Buttons in widgets need iOS 17.
    deploymentTarget: '17.0',
    entitlements: { 'com.apple.security.application-groups': [`group.${BUNDLE_IDENTIFIER}`] },
    // `pod install` adds the required-reason APIs that React Native and the libraries declare.
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  plugins: [
    // An app that is built with Xcode 27 aborts at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/ios/withAppSources',
    './plugins/ios/withAppGroupIdentifier',
    './plugins/ios/withCoreBundle',
    './plugins/ios/withWidgetFonts',
    './plugins/ios/withLocalization',
    '@bacons/apple-targets',
  ],
};
