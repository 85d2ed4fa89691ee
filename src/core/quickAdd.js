/** Returns the command of an add from the locked phone, which always saves a one-time item. */
export function createQuickAddCommand(itemId, name) {
  return { type: 'addItem', itemId, name, repeat: false, manualIconKey: null };
}
