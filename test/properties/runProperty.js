import * as fc from 'fast-check';

const DEFAULT_SEED = 20270108;
const RUN_FACTOR = Number(process.env.PROPERTY_RUN_FACTOR ?? 1);

if (!Number.isInteger(RUN_FACTOR) || RUN_FACTOR < 1) {
  throw new Error('PROPERTY_RUN_FACTOR must be a positive integer');
}

export const PROPERTY_TIMEOUT_MS = 60000 * RUN_FACTOR;

/**
 * Calls `verifyCase(value, recordEvent)` for `caseCount` times PROPERTY_RUN_FACTOR values of
 * `arbitrary`. Resolves to the sorted names of the recorded events, so that a test can assert that
 * its generator reaches the situations that the property is about.
 */
export async function runProperty(arbitrary, caseCount, verifyCase, seed = DEFAULT_SEED) {
  const eventNames = new Set();
  const recordEvent = (eventName) => eventNames.add(eventName);
  await fc.assert(
    fc.asyncProperty(arbitrary, async (value) => verifyCase(value, recordEvent)),
    { seed, numRuns: caseCount * RUN_FACTOR },
  );
  return [...eventNames].sort();
}
