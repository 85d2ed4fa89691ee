import { createFakeWidgetHost, PLACED_WIDGETS } from './createFakeWidgetHost';
import { addWidgetAdapters } from '../../src/androidWidgets/addWidgetAdapters';
import { createWidgetTaskHandler } from '../../src/androidWidgets/createWidgetTaskHandler';
import { createAppStore } from '../../src/store/createAppStore';
import { FONT_FAMILIES } from '../../src/theme/typography';
import { createFakeAdapters } from '../fakes/createFakeAdapters';

export function listNodeProps({ props, children }) {
  return [props, ...children.flatMap(listNodeProps)];
}

export function listTexts(tree) {
  return listNodeProps(tree)
    .filter(({ text, fontFamily }) => text && fontFamily !== FONT_FAMILIES.icons)
    .map(({ text }) => text);
}

export function listTapTargets(tree) {
  return listNodeProps(tree).filter(({ clickAction }) => clickAction);
}

export function listLabels(tree) {
  return listTapTargets(tree).map(({ accessibilityLabel }) => accessibilityLabel);
}

export function getTapTarget(tree, label) {
  const target = listTapTargets(tree).find(
    ({ accessibilityLabel }) => accessibilityLabel === label,
  );
  if (!target) throw new Error(`label "${label}" is not in ${JSON.stringify(listLabels(tree))}`);
  return target;
}

/** Returns the tree that `widgetHost` last drew for the placed widget of `kind`. */
export function getDrawnTree({ draws }, kind, colorScheme = 'light') {
  return draws.findLast(({ widgetId }) => widgetId === PLACED_WIDGETS[kind].widgetId)[colorScheme];
}

/**
 * Returns a phone whose runtime has just started: nothing is loaded or drawn. Its Single widget
 * shows the item "gas" and its Counter widget the counter "water".
 */
export function createColdDevice({ widgetInfos, ...adapterOptions } = {}) {
  const widgetHost = createFakeWidgetHost(widgetInfos);
  const adapters = addWidgetAdapters({ ...createFakeAdapters(adapterOptions), widgetHost });
  const selections = { 4: { itemId: 'gas' }, 6: { counterId: 'water' } };
  adapters.keyValueStorage.values.set('widgetSelections', JSON.stringify(selections));
  const store = createAppStore(adapters);
  const handleWidgetTask = createWidgetTaskHandler(store, adapters);

  const getTree = (kind, colorScheme) => getDrawnTree(widgetHost, kind, colorScheme);

  function runTask(kind, widgetAction, { clickAction, clickActionData } = {}) {
    return handleWidgetTask({
      widgetInfo: PLACED_WIDGETS[kind],
      widgetAction,
      clickAction,
      clickActionData,
    });
  }

  return {
    ...adapters,
    store,
    getTree,
    runTask,
    tapWidget: (kind, label) => runTask(kind, 'WIDGET_CLICK', getTapTarget(getTree(kind), label)),
    async listLoggedReasons() {
      return (await store.getState().errorLog.readEntries()).map(({ reason }) => reason);
    },
  };
}

/** Resolves to `createColdDevice(options)` once every placed widget is drawn. */
export async function createDevice(options) {
  const device = createColdDevice(options);
  await device.runTask('lockChecklist', 'WIDGET_CLICK', { clickAction: 'REFRESH' });
  return device;
}
