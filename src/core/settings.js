import { rescheduleReturn } from './cycle';

export function updateSettings(state, { changes }) {
  const nextState = { ...state, settings: { ...state.settings, ...changes } };
  const hasDelayChanged = nextState.settings.returnDelay !== state.settings.returnDelay;
  return hasDelayChanged ? rescheduleReturn(nextState) : nextState;
}
