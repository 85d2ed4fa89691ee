import { useEffect } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useAppStore, useSubmitCommand } from '../../hooks/useAppStore';
import { useMessages } from '../../hooks/useMessages';
import { usePalette } from '../../hooks/usePalette';
import { CHECKLIST_MESSAGES } from '../../locales/checklistMessages';
import { STATUS_MESSAGES } from '../../locales/statusMessages';
import { RADII } from '../../theme/metrics';
import { FIXED_BAR_MAX_FONT_SCALE } from '../../theme/typography';
import { joinLabels } from '../../utils/joinLabels';
import AppPressable from '../AppPressable';
import AppText from '../AppText';

const DISMISS_TIMEOUT_MS = 8000;
const ENTRY_OFFSET = 24;
const TEXT_PROPS = { color: 'onSnackbar', maxFontSizeMultiplier: FIXED_BAR_MAX_FONT_SCALE };

export default function UndoSnackbar({ undoOffer }) {
  const palette = usePalette();
  const messages = useMessages(CHECKLIST_MESSAGES);
  const { allChecked } = useMessages(STATUS_MESSAGES);
  const submitCommand = useSubmitCommand();
  const dismissUndoOffer = useAppStore((store) => store.dismissUndoOffer);
  const translateY = useAnimatedNumber(0, ENTRY_OFFSET);
  const resultText = messages.results[undoOffer.commandType](undoOffer.itemName);

  useEffect(() => {
    const timeoutId = setTimeout(dismissUndoOffer, DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [dismissUndoOffer, undoOffer]);

  function handleUndo() {
    submitCommand(undoOffer.undoCommand);
    dismissUndoOffer();
  }

  return (
    <Animated.View
      style={[styles.snackbar, { backgroundColor: palette.snackbar, transform: [{ translateY }] }]}
    >
      <View style={styles.texts}>
        {undoOffer.hasCompletedCycle && (
          <AppText variant="labelBold" {...TEXT_PROPS}>
            {allChecked}
          </AppText>
        )}
        <AppText variant="label" {...TEXT_PROPS}>
          {resultText}
        </AppText>
      </View>
      <AppPressable
        aria-label={joinLabels(messages.undo, resultText)}
        ignoresDoubleTap
        onPress={handleUndo}
        style={styles.undoButton}
      >
        <AppText variant="labelBold" {...TEXT_PROPS} color="snackbarAction">
          {messages.undo}
        </AppText>
      </AppPressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 4,
    borderRadius: RADII.card,
  },
  texts: { flex: 1, paddingLeft: 16, paddingVertical: 8 },
  undoButton: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 16 },
});
