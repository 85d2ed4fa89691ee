import { countGraphemes } from 'unicode-segmenter/grapheme';
import { string } from 'yup';

import { MAX_COUNTER_NAME_LENGTH, MAX_ITEM_NAME_LENGTH, MAX_NAME_CODE_UNITS } from './limits';

const WHITESPACE_RUN = /[\s\u0085]+/g;
const LINE_BREAK_OR_TAB = /[\t-\r\u0085\u2028\u2029]/;

// Trailing invisible characters stay, because emoji end in variation selectors and tags.
const LEADING_INVISIBLE_RUN = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]+/u;

/** Returns `rawName` in NFC, trimmed and on one line. An invisible name becomes ''. */
export function normalizeName(rawName) {
  return rawName
    .normalize('NFC')
    .replace(WHITESPACE_RUN, (run) => (LINE_BREAK_OR_TAB.test(run) ? ' ' : run))
    .replace(LEADING_INVISIBLE_RUN, '')
    .trimEnd();
}

/** Returns the number of graphemes that `rawName` has once it is saved. */
export function getNameLength(rawName) {
  return countGraphemes(normalizeName(rawName));
}

function isWithinLength(name, maxLength) {
  if (name.length <= maxLength) return true;
  return name.length <= MAX_NAME_CODE_UNITS && countGraphemes(name) <= maxLength;
}

// Each validation message is the `errorCode` of a refused command.
function createNameSchema(maxLength) {
  return string()
    .required('nameEmpty')
    .test('maxLength', 'nameTooLong', (name) => isWithinLength(name, maxLength));
}

export const itemNameSchema = createNameSchema(MAX_ITEM_NAME_LENGTH);
export const counterNameSchema = createNameSchema(MAX_COUNTER_NAME_LENGTH);

/** Returns 'nameEmpty', 'nameTooLong', or null when `nameSchema` accepts `rawName`. */
export function getNameErrorCode(rawName, nameSchema) {
  try {
    nameSchema.validateSync(normalizeName(rawName));
    return null;
  } catch (error) {
    if (error.name !== 'ValidationError') throw error;
    return error.message;
  }
}
