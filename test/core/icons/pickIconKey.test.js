import { pickIconKey } from '../../../src/core/icons/pickIconKey';

test.each([
  ['ignores case', 'GAS', 'flame'],
  ['matches a keyword inside a word', 'Backdoors', 'door'],
  ['matches decomposed Hangul', '가스'.normalize('NFD'), 'flame'],
  ['prefers the earlier rule', '창문', 'window'],
  ['falls back to the first letter', 'Bike', 'letter:B'],
  ['stores the letter as typed', 'bike', 'letter:b'],
  ['skips leading white space', '  Bike', 'letter:B'],
  ['takes a whole Hangul syllable', '뷁뷁', 'letter:뷁'],
  ['takes a whole flag', '🇰🇷🇺🇸', 'letter:🇰🇷'],
])('%s', (_, name, expectedIconKey) => {
  expect(pickIconKey(name)).toBe(expectedIconKey);
});

test('does not depend on the order of the words in the name', () => {
  expect(pickIconKey('gas window')).toBe(pickIconKey('window gas'));
});
