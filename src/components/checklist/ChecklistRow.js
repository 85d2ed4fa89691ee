import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';

import ItemCheckbox from './ItemCheckbox';
import SwipeDeleteButton from './SwipeDeleteButton';

/** The swipeable part of a row. It does not read the item, so a check does not render it again. */
function ChecklistRow({ itemId, onSwipeStart, ...itemHandlers }) {
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function handleSwipeStart() {
    setIsSwiped(true);
    onSwipeStart(swipeableRef);
  }

  function renderDeleteAction() {
    return (
      <View style={styles.deleteAction}>
        {isSwiped && <SwipeDeleteButton onPress={() => itemHandlers.onDelete(itemId)} />}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.row}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <ItemCheckbox itemId={itemId} isSwiped={isSwiped} {...itemHandlers} />
    </Swipeable>
  );
}

export default memo(ChecklistRow);

const styles = StyleSheet.create({
  row: { marginBottom: 10, overflow: 'visible' },
  deleteAction: { width: 96, paddingLeft: 8 },
});
