import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';

import { isChecked } from '../../core/checklist';
import { describeCheckTime } from '../../core/describeCheckTime';
import { useAppStore, useRenderOptions } from '../../hooks/useAppStore';
import { useMessages } from '../../hooks/useMessages';
import { COMMON_MESSAGES } from '../../locales/commonMessages';
import { joinLabels } from '../../utils/joinLabels';
import { findById } from '../../utils/records';
import AppPressable from '../AppPressable';
import ItemCard from './ItemCard';
import SwipeDeleteButton from './SwipeDeleteButton';

function ChecklistRow({ itemId, onToggle, onEdit, onDelete, onSwipeStart }) {
  const messages = useMessages(COMMON_MESSAGES);
  const renderOptions = useRenderOptions();
  const item = useAppStore(({ visibleState }) => findById(visibleState.items, itemId));
  const swipeableRef = useRef(null);

  // A swipe can also fire a press, which must not check the item.
  const [isSwiped, setIsSwiped] = useState(false);

  function handleSwipeStart() {
    setIsSwiped(true);
    onSwipeStart(swipeableRef);
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'edit') onEdit(item);
    if (actionName === 'delete') onDelete(item);
  }

  function renderDeleteAction() {
    return (
      <View style={styles.deleteAction}>
        {isSwiped && <SwipeDeleteButton onPress={() => onDelete(item)} />}
      </View>
    );
  }

  // While the order is frozen, the list can still hold an item that a widget has removed.
  if (!item) return null;

  const checkTimeText = describeCheckTime(item, renderOptions);
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.row}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => setIsSwiped(false)}
    >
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
        onLongPress={isSwiped ? undefined : () => onEdit(item)}
      >
        <ItemCard item={item} caption={checkTimeText} />
      </AppPressable>
    </Swipeable>
  );
}

export default memo(ChecklistRow);

const styles = StyleSheet.create({
  row: { marginBottom: 10, overflow: 'visible' },
  deleteAction: { width: 96, paddingLeft: 8 },
});
