/**
 * A scope is the list of record kinds that one request reads and writes. Validation takes most of
 * the time of a request, so the lists outside its scope are passed through as stored.
 */
import { parseSnapshot, serializeSnapshot } from '../core/snapshot';
import { createInitialState, RECORD_KINDS } from '../core/state';

export const CHECKLIST_SCOPE = ['items', 'cycle', 'settings', 'widgetPage', 'history'];

const SCOPES_BY_COMMAND_TYPE = { stepParkingFloor: ['parking'], incrementCounter: ['counters'] };
const SCOPES_BY_WIDGET_KIND = { parking: ['parking'], counter: ['counters'] };

export function getCommandScope(command) {
  return SCOPES_BY_COMMAND_TYPE[command.type] ?? CHECKLIST_SCOPE;
}

export function getWidgetScope(widgetConfig) {
  return SCOPES_BY_WIDGET_KIND[widgetConfig.kind] ?? CHECKLIST_SCOPE;
}

function pickKinds(state, scope) {
  return Object.fromEntries(scope.map((kind) => [kind, state[kind]]));
}

/**
 * Returns null when `snapshotText` is missing or unparsable, and throws for an invalid record,
 * which only the app can repair. Otherwise returns `{ state, serializeState }`: kinds outside
 * `scope` have their initial value in `state`, and their stored value in the text that
 * `serializeState(nextState)` returns.
 */
export function parseScope(snapshotText, scope) {
  // The extension only appends to the history and never shows it.
  const unvalidatedKinds = RECORD_KINDS.filter(
    (kind) => kind === 'history' || !scope.includes(kind),
  );
  const { state, invalidRecords } = parseSnapshot(snapshotText ?? '', { unvalidatedKinds });
  if (state === null) return null;
  if (invalidRecords.length > 0) {
    const [{ kind, index }] = invalidRecords;
    throw new Error(`snapshotText has an invalid record of kind "${kind}" at index ${index}`);
  }
  return {
    state: { ...createInitialState(), ...pickKinds(state, scope) },
    serializeState: (nextState) => serializeSnapshot({ ...state, ...pickKinds(nextState, scope) }),
  };
}

/** `parseScope` for a request that cannot be served without a snapshot. */
export function requireScope(snapshotText, scope) {
  const parsedScope = parseScope(snapshotText, scope);
  if (parsedScope === null) throw new Error('snapshotText is missing or unparsable');
  return parsedScope;
}
