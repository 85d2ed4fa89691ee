import { createTaskQueue } from '../store/createTaskQueue';
import { parseJson } from '../utils/parseJson';

const SELECTIONS_KEY = 'widgetSelections';

/** Stores what each widget shows, by widget id: `{ itemId }` or `{ counterId }`. */
export function createSelectionStorage(keyValueStorage) {
  const enqueueTask = createTaskQueue();

  // Damaged JSON selects no record, so its widgets ask for a new choice.
  async function readSelections() {
    return parseJson(await keyValueStorage.getItem(SELECTIONS_KEY)).value ?? {};
  }

  function saveSelection(widgetId, selection) {
    return enqueueTask(async () => {
      const selections = { ...(await readSelections()), [widgetId]: selection };
      await keyValueStorage.setItem(SELECTIONS_KEY, JSON.stringify(selections));
    });
  }

  return {
    readSelections,
    saveSelection,
    // JSON.stringify omits an undefined value.
    removeSelection: (widgetId) => saveSelection(widgetId, undefined),
  };
}
