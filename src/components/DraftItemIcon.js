import ItemIcon from './ItemIcon';
import { pickIconKey } from '../core/icons/pickIconKey';
import { normalizeName } from '../core/names';

/** Draws the icon that an item would get if it were saved with `name` as typed. */
export default function DraftItemIcon({ name, manualIconKey, size }) {
  const draft = { name: normalizeName(name), iconKey: manualIconKey ?? pickIconKey(name) };
  return <ItemIcon item={draft} size={size} />;
}
