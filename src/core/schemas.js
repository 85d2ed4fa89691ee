import { boolean, number, object, string } from 'yup';

import { MAX_COUNTER_VALUE, MAX_FLOOR, MIN_FLOOR } from './limits';
import { counterNameSchema, itemNameSchema } from './names';
import { APPEARANCES, RETURN_DELAYS } from './state';

const ISO_TIMESTAMP = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

export function isTimestamp(value) {
  return typeof value === 'string' && ISO_TIMESTAMP.test(value) && !Number.isNaN(Date.parse(value));
}

const requiredText = string().required();
const timestamp = string().test(
  'timestamp',
  '${path} must be an ISO 8601 timestamp',
  (value) => value === null || isTimestamp(value),
);
const nullableTimestamp = timestamp.nullable();
const nonNegativeInteger = number().required().integer().min(0);

/** The schema of one record of each kind. `items`, `counters` and `history` are lists of them. */
export const RECORD_SCHEMAS = {
  items: object({
    id: requiredText,
    name: itemNameSchema,
    repeat: boolean().required(),
    iconKey: requiredText,
    iconMode: string().defined().oneOf(['auto', 'manual']),
    order: number().required().integer(),
    checkedAt: nullableTimestamp,
    lastCheckedAt: nullableTimestamp,
    previousCheckedAt: nullableTimestamp,
    createdAt: timestamp,
  }).required(),
  cycle: object({ allDoneAt: nullableTimestamp, returnAt: nullableTimestamp })
    .required()
    .test(
      'completedBeforeReturn',
      'returnAt must be null while allDoneAt is null',
      (cycle) => cycle.returnAt === null || cycle.allDoneAt !== null,
    ),
  settings: object({
    returnDelay: string().defined().oneOf(RETURN_DELAYS),
    onboarded: boolean().required(),
    appearance: string().defined().oneOf(APPEARANCES),
  }).required(),
  parking: object({
    floor: number().defined().nullable().integer().min(MIN_FLOOR).max(MAX_FLOOR).notOneOf([0]),
    updatedAt: nullableTimestamp,
  }).required(),
  counters: object({
    id: requiredText,
    name: counterNameSchema,
    value: nonNegativeInteger.max(MAX_COUNTER_VALUE),
    updatedAt: timestamp,
  }).required(),
  widgetPage: object({ lockPage: nonNegativeInteger, nextIndex: nonNegativeInteger }).required(),
  history: object({
    itemId: requiredText,
    name: itemNameSchema,
    iconKey: requiredText,
    checkedAt: timestamp,
  }).required(),
};
