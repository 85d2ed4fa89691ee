import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, pressAt, pressButton, pressByRole, renderChecklist } from './support';
import { readSnapshotState } from '../support/storage';

const FIRST_HELP_STEPS = {
  ios: [
    ['Add widgets', 'Touch and hold the Lock Screen, then tap Customize.'],
    ['Action button', 'Open the Settings app and tap Action Button.'],
    ['Back Tap', 'Open the Shortcuts app and tap + to make a shortcut.'],
    ['Siri', 'Say “Siri, add an item in Doorstep.”'],
  ],
  android: [
    ['Add widgets', 'Touch and hold an empty spot, then tap Widgets.'],
    ['Quick Settings tile', 'Swipe down twice from the top of the screen.'],
    ['App shortcut', 'Touch and hold the Doorstep icon.'],
    ['Quick Tap', 'In Settings, tap System, Gestures, then Quick Tap.'],
  ],
};

async function renderSettingsScreen() {
  const adapters = await renderChecklist(['Front door']);
  await pressButton('Settings');
  return adapters;
}

describe('settings', () => {
  test.each([
    ['Immediately', 'now'],
    ['5 minutes', '5m'],
    ['30 minutes', '30m'],
    ['Next day', 'nextDay'],
  ])('"%s" stores the delay %s', async (label, expectedDelay) => {
    const adapters = await renderSettingsScreen();

    await pressByRole('radio', label);

    expect(readSnapshotState(adapters).settings.returnDelay).toBe(expectedDelay);
  });

  test('the example shows when items would return', async () => {
    await renderSettingsScreen();

    await pressByRole('radio', 'Next day');

    expect(
      screen.getByText(/^Finish at 8:12 AM and they are back tomorrow at 12:00 AM\./),
    ).toBeOnTheScreen();
  });

  test('Dark switches to the dark palette', async () => {
    await renderSettingsScreen();

    await pressByRole('radio', 'Dark');

    expect(screen.getByText('Reopen guide')).toHaveStyle({ color: '#e6eef2' });
  });

  test('Dark also applies to the system controls', async () => {
    const { setNativeAppearance } = await renderSettingsScreen();

    await pressByRole('radio', 'Dark');

    expect(setNativeAppearance).toHaveBeenLastCalledWith('dark');
  });

  test('the guide can be reopened', async () => {
    await renderSettingsScreen();

    await pressButton('Reopen guide');

    expect(screen.getByText('Leave without wondering')).toBeOnTheScreen();
  });
});

describe('help', () => {
  test.each(FIRST_HELP_STEPS[Platform.OS])(
    "%s has this platform's steps",
    async (title, expectedStep) => {
      await renderSettingsScreen();

      await pressButton(title);

      expect(screen.getByText(expectedStep)).toBeOnTheScreen();
    },
  );

  test('a tap on an example widget records no check', async () => {
    const adapters = await renderSettingsScreen();
    await pressButton('Add widgets');

    pressAt(screen.getAllByRole('button', { name: 'Check Front door' })[0], 300);
    await advanceTime();

    expect(readSnapshotState(adapters).history).toEqual([]);
  });
});

describe('about', () => {
  test('says that a new phone starts empty', async () => {
    await renderSettingsScreen();

    await pressButton('About');

    expect(screen.getByText(/a new phone starts empty/)).toBeOnTheScreen();
  });

  test('the licenses credit the bundled font', async () => {
    await renderSettingsScreen();

    await pressButton('About');
    await pressButton('Licenses');

    expect(screen.getByText('Pretendard')).toBeOnTheScreen();
  });
});
