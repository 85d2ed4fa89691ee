import { createErrorLog } from '../../src/store/errorLog';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { buildNumberedNames } from '../support/builders';

const FAILURE_ENTRY = { loggedAt: '2027-01-08T13:12:00.000Z', reason: 'commit failed: Disk full' };

function logDiskFailure(errorLog) {
  return errorLog.logFailure('commit', new Error('Disk full'));
}

async function logAndReadRecords(records) {
  const errorLog = createErrorLog(createFakeAdapters());
  await errorLog.logInvalidRecords(
    records.map((record) => ({ kind: 'items', reason: 'invalid', record })),
  );
  return errorLog.readEntries();
}

test('keeps an entry across a relaunch', async () => {
  const adapters = createFakeAdapters();
  await logDiskFailure(createErrorLog(adapters));

  expect(await createErrorLog(adapters).readEntries()).toEqual([FAILURE_ENTRY]);
});

test('keeps the newest 20 entries', async () => {
  const records = buildNumberedNames('Record', 21);
  const entries = await logAndReadRecords(records);

  expect(entries.map(({ rawJson }) => JSON.parse(rawJson))).toEqual(records.slice(1));
});

test('truncates raw JSON to 10,000 characters', async () => {
  const [{ rawJson }] = await logAndReadRecords(['a'.repeat(20000)]);

  expect(rawJson).toHaveLength(10000);
});

test.each(['shouldFailReads', 'shouldFailWrites'])(
  'loses no entry while keyValueStorage.%s is set',
  async (faultName) => {
    const adapters = createFakeAdapters();
    const errorLog = createErrorLog(adapters);
    for (const hasFault of [false, true, false]) {
      adapters.keyValueStorage[faultName] = hasFault;
      await logDiskFailure(errorLog);
    }
    const entries = await createErrorLog(adapters).readEntries();

    expect(entries.filter(({ reason }) => reason === FAILURE_ENTRY.reason)).toHaveLength(3);
  },
);

test.each(['[{', '[null]', '{}'])('replaces the damaged log %s', async (text) => {
  const adapters = createFakeAdapters();
  adapters.keyValueStorage.values.set('diagnostics', text);
  const errorLog = createErrorLog(adapters);
  await logDiskFailure(errorLog);

  expect(await errorLog.readEntries()).toEqual([FAILURE_ENTRY]);
});
