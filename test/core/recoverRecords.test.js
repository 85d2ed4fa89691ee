import { recoverRecords } from '../../src/core/recoverRecords';
import { validateRecords } from '../../src/core/validateRecords';
import {
  buildChecklistState,
  buildCounter,
  buildDate,
  buildState,
  checkItems,
} from '../support/builders';
import { listCheckedNames, listNames } from '../support/selectors';

const BACKUP = buildChecklistState([{ name: 'Parcel', repeat: false }, 'Door', 'Gas'], '5m');
const [PARCEL, DOOR, GAS] = BACKUP.items;

function recoverKinds(snapshotKinds, backup = BACKUP) {
  return recoverRecords(validateRecords({ ...backup, ...snapshotKinds }), validateRecords(backup));
}

test.each([
  ['an invalid field', { ...GAS, name: 42 }],
  ['an invalid id', { ...GAS, id: 42 }],
  ['the id of another record', { ...GAS, id: 'door' }],
  ['no content', null],
])('restores a record with %s', (_, record) => {
  expect(recoverKinds({ items: [PARCEL, DOOR, record] })).toMatchObject({
    state: BACKUP,
    hasSkippedRecords: false,
  });
});

test('restores a mistyped kind', () => {
  expect(recoverKinds({ items: 'none', settings: [] })).toMatchObject({
    state: BACKUP,
    hasSkippedRecords: false,
  });
});

test('restores a counter at its index', () => {
  const counters = ['Water', 'Tea', 'Laps'].map((name) => buildCounter({ name }));
  const { state } = recoverKinds({ counters: [null, counters[1], null] }, buildState({ counters }));

  expect(listNames(state.counters)).toEqual(['Water', 'Tea', 'Laps']);
});

test.each([{ name: 42 }, { checkedAt: 'never' }])('restores a history entry with %j', (changes) => {
  const backup = checkItems(checkItems(BACKUP, ['door'], buildDate('08:00', -1)), ['door']);
  const history = [backup.history[0], { ...backup.history[1], ...changes }];

  expect(recoverKinds({ history }, backup).state).toEqual(backup);
});

test('prefers a valid record of the snapshot to its older copy', () => {
  const { state } = recoverKinds({ items: [PARCEL, { ...DOOR, name: 'Back door' }, null] });

  expect(listNames(state.items)).toEqual(['Parcel', 'Back door', 'Gas']);
});

test('does not restore a deleted item beside an invalid one with a readable id', () => {
  const { state } = recoverKinds({ items: [DOOR, { ...GAS, name: 42 }] });

  expect(listNames(state.items)).toEqual(['Door', 'Gas']);
});

test('does not mistake a deleted item for the only copy of a record without an id', () => {
  expect(listNames(recoverKinds({ items: [DOOR, null] }).state.items)).toContain('Gas');
});

test('skips an invalid record that has no copy', () => {
  expect(recoverKinds({ items: [...BACKUP.items, { id: 'keys' }] })).toMatchObject({
    state: BACKUP,
    hasSkippedRecords: true,
  });
});

test('reports a kind that is invalid in both stores as skipped', () => {
  expect(recoverKinds({}, { ...BACKUP, parking: null }).hasSkippedRecords).toBe(true);
});

test('reports a record that is invalid in both stores although a deleted one is restored', () => {
  const backup = { ...BACKUP, items: [PARCEL, DOOR, null] };

  expect(recoverKinds({ items: [DOOR, null] }, backup).hasSkippedRecords).toBe(true);
});

describe('the check of a restored item', () => {
  const backup = checkItems(BACKUP, ['door']);
  const completedState = checkItems(backup, ['parcel', 'gas']);

  function recoverDoor(state) {
    const items = state.items.map((item) => (item.id === 'door' ? { ...item, name: 42 } : item));
    return recoverKinds({ ...state, items }, backup).state;
  }

  test('stays within the same cycle', () => {
    expect(listCheckedNames(recoverDoor(checkItems(backup, ['gas'])))).toEqual(['Door', 'Gas']);
  });

  test('stays during the wait', () => {
    expect(listCheckedNames(recoverDoor(completedState))).toContain('Door');
  });

  test('does not carry over into the next cycle', () => {
    const nextCycleState = checkItems(completedState, ['gas'], buildDate('09:00'));

    expect(listCheckedNames(recoverDoor(nextCycleState))).toEqual(['Gas']);
  });
});
