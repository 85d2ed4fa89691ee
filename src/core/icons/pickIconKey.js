import { MAX_NAME_CODE_UNITS } from '../limits';
import { normalizeName } from '../names';
import { ICON_RULES } from './iconRules';
import { getFirstGrapheme, LETTER_KEY_PREFIX } from './letterIcon';

/** Returns the key of the first rule with a keyword inside `rawName`, or else "letter:B". */
export function pickIconKey(rawName) {
  const name = normalizeName(rawName).slice(0, MAX_NAME_CODE_UNITS);
  const searchText = name.toLowerCase().replace(/\s+/g, ' ');
  const rule = ICON_RULES.find(({ keywords }) =>
    keywords.some((keyword) => searchText.includes(keyword)),
  );
  return rule?.iconKey ?? `${LETTER_KEY_PREFIX}${getFirstGrapheme(name)}`;
}
