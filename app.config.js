const android = require('./config/android');
const identity = require('./config/identity');
const ios = require('./config/ios');
const { version } = require('./package.json');

module.exports = {
  name: 'Doorstep',
  slug: 'doorstep',
  version,
  scheme: 'app',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ...identity.settings,
  ios: { ...identity.iosSettings, ...ios.settings },
  android: { ...identity.androidSettings, ...android.settings },
  plugins: [...identity.plugins, ...ios.plugins, ...android.plugins],
};
