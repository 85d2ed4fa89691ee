import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ICON_CATALOG } from '../../../src/core/icons/catalog';
import { ICON_RULES } from '../../../src/core/icons/iconRules';
import { pickIconKey } from '../../../src/core/icons/pickIconKey';
import { createRule } from '../../../src/core/icons/rules/createRule';

const KEYWORD_ENTRIES = ICON_RULES.flatMap(({ iconKey, keywords }) =>
  keywords.map((keyword) => ({ iconKey, keyword })),
);

/**
 * Returns the model-labelled `[name, iconKey]` rows. The rules were tuned on these names, so they
 * detect regressions and do not measure accuracy.
 */
function readItemNameRows() {
  const text = readFileSync(path.join(__dirname, '../../fixtures/itemNames.tsv'), 'utf8');
  const lines = text.trim().split('\n').slice(1);
  return lines.map((line) => line.split('\t'));
}

function findFirstMatchingEntry(text) {
  return KEYWORD_ENTRIES.find(({ keyword }) => text.includes(keyword));
}

describe('ICON_RULES', () => {
  test.each(readItemNameRows())('maps "%s" to %s', (name, expectedIconKey) => {
    expect(pickIconKey(name)).toBe(expectedIconKey);
  });

  test('uses only icon keys from the catalog', () => {
    expect(
      ICON_RULES.filter(({ iconKey }) => iconKey !== null && !ICON_CATALOG.has(iconKey)),
    ).toEqual([]);
  });

  test('has a rule for every catalog icon', () => {
    const ruleIconKeys = new Set(ICON_RULES.map(({ iconKey }) => iconKey));

    expect([...ICON_CATALOG.keys()].filter((iconKey) => !ruleIconKeys.has(iconKey))).toEqual([]);
  });

  test('has only lower-case NFC keywords', () => {
    const invalidEntries = KEYWORD_ENTRIES.filter(
      ({ keyword }) => keyword !== keyword.toLowerCase().normalize('NFC'),
    );

    expect(invalidEntries).toEqual([]);
  });

  test('has no blank or multi-line keyword from a misplaced comma', () => {
    const malformedEntries = KEYWORD_ENTRIES.filter(
      ({ keyword }) => keyword.trim() === '' || keyword.includes('\n'),
    );

    expect(malformedEntries).toEqual([]);
  });

  test('has no keyword shadowed by an earlier rule with another icon', () => {
    const shadowedEntries = KEYWORD_ENTRIES.map((entry) => ({
      ...entry,
      firstMatch: findFirstMatchingEntry(entry.keyword),
    })).filter(({ iconKey, firstMatch }) => firstMatch.iconKey !== iconKey);

    expect(shadowedEntries).toEqual([]);
  });
});

describe('createRule', () => {
  test('splits keywords across indented lines', () => {
    expect(createRule('door', 'door, dead bolt,\n    문')).toEqual({
      iconKey: 'door',
      keywords: ['door', 'dead bolt', '문'],
    });
  });

  test('converts an underscore to a space', () => {
    expect(createRule('water', '_tap, tap_').keywords).toEqual([' tap', 'tap ']);
  });
});
