export const MAX_ITEM_COUNT = 50;
export const MAX_COUNTER_COUNT = 50;
export const MAX_COUNTER_VALUE = 999999;

/** Name lengths are in graphemes. */
export const MAX_ITEM_NAME_LENGTH = 30;
export const MAX_COUNTER_NAME_LENGTH = 20;

/** Bounds the stored size of a name, since one grapheme can hold any number of code units. */
export const MAX_NAME_CODE_UNITS = 500;

export const MIN_FLOOR = -9;
export const MAX_FLOOR = 99;

export const MAX_HISTORY_ENTRY_COUNT = 200;
export const HISTORY_RETENTION_DAYS = 7;
