import { parseSnapshot, serializeSnapshot } from '../../src/core/snapshot';
import { buildChecklistState } from '../support/builders';

const STATE = buildChecklistState(['Door']);

test('writes schemaVersion 1 beside the record kinds', () => {
  expect(JSON.parse(serializeSnapshot(STATE))).toEqual({ schemaVersion: 1, ...STATE });
});

test.each(['', '{"items":', 'null', '[]', '42', '"text"'])(
  'reports the text %p as an invalid snapshot',
  (text) => {
    expect(parseSnapshot(text)).toMatchObject({
      state: null,
      invalidRecords: [{ kind: 'snapshot', record: text }],
    });
  },
);

test('throws for a newer schemaVersion', () => {
  expect(() => parseSnapshot('{"schemaVersion":2}')).toThrow('schemaVersion 2 is newer');
});

test('passes a list in unvalidatedKinds through as stored', () => {
  const state = { ...STATE, history: [null] };

  expect(parseSnapshot(serializeSnapshot(state), { unvalidatedKinds: ['history'] })).toEqual({
    state,
    invalidRecords: [],
  });
});
