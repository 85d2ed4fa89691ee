import { resolveLanguage } from '../locales/resolveLanguage';

/** Returns the current `{ now, language, uses24HourClock }` of the device. */
export function readRenderOptions({ clock, getDeviceLocale }) {
  const { languageTag, uses24HourClock } = getDeviceLocale();
  return { now: clock.getNow(), language: resolveLanguage(languageTag), uses24HourClock };
}
