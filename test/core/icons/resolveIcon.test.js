import { resolveIcon } from '../../../src/core/icons/resolveIcon';

const REQUIRED_ICON_KEYS = `baby bag battery book bottle bulb car card document door fan flame food
  fridge gift glasses headphones key laptop laundry mail mask package pet phone pill plant plug
  shield shirt snowflake thermometer trash tv umbrella wallet water window`.split(/\s+/);

test('draws a symbol for each required icon key', () => {
  const keysWithoutSymbol = REQUIRED_ICON_KEYS.filter(
    (iconKey) => !resolveIcon({ iconKey, name: 'Bike' }).glyphName,
  );

  expect(keysWithoutSymbol).toEqual([]);
});

test.each([
  ['draws a letter in upper case', 'letter:b', 'bike', 'B'],
  ['keeps a letter whose upper case is two letters', 'letter:ß', 'ß', 'ß'],
  ['draws an unknown key as the letter', 'hovercraft', 'bike', 'B'],
  ['draws the name of an Object property as the letter', 'constructor', 'bike', 'B'],
])('%s', (_, iconKey, name, expectedLetter) => {
  expect(resolveIcon({ iconKey, name }).letter).toBe(expectedLetter);
});
