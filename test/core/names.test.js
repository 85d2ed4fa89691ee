import {
  getNameErrorCode,
  getNameLength,
  itemNameSchema,
  normalizeName,
} from '../../src/core/names';

describe('normalizeName', () => {
  test.each([
    ['trims white space', ' \u3000Door\u00a0\n', 'Door'],
    ['composes Hangul to NFC', '\u1106\u116e\u11ab', '문'],
    ['replaces a line break with one space', 'Front\r\ndoor', 'Front door'],
    ['replaces tabs with one space', 'Front\t\tdoor', 'Front door'],
    ['removes leading invisible characters', '\u200bDoor', 'Door'],
    ['keeps the variation selector of an emoji', '\u2764\ufe0f', '\u2764\ufe0f'],
  ])('%s', (_, rawName, expectedName) => {
    expect(normalizeName(rawName)).toBe(expectedName);
  });
});

describe('an item name', () => {
  test.each([
    ['one letter', 'a'],
    ['30 letters inside spaces', ` ${'a'.repeat(30)} `],
    ['30 emoji', '🔑'.repeat(30)],
    ['30 decomposed syllables', '\u1106\u116e\u11ab'.repeat(30)],
    ['one grapheme of 500 code units', `x${'\u0301'.repeat(499)}`],
  ])('of %s is valid', (_, name) => {
    expect(getNameErrorCode(name, itemNameSchema)).toBeNull();
  });

  test.each([
    ['no characters', ''],
    ['white space', ' \t\n'],
    ['zero-width characters', '\u200b\u200d\ufeff'],
    ['a Hangul filler', '\u3164'],
    ['control characters', '\u0000\u0007'],
  ])('of %s is empty', (_, name) => {
    expect(getNameErrorCode(name, itemNameSchema)).toBe('nameEmpty');
  });

  test.each([
    ['31 letters', 'a'.repeat(31)],
    ['31 emoji', '🔑'.repeat(31)],
    ['one grapheme of 501 code units', `x${'\u0301'.repeat(500)}`],
  ])('of %s is too long', (_, name) => {
    expect(getNameErrorCode(name, itemNameSchema)).toBe('nameTooLong');
  });
});

test('counts the graphemes of the trimmed name', () => {
  expect(getNameLength(' 👨‍👩‍👧🇰🇷문 ')).toBe(3);
});
