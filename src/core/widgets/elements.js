import { STATUS_MESSAGES } from '../../locales/statusMessages';
import { WIDGET_MESSAGES } from '../../locales/widgetMessages';
import { getGlyphText } from '../../theme/glyphs';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../theme/palettes';
import { resolveIcon } from '../icons/resolveIcon';
import { ADD_ITEM_URL } from '../links';

function getColorPair(tokenName) {
  return { light: LIGHT_PALETTE[tokenName], dark: DARK_PALETTE[tokenName] };
}

function getTintPair(tintName, part) {
  return { light: LIGHT_PALETTE.tints[tintName][part], dark: DARK_PALETTE.tints[tintName][part] };
}

export const WIDGET_COLORS = {
  backgroundStart: getColorPair('card'),
  backgroundEnd: getColorPair('card'),
  text: getColorPair('text'),
  secondaryText: getColorPair('secondaryText'),
  accent: getColorPair('primary'),
  accentFill: getColorPair('tonalFill'),
};

export const CHECKED_WIDGET_COLORS = {
  ...WIDGET_COLORS,
  secondaryText: getColorPair('successText'),
};

export const GRADIENT_WIDGET_COLORS = {
  backgroundStart: getColorPair('headerStart'),
  backgroundEnd: getColorPair('headerEnd'),
  text: getColorPair('onHeader'),
  secondaryText: getColorPair('onHeader'),
  accent: getColorPair('onHeader'),
  accentFill: getColorPair('headerButtonFill'),
};

export function buildSymbolIcon(glyphName, colorToken = 'primary', fillToken = 'tonalFill') {
  return {
    text: getGlyphText(glyphName),
    isSymbol: true,
    color: getColorPair(colorToken),
    fillColor: getColorPair(fillToken),
  };
}

export const CHECK_MARK_ICON = buildSymbolIcon('check-bold', 'onCheckedFill', 'checkedFill');

export function buildItemIcon(item) {
  const { glyphName, letter, tintName } = resolveIcon(item);
  return {
    text: glyphName ? getGlyphText(glyphName) : letter,
    isSymbol: Boolean(glyphName),
    color: getTintPair(tintName, 'glyph'),
    fillColor: getTintPair(tintName, 'fill'),
  };
}

/** The command carries the item id, because a second tap can run before the widget is redrawn. */
export function buildCheckElement(item, language) {
  return {
    icon: buildItemIcon(item),
    accessibilityLabel: WIDGET_MESSAGES[language].checkLabel(item.name),
    command: { type: 'checkItem', itemId: item.id },
  };
}

export function buildAddButton(language) {
  return {
    icon: buildSymbolIcon('plus', 'onPrimary', 'primary'),
    accessibilityLabel: STATUS_MESSAGES[language].addItem,
    url: ADD_ITEM_URL,
  };
}
