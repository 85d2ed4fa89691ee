import * as fc from 'fast-check';

import {
  applyDamage,
  detectableDamageArbitrary,
  INTACT_STATE,
  unrestrictedDamageArbitrary,
} from './damageArbitraries';
import { PROPERTY_TIMEOUT_MS, runProperty } from './runProperty';
import { parseSnapshot } from '../../src/core/snapshot';
import { buildWidgetTimeline, WIDGET_SIZES_BY_KIND } from '../../src/core/widgets/widgetModel';
import { readRecords } from '../../src/store/recordStorage';
import { parseJson } from '../../src/utils/parseJson';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { buildItem, buildRenderOptions } from '../support/builders';
import { launchStore } from '../support/storage';

const LIST_KINDS = ['items', 'counters', 'history'];

// The outdated backup predates the widget taps that deleted a one-time item.
const BACKUP_STATES = {
  current: INTACT_STATE,
  outdated: {
    ...INTACT_STATE,
    items: [buildItem({ name: 'Parcel', repeat: false }), ...INTACT_STATE.items],
  },
  empty: undefined,
};

const scenarioArbitrary = fc.boolean().chain((isDetectable) =>
  fc.record({
    isDetectable: fc.constant(isDetectable),
    damage: isDetectable ? detectableDamageArbitrary : unrestrictedDamageArbitrary,
    backupName: fc.constantFrom(...Object.keys(BACKUP_STATES)),
    isBackupUnreadableAtLaunch: fc.boolean(),
  }),
);

async function expectNothingOverwritten(adapters, damagedText, backupState = {}) {
  expect(adapters.sharedStore.text).toBe(damagedText);
  expect(await readRecords(adapters.keyValueStorage)).toEqual(backupState);
}

async function expectUsableState(adapters, state) {
  expect(parseSnapshot(adapters.sharedStore.text)).toEqual({ state, invalidRecords: [] });
  expect(await readRecords(adapters.keyValueStorage)).toEqual(state);
  for (const [kind, [size]] of Object.entries(WIDGET_SIZES_BY_KIND)) {
    const widgetConfig = {
      kind,
      size,
      itemId: state.items[0]?.id,
      counterId: state.counters[0]?.id,
    };
    expect(() => buildWidgetTimeline(state, widgetConfig, buildRenderOptions())).not.toThrow();
  }
}

function expectUndamagedRecordsToSurvive(damagedText, state) {
  const damagedSnapshot = parseJson(damagedText).value;
  for (const kind of LIST_KINDS.filter((listKind) => Array.isArray(damagedSnapshot?.[listKind]))) {
    const storedTexts = damagedSnapshot[kind].map((record) => JSON.stringify(record));
    const undamagedRecords = INTACT_STATE[kind].filter((record) =>
      storedTexts.includes(JSON.stringify(record)),
    );
    // A changed but valid timestamp in another record can end the cycle, which clears `checkedAt`.
    for (const { checkedAt, ...fields } of undamagedRecords) {
      expect(state[kind]).toContainEqual(expect.objectContaining(fields));
    }
  }
}

function expectFullRepair({ visibleState, notices }) {
  const items = visibleState.items
    .filter(({ id }) => id !== 'parcel')
    .sort((first, second) => first.id.localeCompare(second.id));

  expect({ ...visibleState, items }).toEqual(INTACT_STATE);
  expect(notices).toEqual([{ code: 'recordsRestored' }]);
}

async function verifyScenario(
  { isDetectable, damage, backupName, isBackupUnreadableAtLaunch },
  recordEvent,
) {
  const backupState = BACKUP_STATES[backupName];
  const adapters = createFakeAdapters({ state: backupState });
  const damagedText = applyDamage(JSON.stringify({ schemaVersion: 1, ...INTACT_STATE }), damage);
  adapters.sharedStore.text = damagedText;
  adapters.keyValueStorage.shouldFailReads = isBackupUnreadableAtLaunch;
  const store = await launchStore(adapters);
  adapters.keyValueStorage.shouldFailReads = false;

  if (store.getState().loadStatus === 'failed') {
    recordEvent('failedLoad');
    await expectNothingOverwritten(adapters, damagedText, backupState);
    // Damage that raises the version cannot be told from the snapshot of a newer release.
    if (parseJson(damagedText).value?.schemaVersion > 1) return;
    await store.getState().loadSnapshot();
  }

  const { loadStatus, visibleState, notices } = store.getState();
  notices.forEach(({ code }) => recordEvent(code));
  expect(loadStatus).toBe('ready');
  await expectUsableState(adapters, visibleState);
  expectUndamagedRecordsToSurvive(damagedText, visibleState);
  if (isDetectable && backupState) expectFullRepair(store.getState());
}

test(
  'any damage to the snapshot keeps the valid records and every good copy',
  async () => {
    expect(await runProperty(scenarioArbitrary, 200, verifyScenario)).toEqual([
      'failedLoad',
      'recordsRestored',
      'recordsSkipped',
    ]);
  },
  PROPERTY_TIMEOUT_MS,
);
