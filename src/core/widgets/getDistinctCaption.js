import { resolveIcon } from '../icons/resolveIcon';

function getIconIdentity(item) {
  const { glyphName, letter } = resolveIcon(item);
  return glyphName ?? letter;
}

function splitWords(name) {
  return name.split(/\s+/);
}

/**
 * Returns the word that distinguishes `item` from the other `items` with the same icon: "Front"
 * for "Front door" beside "Back door". Returns undefined when no other item has that icon.
 */
export function getDistinctCaption(item, items) {
  const iconIdentity = getIconIdentity(item);
  const sameIconItems = items.filter(
    (other) => other.id !== item.id && getIconIdentity(other) === iconIdentity,
  );
  if (sameIconItems.length === 0) return undefined;

  const otherWords = sameIconItems.flatMap((other) => splitWords(other.name.toLowerCase()));
  return (
    splitWords(item.name).find((word) => !otherWords.includes(word.toLowerCase())) ?? item.name
  );
}
