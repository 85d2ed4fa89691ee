import { applyCommand, applyWidgetCommand } from '../core/commands';
import { applyReturn } from '../core/cycle';

// A command is applied once for the screen and once for the commit. Reusing the first result keeps
// object identities, so that the commit renders nothing again.
const lastReplayByPendingCommand = new WeakMap();

function replayCommand(baseState, pendingCommand) {
  const lastReplay = lastReplayByPendingCommand.get(pendingCommand);
  if (lastReplay?.baseState === baseState) return lastReplay.result;

  const { command, issuedAt, isFromWidget } = pendingCommand;
  const result = isFromWidget
    ? applyWidgetCommand(baseState, command, issuedAt)
    : applyCommand(baseState, command, issuedAt);
  lastReplayByPendingCommand.set(pendingCommand, { baseState, result });
  return result;
}

/**
 * Applies each of `pendingCommands` at the time it was issued. Returns the `state` at `now` and
 * `errorCodes`, one for each command.
 */
export function replayCommands(baseState, pendingCommands, now) {
  let state = baseState;
  const errorCodes = [];
  for (const pendingCommand of pendingCommands) {
    const result = replayCommand(state, pendingCommand);
    state = result.state;
    errorCodes.push(result.errorCode);
  }
  return { state: applyReturn(state, now), errorCodes };
}
