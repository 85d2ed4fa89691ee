export function listNames(records) {
  return records.map(({ name }) => name);
}

export function listCheckedNames({ items }) {
  return listNames(items.filter(({ checkedAt }) => checkedAt !== null));
}

/** Returns the ids of the items that taps on the widget `model` check. */
export function listWidgetItemIds(model) {
  return model.items.map(({ command }) => command.itemId);
}
