module.exports = {
  settings: {},
  iosSettings: {},
  androidSettings: {},
  plugins: [
    [
      'expo-font',
      {
        fonts: [
          './src/assets/fonts/Pretendard-Medium.otf',
          './src/assets/fonts/Pretendard-Bold.otf',
        ],
      },
    ],
  ],
};
