import { canRestoreChecklist, createUndoCommand } from '../../src/core/undo';
import { applyCommands, buildChecklistState, buildDate, checkItems } from '../support/builders';
import { listCheckedNames } from '../support/selectors';

const STATE = checkItems(buildChecklistState(['Door', 'Gas', { name: 'Parcel', repeat: false }]), [
  'parcel',
]);
const DOOR_CHECKED_STATE = checkItems(STATE, ['door']);
const COMPLETED_STATE = checkItems(DOOR_CHECKED_STATE, ['gas']);
const UNDO_DOOR_CHECK = createUndoCommand(STATE, DOOR_CHECKED_STATE);
const UNDO_COMPLETION = createUndoCommand(DOOR_CHECKED_STATE, COMPLETED_STATE);

test('reverts a completion, with the deleted one-time item', () => {
  expect(applyCommands(COMPLETED_STATE, [UNDO_COMPLETION])).toEqual(DOOR_CHECKED_STATE);
});

test('applies to equal records that were read again', () => {
  expect(canRestoreChecklist(JSON.parse(JSON.stringify(DOOR_CHECKED_STATE)), UNDO_DOOR_CHECK)).toBe(
    true,
  );
});

test('is not offered after another check', () => {
  expect(canRestoreChecklist(COMPLETED_STATE, UNDO_DOOR_CHECK)).toBe(false);
});

test('changes nothing after another check', () => {
  expect(applyCommands(COMPLETED_STATE, [UNDO_DOOR_CHECK])).toBe(COMPLETED_STATE);
});

test('restores no check after the return', () => {
  expect(
    listCheckedNames(applyCommands(COMPLETED_STATE, [UNDO_COMPLETION], buildDate('09:12'))),
  ).toEqual([]);
});

test('keeps a parking floor that was saved in between', () => {
  const commands = [{ type: 'stepParkingFloor', direction: 1 }, UNDO_DOOR_CHECK];

  expect(applyCommands(DOOR_CHECKED_STATE, commands)).toMatchObject({
    items: STATE.items,
    parking: { floor: 1 },
  });
});

test('restores a pending return with the delay that was chosen in between', () => {
  const uncheckedState = applyCommands(COMPLETED_STATE, [{ type: 'uncheckItem', itemId: 'gas' }]);
  const state = applyCommands(uncheckedState, [
    { type: 'updateSettings', changes: { returnDelay: '5m' } },
    createUndoCommand(COMPLETED_STATE, uncheckedState),
  ]);

  expect(state.cycle.returnAt).toBe('2027-01-08T13:17:00.000Z');
});
