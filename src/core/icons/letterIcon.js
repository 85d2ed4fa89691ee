import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const LETTER_KEY_PREFIX = 'letter:';

export function getFirstGrapheme(text) {
  return splitGraphemes(text).next().value ?? '';
}

/** Returns the first grapheme of `name` in upper case, unless that makes it two (ß becomes SS). */
export function getIconLetter(name) {
  const letter = getFirstGrapheme(name);
  const upperCaseLetter = letter.toUpperCase();
  return upperCaseLetter.length === letter.length ? upperCaseLetter : letter;
}
