import { reloadAppAsync } from 'expo';
import { clearInitialURL } from 'expo-linking';
import { getCalendars } from 'expo-localization';

const launchTimeZone = getCalendars()[0].timeZone;

/** Hermes caches the time zone for the life of its runtime, so only a new runtime gets a change. */
export function restartIfTimeZoneChanged() {
  if (getCalendars()[0].timeZone === launchTimeZone) return;
  clearInitialURL();
  reloadAppAsync('The time zone changed');
}
