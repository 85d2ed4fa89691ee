import * as fc from 'fast-check';

import { createWriterSimulation } from './createWriterSimulation';
import { PROPERTY_TIMEOUT_MS, runProperty } from './runProperty';
import { readRecords } from '../../src/store/recordStorage';
import { buildCounter, buildItems, buildState } from '../support/builders';
import { readSnapshotState, waitUntilIdle } from '../support/storage';

// No step checks Window, so the cycle never completes and every committed tap stays observable.
const STATE = buildState({
  items: buildItems('Door', 'Gas', 'Light', 'Window'),
  counters: [buildCounter()],
});

const tapArbitrary = fc.record({
  action: fc.constantFrom('tapInApp', 'tapAndroidWidget', 'tapIosWidget'),
  type: fc.constantFrom('incrementCounter', 'addItem', 'checkItem'),
  itemId: fc.constantFrom('door', 'gas', 'light'),
});
const stepArbitrary = fc.oneof(
  { weight: 5, arbitrary: tapArbitrary },
  { weight: 12, arbitrary: fc.constant({ action: 'advanceCall', shouldFail: false }) },
  { weight: 2, arbitrary: fc.constant({ action: 'advanceCall', shouldFail: true }) },
  { weight: 2, arbitrary: fc.record({ action: fc.constantFrom('load', 'kill', 'suspend') }) },
);

function expectEachCommittedTapOnce({ adapters, committedTaps }) {
  const listTapIds = (type) =>
    [...committedTaps].filter((tap) => tap.type === type).map(({ itemId }) => itemId);
  const { items, counters, history } = JSON.parse(adapters.sharedStore.text);
  const checkedIds = new Set(listTapIds('checkItem'));

  expect(counters[0].value).toBe(listTapIds('incrementCounter').length);
  expect(items.slice(STATE.items.length).map(({ id }) => id)).toEqual(listTapIds('addItem'));
  expect(new Set(items.filter(({ checkedAt }) => checkedAt).map(({ id }) => id))).toEqual(
    checkedIds,
  );
  expect(history.map(({ itemId }) => itemId)).toEqual([...checkedIds]);
}

function expectAccurateReports({
  committedTaps,
  widgetReplies,
  getState,
  isSaved,
  hasDroppedAppTap,
}) {
  const incorrectReplies = widgetReplies.filter(({ tap, isCommitted }) =>
    isCommitted ? !isSaved(tap) : committedTaps.has(tap),
  );
  const hasDiscardNotice = getState().notices.some(({ code }) => code === 'commandsDiscarded');

  expect(incorrectReplies).toEqual([]);
  expect(hasDroppedAppTap() && !hasDiscardNotice).toBe(false);
}

async function expectStoresToAgree({ adapters, getState }) {
  const state = readSnapshotState(adapters);

  expect(getState()).toMatchObject({
    loadStatus: 'ready',
    hasSaveFailed: false,
    pendingCommands: [],
    visibleState: state,
  });
  expect(await readRecords(adapters.keyValueStorage)).toEqual(state);
}

async function verifySteps(steps, recordEvent) {
  const simulation = createWriterSimulation(STATE, recordEvent);
  await waitUntilIdle();
  for (const step of steps) {
    await simulation.runStep(step);
    expectEachCommittedTapOnce(simulation);
    expectAccurateReports(simulation);
  }

  await simulation.finishCalls();
  if (simulation.getState().hasSaveFailed) recordEvent('retryAfterFailedSave');
  if (simulation.getState().loadStatus === 'failed') recordEvent('retryAfterFailedLoad');
  await simulation.runStep({ action: 'load' });
  await simulation.finishCalls();
  if (simulation.hasDroppedAppTap()) recordEvent('discard');

  expectEachCommittedTapOnce(simulation);
  expectAccurateReports(simulation);
  await expectStoresToAgree(simulation);
}

test(
  'any interleaving of writers, failures and kills applies each committed tap exactly once',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

    expect(await runProperty(stepsArbitrary, 300, verifySteps)).toEqual([
      'conflict',
      'discard',
      'killAfterWrite',
      'killBeforeWrite',
      'retryAfterFailedLoad',
      'retryAfterFailedSave',
    ]);
  },
  PROPERTY_TIMEOUT_MS,
);
