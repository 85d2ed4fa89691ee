import IconTile from './IconTile';
import { resolveIcon } from '../core/icons/resolveIcon';

const UNNAMED_ITEM_ICON = { glyphName: 'pencil-outline', tintName: 'blue' };

/** Draws the icon of `item`: an item, a history entry or a draft with `iconKey` and `name`. */
export default function ItemIcon({ item, size }) {
  const icon = resolveIcon(item);
  return <IconTile {...(icon.letter === '' ? UNNAMED_ITEM_ICON : icon)} size={size} />;
}
