import { screen } from '@testing-library/react-native';

import { createDevice, listLabels } from './support';
import { createScreenAdapters, launchApp, pressByRole } from '../screens/support';
import { buildItems, buildState } from '../support/builders';

const state = buildState({ items: buildItems('Door', 'Gas') });

function launchAppOnDevice({ sharedStore, keyValueStorage, reloadWidgets }) {
  return launchApp({ ...createScreenAdapters(), sharedStore, keyValueStorage, reloadWidgets });
}

test('the app shows an item as checked after a tap on a widget', async () => {
  const device = await createDevice({ state });
  await device.tapWidget('lockChecklist', 'Check Gas');
  await launchAppOnDevice(device);
  expect(screen.getByRole('checkbox', { name: /Gas/ })).toBeChecked();
});

test('a widget removes its check mark after an uncheck in the app', async () => {
  const device = await createDevice({ state });
  await device.tapWidget('singleItem', 'Check Gas');
  await launchAppOnDevice(device);
  await pressByRole('checkbox', /Gas/);
  expect(listLabels(device.getTree('singleItem'))).toEqual(['Check Gas']);
});
