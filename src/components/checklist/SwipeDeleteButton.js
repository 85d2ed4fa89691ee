import { StyleSheet } from 'react-native';

import { useMessages } from '../../hooks/useMessages';
import { usePalette } from '../../hooks/usePalette';
import { COMMON_MESSAGES } from '../../locales/commonMessages';
import { RADII } from '../../theme/metrics';
import { FIXED_BAR_MAX_FONT_SCALE } from '../../theme/typography';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Icon from '../Icon';

export default function SwipeDeleteButton({ onPress }) {
  const palette = usePalette();
  const messages = useMessages(COMMON_MESSAGES);
  return (
    <AppPressable onPress={onPress} style={[styles.button, { backgroundColor: palette.danger }]}>
      <Icon name="trash-can-outline" size={22} color="onDanger" />
      <AppText
        variant="labelBold"
        color="onDanger"
        maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
      >
        {messages.delete}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.card,
  },
});
