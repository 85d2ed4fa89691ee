// A zone with daylight saving, so that local-time rules are tested where they can fail.
process.env.TZ = 'America/New_York';

function createReactNativeProject(platformName, testDirectories) {
  return {
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    setupFiles: ['<rootDir>/test/support/setUpReactNative.js'],
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`),
  };
}

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/(screens|androidWidgets)/'],
    },
    {
      ...createReactNativeProject('ios', ['screens']),
      testPathIgnorePatterns: ['\\.android\\.test\\.js$'],
    },
    createReactNativeProject('android', ['screens', 'androidWidgets']),
  ],
};
