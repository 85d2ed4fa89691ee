import { useState } from 'react';

import ItemForm from '../components/itemForm/ItemForm';
import OrderControls from '../components/itemForm/OrderControls';
import { sortItems } from '../core/checklist';
import { useRecords } from '../hooks/useAppStore';
import { useFormCommand } from '../hooks/useFormCommand';
import { useItemCommand } from '../hooks/useItemCommand';
import { useMessages } from '../hooks/useMessages';
import { ITEM_FORM_MESSAGES } from '../locales/itemFormMessages';
import { findById } from '../utils/records';

export default function EditItemScreen({ route }) {
  const { itemId } = route.params;
  const messages = useMessages(ITEM_FORM_MESSAGES);
  const items = useRecords('items');
  const submitFormCommand = useFormCommand();
  const submitItemCommand = useItemCommand();

  // The form outlives the item when it is deleted here, or by a completion in a widget.
  const [initialItems] = useState(() => sortItems(items));
  const initialIndex = initialItems.findIndex((item) => item.id === itemId);
  const { name, repeat, iconKey, iconMode } = initialItems[initialIndex];
  const [index, setIndex] = useState(initialIndex);

  function saveItem(values) {
    if (!findById(items, itemId)) return messages.itemNotFound;
    const errorMessage = submitFormCommand({ type: 'updateItem', itemId, ...values });
    return (
      errorMessage ?? submitFormCommand({ type: 'moveItem', itemId, offset: index - initialIndex })
    );
  }

  return (
    <ItemForm
      title={messages.editTitle}
      initialValues={{ name, repeat, manualIconKey: iconMode === 'manual' ? iconKey : null }}
      hasOtherChanges={index !== initialIndex}
      onSave={saveItem}
      onDelete={() => submitItemCommand('deleteItem', itemId)}
    >
      {initialItems.length > 1 && (
        <OrderControls index={index} itemCount={initialItems.length} onIndexChange={setIndex} />
      )}
    </ItemForm>
  );
}
