import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import UndoSnackbar from './UndoSnackbar';
import { canRestoreChecklist } from '../../core/undo';
import { useAppStore } from '../../hooks/useAppStore';
import { useContentPadding } from '../../hooks/useContentPadding';

/** The space that a list leaves under its last row, so that the bar never hides it. */
export const BOTTOM_BAR_HEIGHT = 84;

function selectValidUndoOffer({ undoOffer, visibleState }) {
  return undoOffer && canRestoreChecklist(visibleState, undoOffer.undoCommand) ? undoOffer : null;
}

/** Floats over the checklist with the snackbar and `children`, the add button. */
export default function BottomBar({ children }) {
  const contentPadding = useContentPadding();
  // Deferred, so that the tapped row is drawn first.
  const undoOffer = useDeferredValue(useAppStore(selectValidUndoOffer));
  return (
    <View style={[styles.bar, contentPadding]}>
      {undoOffer && <UndoSnackbar undoOffer={undoOffer} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 12,
    pointerEvents: 'box-none',
  },
});
