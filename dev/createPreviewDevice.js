import AsyncStorage from '@react-native-async-storage/async-storage';
import { Children } from 'react';
import { createStore } from 'zustand/vanilla';

const SNAPSHOT_KEY = 'preview.snapshot';
const CLOCK_OFFSET_KEY = 'preview.clockOffsetMs';

function PreviewPager({ pageIndex, children }) {
  return Children.toArray(children)[pageIndex];
}

function doNothing() {}

/**
 * Returns browser stand-ins for the phone's `adapters`, and the controls of the device panel.
 * `?os=android` in the address selects Android's wording, and `?clock=24` the 24-hour clock.
 */
export function createPreviewDevice() {
  const faults = createStore(() => ({ shouldFailReads: false, shouldFailWrites: false }));
  const changeEvents = new EventTarget();
  const getClockOffsetMs = () => Number(localStorage.getItem(CLOCK_OFFSET_KEY));
  const notifyApp = () => changeEvents.dispatchEvent(new Event('change'));
  const query = new URLSearchParams(window.location.search);

  const sharedStore = {
    async readSnapshot() {
      if (faults.getState().shouldFailReads) throw new Error('Simulated read failure');
      return localStorage.getItem(SNAPSHOT_KEY);
    },
    async replaceSnapshot(expectedText, nextText) {
      if (faults.getState().shouldFailWrites) throw new Error('Simulated write failure');
      if (localStorage.getItem(SNAPSHOT_KEY) !== expectedText) return false;
      localStorage.setItem(SNAPSHOT_KEY, nextText);
      return true;
    },
    subscribeToChanges(listener) {
      changeEvents.addEventListener('change', listener);
      return () => changeEvents.removeEventListener('change', listener);
    },
  };

  const adapters = {
    platformName: query.get('os') ?? 'ios',
    sharedStore,
    keyValueStorage: AsyncStorage,
    reloadWidgets: doNothing,
    selectionStorage: { saveSelection: doNothing },
    clock: { getNow: () => new Date(Date.now() + getClockOffsetMs()) },
    createId: () => crypto.randomUUID(),
    getDeviceLocale: () => ({
      languageTag: navigator.language,
      uses24HourClock: query.get('clock') === '24',
    }),
    haptics: { playTap: doNothing, playSuccess: doNothing },
    hideSplashScreen: doNothing,
    setNativeAppearance: doNothing,
    restartIfTimeZoneChanged: doNothing,
    Pager: PreviewPager,
  };

  return {
    adapters,
    faults,
    notifyApp,
    advanceClock(durationMs) {
      localStorage.setItem(CLOCK_OFFSET_KEY, getClockOffsetMs() + durationMs);
      notifyApp();
    },
    /** React Navigation reads links from the browser's address: app://add becomes /add. */
    openUrl(url) {
      window.location.assign(url.replace('app://', '/'));
    },
    eraseDevice() {
      localStorage.clear();
      window.location.assign('/');
    },
  };
}
