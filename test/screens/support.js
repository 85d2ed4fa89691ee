import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Children } from 'react';
import { AppState, Linking, Platform } from 'react-native';

import App from '../../src/App';
import { createAppStore } from '../../src/store/createAppStore';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { buildItems, buildState, NOW } from '../support/builders';

/** Longer than a screen transition and than the double-tap timeout. */
const SETTLE_TIME_MS = 600;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
});

function FakePager({ pageIndex, children }) {
  return Children.toArray(children)[pageIndex];
}

/** `createFakeAdapters` with the adapters that screens add. The clock follows the fake timers. */
export function createScreenAdapters({ initialUrl = null, ...options } = {}) {
  jest.setSystemTime(options.now ?? NOW);
  return {
    ...createFakeAdapters(options),
    clock: { getNow: () => new Date() },
    platformName: Platform.OS,
    haptics: { playTap: jest.fn(), playSuccess: jest.fn() },
    hideSplashScreen: jest.fn(),
    setNativeAppearance: jest.fn(),
    getInitialUrl: () => initialUrl,
    restartIfTimeZoneChanged: jest.fn(),
    Pager: FakePager,
  };
}

export async function advanceTime(durationMs = SETTLE_TIME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts `Root` with a new store, as a cold launch does. */
export async function launchApp(adapters, Root = App) {
  render(<Root store={createAppStore(adapters)} adapters={adapters} />);
  await advanceTime(0);
  await advanceTime();
}

/** Launches the app with `createScreenAdapters(options)` and resolves to those adapters. */
export async function renderApp(options) {
  const adapters = createScreenAdapters(options);
  await launchApp(adapters);
  return adapters;
}

/** `definitions` are the arguments of `buildItems`. */
export function renderChecklist(definitions, { settings, ...options } = {}) {
  return renderApp({
    state: buildState({ items: buildItems(...definitions), settings }),
    ...options,
  });
}

export function getRow(name) {
  return screen.getByRole('checkbox', { name });
}

/** Presses `element` at the vertical screen coordinate `pageY`, without advancing the time. */
export function pressAt(element, pageY) {
  fireEvent.press(element, { nativeEvent: { pageX: 100, pageY, timestamp: Date.now() } });
}

export async function pressByRole(role, name) {
  pressAt(screen.getByRole(role, { name }), 300);
  await advanceTime();
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export function typeName(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

export async function openEditScreen(rowName) {
  fireEvent(getRow(rowName), 'longPress');
  await advanceTime();
}

/** Calls the listeners of a mocked `addEventListener` whose subscription has not been removed. */
async function callListeners({ mock }, event) {
  const activeCalls = mock.calls.filter(
    (_, index) => mock.results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(event)));
  await advanceTime();
}

export function openLink(url) {
  return callListeners(Linking.addEventListener, { url });
}

export function changeAppState(appState) {
  return callListeners(AppState.addEventListener, appState);
}
