import { ICON_CATALOG } from './catalog';
import { getIconLetter } from './letterIcon';

/**
 * Returns how to draw the icon of an item or a history entry: `{ glyphName, tintName }` for a
 * built-in symbol, and `{ letter, tintName }` for any other `iconKey`.
 */
export function resolveIcon({ iconKey, name }) {
  return ICON_CATALOG.get(iconKey) ?? { letter: getIconLetter(name), tintName: 'green' };
}
