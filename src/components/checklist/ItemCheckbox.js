import { isChecked } from '../../core/checklist';
import { describeCheckTime } from '../../core/describeCheckTime';
import { useAppStore, useRenderOptions } from '../../hooks/useAppStore';
import { useMessages } from '../../hooks/useMessages';
import { COMMON_MESSAGES } from '../../locales/commonMessages';
import { joinLabels } from '../../utils/joinLabels';
import { findById } from '../../utils/records';
import AppPressable from '../AppPressable';
import ItemCard from './ItemCard';

/** Ignores presses while `isSwiped`, because a swipe can also fire one. */
export default function ItemCheckbox({ itemId, isSwiped, onToggle, onEdit, onDelete }) {
  const messages = useMessages(COMMON_MESSAGES);
  const renderOptions = useRenderOptions();
  const item = useAppStore(({ visibleState }) => findById(visibleState.items, itemId));

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'edit') onEdit(itemId);
    if (actionName === 'delete') onDelete(itemId);
  }

  // While the order is frozen, the list can still hold an item that a widget has removed.
  if (!item) return null;

  const checkTimeText = describeCheckTime(item, renderOptions);
  return (
    <AppPressable
      role="checkbox"
      aria-checked={isChecked(item)}
      aria-label={joinLabels(item.name, checkTimeText)}
      accessibilityHint={item.repeat ? messages.repeat : undefined}
      accessibilityActions={[
        { name: 'edit', label: messages.edit },
        { name: 'delete', label: messages.delete },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      ignoresDoubleTap
      onPress={isSwiped ? undefined : () => onToggle(item)}
      onLongPress={isSwiped ? undefined : () => onEdit(itemId)}
    >
      <ItemCard item={item} caption={checkTimeText} />
    </AppPressable>
  );
}
