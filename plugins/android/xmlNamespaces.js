module.exports = {
  ANDROID_NAMESPACE: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
  TOOLS_NAMESPACE: { 'xmlns:tools': 'http://schemas.android.com/tools' },
};
