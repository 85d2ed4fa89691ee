/**
 * An in-memory `SharedStore`. Set `shouldFailReads` or `shouldFailWrites` to make calls reject.
 * `text` is the stored snapshot; `emitChange` stands for the notification of another process.
 */
export function createFakeSharedStore(initialText = null) {
  const listeners = new Set();
  const sharedStore = {
    text: initialText,
    shouldFailReads: false,
    shouldFailWrites: false,

    async readSnapshot() {
      if (sharedStore.shouldFailReads) throw new Error('Simulated snapshot read failure');
      return sharedStore.text;
    },

    async replaceSnapshot(expectedText, nextText) {
      if (sharedStore.shouldFailWrites) throw new Error('Simulated snapshot write failure');
      if (sharedStore.text !== expectedText) return false;
      sharedStore.text = nextText;
      return true;
    },

    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    emitChange() {
      listeners.forEach((listener) => listener());
    },
  };
  return sharedStore;
}
