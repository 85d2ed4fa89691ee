import { validateRecords } from '../../src/core/validateRecords';
import { buildCounter, buildItem, buildItems, buildState, checkItems } from '../support/builders';

const STATE = checkItems(buildState({ items: buildItems('Door'), counters: [buildCounter()] }), [
  'door',
]);

function listInvalidKinds(kind, changes) {
  const value = Array.isArray(STATE[kind])
    ? [{ ...STATE[kind][0], ...changes }]
    : { ...STATE[kind], ...changes };
  return validateRecords({ ...STATE, [kind]: value }).invalidRecords.map((invalid) => invalid.kind);
}

test.each([
  ['items', { id: '' }],
  ['items', { name: '' }],
  ['items', { name: null }],
  ['items', { name: 'a'.repeat(31) }],
  ['items', { repeat: 'true' }],
  ['items', { iconKey: 7 }],
  ['items', { iconMode: 'random' }],
  ['items', { order: 1.5 }],
  ['items', { checkedAt: undefined }],
  ['items', { checkedAt: 'January 8, 2027' }],
  ['items', { lastCheckedAt: '2027-13-08T13:12:00.000Z' }],
  ['items', { previousCheckedAt: 0 }],
  ['items', { createdAt: null }],
  ['cycle', { returnAt: 'soon' }],
  ['cycle', { allDoneAt: null }],
  ['settings', { returnDelay: '2h' }],
  ['settings', { onboarded: 1 }],
  ['settings', { appearance: 'sepia' }],
  ['parking', { floor: 0 }],
  ['parking', { floor: -10 }],
  ['parking', { floor: 100 }],
  ['parking', { floor: '2' }],
  ['counters', { name: 'a'.repeat(21) }],
  ['counters', { value: -1 }],
  ['counters', { value: 0.5 }],
  ['counters', { value: 1000000 }],
  ['counters', { updatedAt: null }],
  ['widgetPage', { lockPage: -1 }],
  ['widgetPage', { nextIndex: null }],
  ['history', { itemId: undefined }],
  ['history', { checkedAt: null }],
])('rejects %s with %p', (kind, changes) => {
  expect(listInvalidKinds(kind, changes)).toEqual([kind]);
});

test.each([
  ['items', { name: '🔑'.repeat(30) }],
  ['items', { iconKey: 'hovercraft' }],
  ['parking', { floor: -9 }],
  ['parking', { floor: 99 }],
  ['counters', { value: 999999 }],
])('accepts %s with %p', (kind, changes) => {
  expect(listInvalidKinds(kind, changes)).toEqual([]);
});

test.each([null, 42, 'Door', [[]]])('skips the list element %p and keeps the next', (record) => {
  expect(validateRecords({ ...STATE, items: [record, buildItem()] })).toMatchObject({
    state: { items: [{ name: 'Door' }] },
    invalidRecords: [{ kind: 'items', index: 0, record }],
  });
});

test('rejects the second record with the same id', () => {
  const { invalidRecords } = validateRecords({ ...STATE, items: buildItems('Door', 'Door') });

  expect(invalidRecords).toMatchObject([{ index: 1, reason: 'id door is a duplicate' }]);
});

test('gives a mistyped kind its initial value and keeps the other kinds', () => {
  expect(validateRecords({ ...STATE, counters: {} })).toMatchObject({
    state: { ...STATE, counters: [] },
    invalidRecords: [{ kind: 'counters', index: null }],
  });
});
