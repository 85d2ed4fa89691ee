import { createFakeKeyValueStorage } from './createFakeKeyValueStorage';
import { createFakeSharedStore } from './createFakeSharedStore';
import { serializeSnapshot } from '../../src/core/snapshot';
import { NOW } from '../support/builders';

/**
 * Returns the adapters that the store needs. With `state`, both stores hold it; without, they are
 * those of a fresh install. Assign `clock.now` to move the time.
 */
export function createFakeAdapters({
  state,
  now = NOW,
  languageTag = 'en-US',
  uses24HourClock = false,
} = {}) {
  const recordPairs = Object.entries(state ?? {}).map(([kind, value]) => [
    kind,
    JSON.stringify(value),
  ]);
  const clock = { now, getNow: () => clock.now };
  let createdIdCount = 0;

  return {
    sharedStore: createFakeSharedStore(state ? serializeSnapshot(state) : null),
    keyValueStorage: createFakeKeyValueStorage(recordPairs),
    reloadWidgets: jest.fn(),
    clock,
    getDeviceLocale: () => ({ languageTag, uses24HourClock }),
    createId() {
      createdIdCount += 1;
      return `created-${createdIdCount}`;
    },
  };
}
