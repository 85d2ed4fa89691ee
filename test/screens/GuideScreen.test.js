import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createScreenAdapters, launchApp, pressButton, renderApp } from './support';
import NativePager from '../../src/platform/NativePager';
import { readSnapshotState } from '../support/storage';

async function renderGuidePage(pageIndex) {
  const adapters = await renderApp();
  for (let index = 0; index < pageIndex; index += 1) await pressButton('Next');
  return adapters;
}

test.each([
  ['Skip', 0],
  ['Start', 3],
])('%s marks the user as onboarded', async (buttonName, pageIndex) => {
  const adapters = await renderGuidePage(pageIndex);

  await pressButton(buttonName);

  expect(readSnapshotState(adapters).settings.onboarded).toBe(true);
});

test('a tapped item leaves the example widget', async () => {
  await renderGuidePage(2);

  await pressButton('Check Gas');

  expect(screen.queryByRole('button', { name: 'Check Gas' })).toBeNull();
});

test("the last page uses this platform's words", async () => {
  await renderGuidePage(3);

  expect(
    screen.getByText(Platform.select({ ios: /Ask Siri/, android: /Quick Settings tile/ })),
  ).toBeOnTheScreen();
});

test('swiping the native pager to the last page offers Start', async () => {
  await launchApp({ ...createScreenAdapters(), Pager: NativePager });

  fireEvent(screen.getByText('Leave without wondering'), 'pageSelected', {
    nativeEvent: { position: 3 },
  });

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});
