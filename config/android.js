module.exports = {
  settings: {
    package: 'app.doorstep.checklist',
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    './plugins/android/withChooserActivity',
    './plugins/android/withWidgets',
    './plugins/android/withQuickAddShortcut',
    './plugins/android/withDataExtractionRules',
    './plugins/android/withOfflineRelease',
  ],
};
