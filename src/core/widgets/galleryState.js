import { STARTER_MESSAGES } from '../../locales/starterMessages';
import { addItem } from '../items';
import { createInitialState } from '../state';

/** Selects the item and the counter of the gallery state in a `widgetConfig`. */
export const GALLERY_SELECTION = { itemId: 'gallery-item-1', counterId: 'gallery-counter' };

/** Returns the state that the widget gallery, the guide and Help draw. It is never stored. */
export function createGalleryState({ now, language }) {
  const { itemNames, oneTimeItemName, counterName } = STARTER_MESSAGES[language];
  const updatedAt = now.toISOString();
  const initialState = {
    ...createInitialState(),
    parking: { floor: -3, updatedAt },
    counters: [{ id: GALLERY_SELECTION.counterId, name: counterName, value: 7, updatedAt }],
  };
  return [...itemNames, oneTimeItemName].reduce((state, name, index) => {
    const repeat = name !== oneTimeItemName;
    return addItem(
      state,
      { itemId: `gallery-item-${index}`, name, repeat, manualIconKey: null },
      now,
    );
  }, initialState);
}
