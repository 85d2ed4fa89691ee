import { getWidgetFrame } from './getWidgetFrame';
import WidgetView from './views/WidgetView';
import WIDGET_PROVIDERS from './widgetProviders.json';
import { listTimelineDates } from '../core/changeDates';
import { applyReturn } from '../core/cycle';
import { buildOpenAppModel, buildWidgetModel } from '../core/widgets/widgetModel';
import { createTaskQueue } from '../store/createTaskQueue';
import { readRenderOptions } from '../store/readRenderOptions';

/**
 * Draws the placed widgets and sets the alarm for their next change. `adapters.widgetHost` is
 * `{ getWidgetInfo, requestWidgetUpdateById, scheduleRefresh }`.
 */
export function createWidgetRenderer(adapters, selectionStorage) {
  const { widgetHost } = adapters;

  // Keeps an older state from being drawn over a newer one. The store's queue cannot serve,
  // because it waits for `drawAllWidgets`.
  const enqueueTask = createTaskQueue();

  async function listPlacedWidgets() {
    const widgetNames = Object.keys(WIDGET_PROVIDERS);
    return (await Promise.all(widgetNames.map((name) => widgetHost.getWidgetInfo(name)))).flat();
  }

  function drawModel({ widgetName, widgetId }, buildModel) {
    function renderWidget(currentWidgetInfo) {
      const frame = getWidgetFrame(currentWidgetInfo);
      const model = buildModel({ kind: frame.kind, size: frame.size });
      const viewProps = { model, frame, widgetId };
      return {
        light: <WidgetView {...viewProps} colorScheme="light" />,
        dark: <WidgetView {...viewProps} colorScheme="dark" />,
      };
    }
    return widgetHost.requestWidgetUpdateById({ widgetName, widgetId, renderWidget });
  }

  async function drawWidgets(storedState, widgetInfos) {
    if (widgetInfos.length === 0) return;

    // If the selections cannot be read, "Choose item" must still replace an outdated check mark.
    const [selectionsResult] = await Promise.allSettled([selectionStorage.readSelections()]);
    const selections = selectionsResult.value ?? {};
    const renderOptions = readRenderOptions(adapters);
    const state = applyReturn(storedState, renderOptions.now);
    const [nextChangeDate] = listTimelineDates(state, renderOptions.now);

    const drawPromises = widgetInfos.map((widgetInfo) =>
      drawModel(widgetInfo, (widgetConfig) =>
        buildWidgetModel(
          state,
          { ...selections[widgetInfo.widgetId], ...widgetConfig },
          renderOptions,
        ),
      ),
    );
    await Promise.all([widgetHost.scheduleRefresh(nextChangeDate), ...drawPromises]);
    if (selectionsResult.status === 'rejected') throw selectionsResult.reason;
  }

  return {
    drawAllWidgets: (state) =>
      enqueueTask(async () => drawWidgets(state, await listPlacedWidgets())),

    drawWidget: (state, widgetInfo) => enqueueTask(() => drawWidgets(state, [widgetInfo])),

    drawOpenAppPrompt(widgetInfo) {
      const { language } = readRenderOptions(adapters);
      return enqueueTask(() =>
        drawModel(widgetInfo, (widgetConfig) => buildOpenAppModel(widgetConfig, language)),
      );
    },
  };
}
