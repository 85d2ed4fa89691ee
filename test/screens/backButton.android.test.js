import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { advanceTime, getRow, pressButton, renderChecklist, typeName } from './support';

async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

test('Back closes the top screen', async () => {
  await renderChecklist(['Door']);
  await pressButton('Settings');

  await pressHardwareBack();

  expect(getRow('Door')).toBeOnTheScreen();
});

test('Back asks before it discards typed text', async () => {
  await renderChecklist([], { initialUrl: 'app://add' });
  typeName('Parcel');

  await pressHardwareBack();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
