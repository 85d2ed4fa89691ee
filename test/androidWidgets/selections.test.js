import { createDevice, getTapTarget, listTexts } from './support';
import { buildItems, buildState } from '../support/builders';

const state = buildState({ items: buildItems('Door', 'Gas') });

test.each([
  ['singleItem', 'Choose item', 'app://choose/singleItem/4'],
  ['counter', 'Choose counter', 'app://choose/counter/6'],
])('%s links to the chooser when its record is deleted', async (kind, label, expectedUri) => {
  const device = await createDevice({ state: buildState() });
  expect(getTapTarget(device.getTree(kind), label).clickActionData).toEqual({ uri: expectedUri });
});

test('deleting a widget removes only its selection', async () => {
  const device = await createDevice({ state });
  await device.runTask('singleItem', 'WIDGET_DELETED');
  expect(await device.selectionStorage.readSelections()).toEqual({ 6: { counterId: 'water' } });
});

test('overlapping deletions both apply', async () => {
  const device = await createDevice({ state });
  await Promise.all([
    device.runTask('singleItem', 'WIDGET_DELETED'),
    device.runTask('counter', 'WIDGET_DELETED'),
  ]);
  expect(await device.selectionStorage.readSelections()).toEqual({});
});

test.each(['{"4":', 'null', '42', '{"4":null}'])(
  'the stored selections %s make Single ask for an item',
  async (storedText) => {
    const device = await createDevice({ state });
    device.keyValueStorage.values.set('widgetSelections', storedText);
    await device.runTask('singleItem', 'WIDGET_UPDATE');
    expect(listTexts(device.getTree('singleItem'))).toEqual(['Choose item']);
  },
);

describe('when the selections cannot be read', () => {
  async function checkGasWithoutSelections() {
    const device = await createDevice({ state });
    device.keyValueStorage.shouldFailReads = true;
    await device.tapWidget('homeChecklist', 'Check Gas');
    device.keyValueStorage.shouldFailReads = false;
    return device;
  }

  test('Single asks for an item instead of keeping an outdated image', async () => {
    const device = await checkGasWithoutSelections();
    expect(listTexts(device.getTree('singleItem'))).toEqual(['Choose item']);
  });

  test('a widget without a selection is drawn', async () => {
    const device = await checkGasWithoutSelections();
    expect(listTexts(device.getTree('homeChecklist'))).toEqual(['1 left to check', 'Door']);
  });

  test('the failure is logged', async () => {
    const device = await checkGasWithoutSelections();
    expect(await device.listLoggedReasons()).toContain(
      'reloadWidgets failed: Simulated key-value read failure',
    );
  });
});
