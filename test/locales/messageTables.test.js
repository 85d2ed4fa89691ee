import { readdirSync } from 'node:fs';
import path from 'node:path';

import { ICON_CATALOG } from '../../src/core/icons/catalog';
import { ICON_NAME_MESSAGES } from '../../src/locales/iconNameMessages';

const LOCALES_DIRECTORY = path.join(__dirname, '../../src/locales');
const FILE_NAMES = readdirSync(LOCALES_DIRECTORY).filter((fileName) =>
  /Messages\.js(on)?$/.test(fileName),
);

function loadMessageTable(fileName) {
  const moduleExports = require(path.join(LOCALES_DIRECTORY, fileName));
  return fileName.endsWith('.json') ? moduleExports : Object.values(moduleExports)[0];
}

/** Returns `[keyPath, message]` for each string and function in the nested `messages`. */
function flattenMessages(messages, keyPath = '') {
  if (typeof messages !== 'object') return [[keyPath, messages]];
  return Object.entries(messages).flatMap(([key, value]) =>
    flattenMessages(value, `${keyPath}.${key}`),
  );
}

function listSignatures(messages) {
  return flattenMessages(messages).map(([keyPath, message]) =>
    typeof message === 'function' ? `${keyPath}(${message.length})` : keyPath,
  );
}

describe.each(FILE_NAMES)('%s', (fileName) => {
  const { en, ko } = loadMessageTable(fileName);

  test('has every message in both languages, with the same parameter count', () => {
    expect(listSignatures(ko)).toEqual(listSignatures(en));
  });

  test('has no English phrase left in Korean', () => {
    const untranslatedMessages = flattenMessages(ko).filter(
      ([, message]) => typeof message === 'string' && /^[A-Z][a-z]+ [ -~]+$/.test(message),
    );

    expect(untranslatedMessages).toEqual([]);
  });
});

test('every catalog icon has a screen reader name', () => {
  expect(Object.keys(ICON_NAME_MESSAGES.en)).toEqual([...ICON_CATALOG.keys()]);
});
