// The app's name in each language, its icons, splash screen and embedded fonts.
const IMAGES = './src/assets/images';
const FONTS = './src/assets/fonts';

function createLocale(appName) {
  return { ios: { CFBundleDisplayName: appName }, android: { app_name: appName } };
}

module.exports = {
  settings: {
    icon: `${IMAGES}/icon.png`,
    primaryColor: '#185a9d',
    locales: { en: createLocale('Doorstep'), ko: createLocale('도어스텝') },
  },
  iosSettings: {
    icon: {
      light: `${IMAGES}/icon.png`,
      dark: `${IMAGES}/icon-dark.png`,
      tinted: `${IMAGES}/icon-tinted.png`,
    },
  },
  androidSettings: {
    adaptiveIcon: {
      backgroundImage: `${IMAGES}/icon-background.png`,
      foregroundImage: `${IMAGES}/icon-foreground.png`,
      monochromeImage: `${IMAGES}/icon-monochrome.png`,
    },
  },
  plugins: [
    [
      'expo-font',
      {
        fonts: [
          `${FONTS}/Pretendard-Medium.otf`,
          `${FONTS}/Pretendard-Bold.otf`,
          `${FONTS}/MaterialDesignIcons.ttf`,
        ],
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      'expo-splash-screen',
      {
        image: `${IMAGES}/splash.png`,
        imageWidth: 180,
        backgroundColor: '#185a9d',
        dark: { image: `${IMAGES}/splash.png`, backgroundColor: '#0b1220' },
      },
    ],
  ],
};
