// Each family name equals both the font's file name (Android) and its PostScript name (iOS).
export const FONT_FAMILIES = {
  medium: 'Pretendard-Medium',
  bold: 'Pretendard-Bold',
  icons: 'MaterialDesignIcons',
};

const { medium, bold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontFamily: bold, fontSize: 26, lineHeight: 33, letterSpacing: -0.4 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 23 },
  bodyBold: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 16, lineHeight: 24 },
  labelBold: { fontFamily: bold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 19 },
  captionBold: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
};

/** Limits the font scale of bars that do not scroll, so that they leave room for the content. */
export const FIXED_BAR_MAX_FONT_SCALE = 1.3;
