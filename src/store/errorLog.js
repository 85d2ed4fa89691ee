import { array, object, string } from 'yup';

import { createTaskQueue } from './createTaskQueue';
import { isTimestamp } from '../core/schemas';
import { parseJson } from '../utils/parseJson';

const ERROR_LOG_KEY = 'diagnostics';
const MAX_ENTRY_COUNT = 20;

// Keeps a full log below the 2 MB that AsyncStorage can read from one key on Android.
const MAX_TEXT_LENGTH = 10000;

const entriesSchema = array(
  object({
    loggedAt: string().test('timestamp', isTimestamp),
    reason: string().required(),
    rawJson: string(),
  }).required(),
).required();

/** The local log of storage failures and invalid records: `{ loggedAt, reason, rawJson? }`. */
export function createErrorLog({ keyValueStorage, clock }) {
  const enqueueTask = createTaskQueue();
  let unsavedEntries = [];

  function appendUnsavedEntry({ reason, record }) {
    const entry = {
      loggedAt: clock.getNow().toISOString(),
      reason: reason.slice(0, MAX_TEXT_LENGTH),
      rawJson: JSON.stringify(record)?.slice(0, MAX_TEXT_LENGTH),
    };
    unsavedEntries = [...unsavedEntries, entry].slice(-MAX_ENTRY_COUNT);
  }

  async function readAllEntries() {
    const { value } = parseJson(await keyValueStorage.getItem(ERROR_LOG_KEY));
    const savedEntries = entriesSchema.isValidSync(value, { strict: true }) ? value : [];
    return [...savedEntries, ...unsavedEntries].slice(-MAX_ENTRY_COUNT);
  }

  /** Never rejects: entries that cannot be saved stay in memory until the next append. */
  function appendEntries(entries) {
    return enqueueTask(async () => {
      entries.forEach(appendUnsavedEntry);
      try {
        await keyValueStorage.setItem(ERROR_LOG_KEY, JSON.stringify(await readAllEntries()));
        unsavedEntries = [];
      } catch (error) {
        appendUnsavedEntry({ reason: `saveErrorLog failed: ${error.message}` });
      }
    });
  }

  return {
    logFailure: (operationName, error) =>
      appendEntries([{ reason: `${operationName} failed: ${error.message}` }]),
    logInvalidRecords: (invalidRecords) =>
      appendEntries(
        invalidRecords.map(({ kind, reason, record }) => ({
          reason: `${kind}: ${reason}`,
          record,
        })),
      ),
    /** Resolves to the entries, oldest first. */
    readEntries: () => enqueueTask(readAllEntries),
  };
}
