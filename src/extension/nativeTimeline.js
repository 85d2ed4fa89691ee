/** Swift hands a command back unread, as the string parameter of an intent. */
function encodeElement({ command, ...element }) {
  return { ...element, commandJson: command && JSON.stringify(command) };
}

/** Returns `model` in the shape of the Swift type `WidgetModel`. */
export function encodeModel(model) {
  const buttons = Object.entries(model.buttons).filter(([, button]) => button);
  return {
    ...model,
    body: encodeElement(model.body),
    items: model.items.map(encodeElement),
    buttons: Object.fromEntries(buttons.map(([name, button]) => [name, encodeElement(button)])),
  };
}

/** WidgetKit renders and archives every entry in advance, also one that changes nothing. */
function removeRepeatedEntries(entries) {
  const modelTexts = entries.map(({ model }) => JSON.stringify(model));
  return entries.filter((_, index) => modelTexts[index] !== modelTexts[index - 1]);
}

/** Returns `entries` (`[{ date, model }]`) in the shape of the Swift type `[WidgetEntry]`. */
export function encodeEntries(entries) {
  return removeRepeatedEntries(entries).map(({ date, model }) => ({
    date: date.getTime(),
    model: encodeModel(model),
  }));
}
