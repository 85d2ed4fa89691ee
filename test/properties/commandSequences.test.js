/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import * as fc from 'fast-check';

import { returnDelayArbitrary, stepArbitrary, widgetConfigArbitrary } from './commandArbitraries';
import { findNextDayStart, getCheckDeadline } from './referenceDeadlines';
import { PROPERTY_TIMEOUT_MS, runProperty } from './runProperty';
import { isChecked } from '../../src/core/checklist';
import { applyCommand, applyWidgetCommand } from '../../src/core/commands';
import { applyReturn } from '../../src/core/cycle';
import { parseSnapshot, serializeSnapshot } from '../../src/core/snapshot';
import { createUndoCommand } from '../../src/core/undo';
import { buildWidgetTimeline } from '../../src/core/widgets/widgetModel';
import { buildChecklistState, buildCounter, buildRenderOptions } from '../support/builders';
import { createModelBuilder } from '../support/widgetModels';

const MINUTE_MS = 60 * 1000;
const SHARED_ENTRY_WINDOW_MS = 5 * MINUTE_MS;

// [zone, instant of the transition, minutes behind UTC before it, and after it]. A past year,
// because the time zone database can revise a future one.
const TRANSITIONS = [
  ['America/New_York', '2024-03-10T07:00Z', 300, 240],
  ['America/New_York', '2024-11-03T06:00Z', 240, 300],
  ['America/Santiago', '2024-04-07T03:00Z', 180, 240],
  ['America/Santiago', '2024-09-08T04:00Z', 240, 180],
  ['America/Havana', '2024-03-10T05:00Z', 300, 240],
  ['America/Havana', '2024-11-03T05:00Z', 240, 300],
  ['Australia/Lord_Howe', '2024-04-06T15:00Z', -660, -630],
  ['Australia/Lord_Howe', '2024-10-05T15:30Z', -630, -660],
];

const scenarioArbitrary = fc.record({
  minutesBeforeTransition: fc.integer({ min: 0, max: 30 * 60 }),
  returnDelay: returnDelayArbitrary,
  steps: fc.array(fc.tuple(stepArbitrary, widgetConfigArbitrary), { maxLength: 30, size: 'max' }),
});

function expectValidState(state) {
  expect(parseSnapshot(serializeSnapshot(state))).toEqual({ state, invalidRecords: [] });
  const isWaitingWithUncheckedItem = state.cycle.returnAt !== null && !state.items.every(isChecked);
  expect(isWaitingWithUncheckedItem).toBe(false);
}

function expectChecksToEndAtDeadlines(state, time) {
  for (const item of state.items.filter((other) => other.repeat && isChecked(other))) {
    const isCheckedAt = (readTime) =>
      isChecked(applyReturn(state, new Date(readTime)).items.find(({ id }) => id === item.id));
    const deadline = getCheckDeadline(item, state);

    expect(deadline).toBeGreaterThan(time);
    expect(Date.parse(item.checkedAt)).toBeLessThanOrEqual(time + 60 * MINUTE_MS);
    expect([isCheckedAt(deadline - 1), isCheckedAt(deadline)]).toEqual([true, false]);
  }
}

function expectTimelineToMatchModels(state, time, widgetConfig) {
  const now = new Date(time);
  const timeline = buildWidgetTimeline(state, widgetConfig, buildRenderOptions({ now }));
  const currentState = applyReturn(state, now);
  const deadlines = currentState.items
    .filter(isChecked)
    .map((item) => getCheckDeadline(item, currentState))
    .filter(Number.isFinite);

  // Sampling at deadlines and midnights also detects a missing entry. Between two close
  // expiries, a widget may still wait for the entry that they share.
  const isBetweenCloseExpiries = (sampleTime) =>
    deadlines.some((first) =>
      deadlines.some(
        (second) =>
          first <= sampleTime && sampleTime < second && second - first <= SHARED_ENTRY_WINDOW_MS,
      ),
    );
  const midnight = findNextDayStart(time);
  const changeTimes = [...deadlines, midnight, findNextDayStart(midnight)];
  const sampleTimes = new Set([
    ...timeline.map(({ date }) => date.getTime()),
    ...changeTimes.filter((changeTime) => !isBetweenCloseExpiries(changeTime)),
  ]);

  const buildModel = createModelBuilder(widgetConfig);
  for (const sampleTime of sampleTimes) {
    const shownEntry = timeline.findLast(({ date }) => date.getTime() <= sampleTime);
    expect(shownEntry.model).toEqual(buildModel(state, { now: new Date(sampleTime) }));
  }
}

function getClockEventName(state, offsetMs) {
  if (offsetMs < 0) return 'clockCorrection';
  return state.cycle.returnAt ? 'return' : 'expiry';
}

function verifyScenario({ returnDelay, steps }, startTime, recordEvent) {
  const items = ['Door', 'Gas', { name: 'Parcel', repeat: false }];
  let storedState = { ...buildChecklistState(items, returnDelay), counters: [buildCounter()] };
  let time = startTime;
  let undoCommand = createUndoCommand(storedState, storedState);

  for (const [step, widgetConfig] of steps) {
    const previousState = applyReturn(storedState, new Date(time));
    if (step.type === 'stepClock') {
      time += step.offsetMs;
      const nextState = applyReturn(previousState, new Date(time));
      if (nextState !== previousState) recordEvent(getClockEventName(previousState, step.offsetMs));
      // Time passes with no process running, but a clock correction lasts only once it is saved.
      if (step.offsetMs < 0) storedState = nextState;
    } else {
      const applyStep = step.isFromWidget ? applyWidgetCommand : applyCommand;
      const command = step.type === 'undo' ? undoCommand : step;
      const { state, errorCode } = applyStep(storedState, command, new Date(time));
      storedState = state;
      if (step.itemId) undoCommand = createUndoCommand(previousState, state);
      if (errorCode) recordEvent('refusal');
      if (state.cycle.returnAt && !previousState.cycle.returnAt) recordEvent('completion');
    }

    const currentState = applyReturn(storedState, new Date(time));
    expectValidState(currentState);
    expectChecksToEndAtDeadlines(currentState, time);
    expectTimelineToMatchModels(storedState, time, widgetConfig);
  }
}

test.each(TRANSITIONS)(
  'any commands and clock steps keep the state, deadlines and timelines correct in %s around %s',
  async (timeZone, transitionTimestamp, offsetBefore, offsetAfter) => {
    globalThis.setTimeZone(timeZone);
    const transitionTime = Date.parse(transitionTimestamp);
    expect(new Date(transitionTime - 1).getTimezoneOffset()).toBe(offsetBefore);
    expect(new Date(transitionTime).getTimezoneOffset()).toBe(offsetAfter);

    const eventNames = await runProperty(
      scenarioArbitrary,
      40,
      (scenario, recordEvent) => {
        const startTime = transitionTime - scenario.minutesBeforeTransition * MINUTE_MS;
        verifyScenario(scenario, startTime, recordEvent);
      },
      transitionTime / MINUTE_MS,
    );

    expect(eventNames).toEqual(['clockCorrection', 'completion', 'expiry', 'refusal', 'return']);
  },
  PROPERTY_TIMEOUT_MS,
);
