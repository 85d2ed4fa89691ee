import { summarizeChecklist } from '../../src/core/checklist';
import { buildChecklistState, buildItems, buildState, checkItems } from '../support/builders';

test('splits the items into remaining and done, each by order', () => {
  const state = buildState({ items: buildItems('Door', 'Gas', 'Light', 'Window').reverse() });

  expect(summarizeChecklist(checkItems(state, ['light', 'door']))).toMatchObject({
    status: 'active',
    remainingItems: [{ name: 'Gas' }, { name: 'Window' }],
    doneItems: [{ name: 'Door' }, { name: 'Light' }],
  });
});

test('is empty with no items and no pending return', () => {
  expect(summarizeChecklist(buildState()).status).toBe('empty');
});

test('is all checked after completion deleted the only item', () => {
  const state = checkItems(buildChecklistState([{ name: 'Parcel', repeat: false }]), ['parcel']);

  expect(summarizeChecklist(state).status).toBe('allChecked');
});

test('does not report the completion time of an earlier cycle', () => {
  const state = buildState({
    items: buildItems({ checkedAt: '2027-01-08T13:12:00.000Z' }),
    cycle: { allDoneAt: '2027-01-04T13:00:00.000Z', returnAt: null },
  });

  expect(summarizeChecklist(state).completedAt).toBe('2027-01-08T13:12:00.000Z');
});
