import { addMinutes } from 'date-fns/addMinutes';

import { RUN_COMMAND_ACTION } from './clickActions';

const READ_RETRY_DELAY_MINUTES = 15;

/**
 * Returns the handler of the library's headless task. It works without an earlier load, and tasks
 * may overlap. It never rejects, because a rejected task keeps its job open for 30 seconds.
 */
export function createWidgetTaskHandler(store, adapters) {
  const { clock, selectionStorage, widgetHost, widgetRenderer } = adapters;
  const { errorLog, loadSnapshot, runWidgetCommand } = store.getState();

  async function handleFailedRead({ widgetAction, widgetInfo }) {
    // Every other widget keeps its last image; a new one has none.
    if (widgetAction === 'WIDGET_ADDED') await widgetRenderer.drawOpenAppPrompt(widgetInfo);
    await widgetHost.scheduleRefresh(addMinutes(clock.getNow(), READ_RETRY_DELAY_MINUTES));
  }

  async function refreshWidgets(task) {
    await loadSnapshot();
    const { loadStatus, committedState } = store.getState();
    if (loadStatus === 'failed') return handleFailedRead(task);
    if (task.widgetAction === 'WIDGET_CLICK') return widgetRenderer.drawAllWidgets(committedState);
    // The system starts one task for each widget, so each task draws only its own.
    return widgetRenderer.drawWidget(committedState, task.widgetInfo);
  }

  function runTask(task) {
    const { widgetAction, widgetInfo, clickAction, clickActionData } = task;
    if (widgetAction === 'WIDGET_DELETED')
      return selectionStorage.removeSelection(widgetInfo.widgetId);
    if (clickAction === RUN_COMMAND_ACTION) return runWidgetCommand(clickActionData);
    return refreshWidgets(task);
  }

  return async function handleWidgetTask(task) {
    try {
      await runTask(task);
    } catch (error) {
      await errorLog.logFailure(task.widgetAction, error);
    }
  };
}
