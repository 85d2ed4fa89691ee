import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/theme/palettes';

// A background is a list of tokens from the bottom layer up, since some fills are translucent.
const SURFACES = [['background'], ['card']];
const GRADIENT_ENDS = [['headerStart'], ['headerEnd']];
const WALLPAPER_ENDS = [['wallpaperTop'], ['wallpaperBottom']];

function addLayer(backgrounds, token) {
  return backgrounds.map((layers) => [...layers, token]);
}

const TEXT_BACKGROUNDS = {
  text: [...SURFACES, ['successFill'], ['dangerFill'], ['tonalFill']],
  secondaryText: [...SURFACES, ['tonalFill']],
  primary: [...SURFACES, ['tonalFill']],
  successText: [...SURFACES, ['successFill']],
  danger: [...SURFACES, ['dangerFill']],
  onPrimary: [['primary']],
  onDanger: [['danger']],
  onCheckedFill: [['checkedFill'], ['headerAccent']],
  onSnackbar: [['snackbar']],
  snackbarAction: [['snackbar']],
  onHeader: [
    ...GRADIENT_ENDS,
    ...addLayer(GRADIENT_ENDS, 'headerCardFill'),
    ...WALLPAPER_ENDS,
    ...addLayer(WALLPAPER_ENDS, 'lockWidgetFill'),
  ],
};

const GLYPH_BACKGROUNDS = {
  outline: SURFACES,
  onHeader: addLayer(GRADIENT_ENDS, 'headerButtonFill'),
  headerAccent: addLayer(GRADIENT_ENDS, 'headerCardFill'),
};

function listPairs(backgroundsByToken) {
  return Object.entries(backgroundsByToken).flatMap(([token, backgrounds]) =>
    backgrounds.map((layers) => [token, layers]),
  );
}

/** Returns the WCAG relative luminance of `colors` drawn on top of each other. */
function getLuminance(colors) {
  const channels = colors.reduce(
    (lowerChannels, color) => {
      const [red, green, blue, alpha = 1] = color
        .match(/\w\w/g)
        .map((hex) => parseInt(hex, 16) / 255);
      return [red, green, blue].map(
        (value, index) => value * alpha + lowerChannels[index] * (1 - alpha),
      );
    },
    [0, 0, 0],
  );
  const linear = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * linear[0] + 0.7152 * linear[1] + 0.0722 * linear[2];
}

function getContrastRatio(color, backgroundColors) {
  const luminances = [getLuminance([color]), getLuminance(backgroundColors)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrastRatio gives 1.98 for white on mint', () => {
  expect(getContrastRatio('#ffffff', ['#43cea2'])).toBeCloseTo(1.98, 1);
});

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_, palette) => {
  const getTokenContrast = (token, layers) =>
    getContrastRatio(
      palette[token],
      layers.map((layer) => palette[layer]),
    );

  test.each(listPairs(TEXT_BACKGROUNDS))('text in %s on %j reaches 4.5:1', (token, layers) => {
    expect(getTokenContrast(token, layers)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(listPairs(GLYPH_BACKGROUNDS))('a glyph in %s on %j reaches 3:1', (token, layers) => {
    expect(getTokenContrast(token, layers)).toBeGreaterThanOrEqual(3);
  });

  test.each(Object.entries(palette.tints))(
    'a letter on the %s tint reaches 4.5:1',
    (tintName, { glyph, fill }) => {
      expect(getContrastRatio(glyph, [palette.card, fill])).toBeGreaterThanOrEqual(4.5);
    },
  );
});

test('both palettes have the same tokens', () => {
  expect(Object.keys(DARK_PALETTE)).toEqual(Object.keys(LIGHT_PALETTE));
});
