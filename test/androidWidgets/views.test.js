import { PLACED_WIDGETS } from './createFakeWidgetHost';
import { createColdDevice, createDevice, listLabels, listNodeProps, listTexts } from './support';
import { getWidgetFrame } from '../../src/androidWidgets/getWidgetFrame';
import {
  buildCounter,
  buildItems,
  buildNumberedNames,
  buildState,
  checkItems,
  NOW,
} from '../support/builders';

const activeState = buildState({
  items: buildItems('Front door', 'Back door', 'Gas', 'Bike', '🔑 spare'),
  parking: { floor: -3, updatedAt: NOW.toISOString() },
  counters: [buildCounter({ name: 'Water', value: 999999 })],
});
const fullState = buildState({ items: buildItems(...buildNumberedNames('Door', 50)) });

const SCENARIOS = {
  'no records': { state: buildState() },
  'one item': { state: buildState({ items: buildItems('Gas') }) },
  'remaining items': { state: activeState },
  'Korean texts': { state: activeState, languageTag: 'ko-KR' },
  '50 items': { state: fullState },
  'a checked item': { state: checkItems(activeState, ['gas']) },
  'all items checked': {
    state: checkItems(
      activeState,
      activeState.items.map(({ id }) => id),
    ),
  },
  'an unreadable snapshot': { state: activeState, shouldFailReads: true },
};

// [width, height] in dp: unreported, then 1×1, 2×1, 4×1, 2×2, 4×2 and 4×4 cells.
const DIMENSIONS = [
  [0, 0],
  [344, 0],
  [57, 102],
  [127, 51],
  [344, 92],
  [164, 200],
  [344, 200],
  [344, 416],
];

async function drawWidget(kind, [width, height], { shouldFailReads = false, ...options }) {
  const device = createColdDevice({
    ...options,
    widgetInfos: [{ ...PLACED_WIDGETS[kind], width, height }],
  });
  device.sharedStore.shouldFailReads = shouldFailReads;
  await device.runTask(kind, 'WIDGET_ADDED');
  return device.getTree(kind);
}

function listLeafValues(value) {
  return value && typeof value === 'object'
    ? Object.values(value).flatMap(listLeafValues)
    : [value];
}

// The library's Java reads each prop without a null check, and draws nothing after an exception.
function isInvalidNode({ clickActionData, ...props }) {
  const hasInvalidValue = listLeafValues(props).some(
    (value) => [undefined, null, NaN, Infinity].includes(value) || value < 0,
  );
  const isUnlabeledTarget = Boolean(props.clickAction) && !props.accessibilityLabel;
  return hasInvalidValue || isUnlabeledTarget || props.fontSize === 0;
}

describe.each(Object.keys(PLACED_WIDGETS))('%s', (kind) => {
  test.each(Object.keys(SCENARIOS))(
    'builds valid, labeled views in every size with %s',
    async (scenarioName) => {
      const trees = await Promise.all(
        DIMENSIONS.map((dimensions) => drawWidget(kind, dimensions, SCENARIOS[scenarioName])),
      );
      expect(trees.flatMap(listNodeProps).filter(isInvalidNode)).toEqual([]);
    },
  );
});

test.each([
  ['HomeChecklist', 0, 0, 'medium'],
  ['HomeChecklist', 344, 276, 'medium'],
  ['HomeChecklist', 276, 337, 'large'],
  ['SingleItem', 57, 102, 'circular'],
  ['SingleItem', 130, 102, 'circular'],
  ['SingleItem', 130, 220, 'small'],
  ['Parking', 130, 102, 'rectangular'],
  ['Parking', 130, 220, 'small'],
])('%s at %i × %i dp has the size %s', (widgetName, width, height, expectedSize) => {
  expect(getWidgetFrame({ widgetName, width, height }).size).toBe(expectedSize);
});

test('the medium home checklist shows four items and counts the rest', async () => {
  const tree = await drawWidget('homeChecklist', [344, 200], { state: fullState });
  expect(listTexts(tree)).toEqual([
    '50 left to check',
    '+46 more',
    ...buildNumberedNames('Door', 4),
  ]);
});

test('the large home checklist shows eight items and counts the rest', async () => {
  const tree = await drawWidget('homeChecklist', [344, 416], { state: fullState });
  expect(listTexts(tree)).toEqual([
    '50 left to check',
    '+42 more',
    ...buildNumberedNames('Door', 8),
  ]);
});

test('the lock checklist captions only the items that share an icon', async () => {
  const device = await createDevice({ state: activeState });
  expect(listTexts(device.getTree('lockChecklist'))).toEqual(['Front', 'Back']);
});

test('TalkBack reads the parking floor in words, then the buttons', async () => {
  const device = await createDevice({ state: activeState });
  expect(listLabels(device.getTree('parking'))).toEqual([
    'Parking, basement 3, 8:12 AM',
    'Floor up',
    'Floor down',
  ]);
});

test('the texts follow the device language', async () => {
  const device = await createDevice({ state: activeState, languageTag: 'ko-KR' });
  expect(listTexts(device.getTree('parking'))).toEqual(['주차', 'B3', '오전 8:12']);
});

test.each([
  ['light', '#ffffff'],
  ['dark', '#141e30'],
])('the %s tree has the background %s', async (colorScheme, expectedColor) => {
  const device = await createDevice({ state: activeState });
  expect(device.getTree('counter', colorScheme).props.backgroundGradient.from).toBe(expectedColor);
});
