import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useMessages } from '../../hooks/useMessages';
import { usePalette } from '../../hooks/usePalette';
import { COMMON_MESSAGES } from '../../locales/commonMessages';
import { ITEM_FORM_MESSAGES } from '../../locales/itemFormMessages';
import AppPressable from '../AppPressable';
import OptionCard from '../OptionCard';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** The whole card is the switch, which makes a larger touch target than the system control. */
export default function RepeatSwitch({ value, onChange }) {
  const palette = usePalette();
  const { repeat } = useMessages(COMMON_MESSAGES);
  const messages = useMessages(ITEM_FORM_MESSAGES);
  const translateX = useAnimatedNumber(value ? THUMB_TRAVEL : 0);
  const description = value ? messages.repeatOn : messages.repeatOff;

  return (
    <AppPressable
      role="switch"
      aria-checked={value}
      aria-label={repeat}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
    >
      <OptionCard title={repeat} description={description}>
        <View
          style={[styles.track, { backgroundColor: value ? palette.successText : palette.outline }]}
        >
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: palette.switchThumb, transform: [{ translateX }] },
            ]}
          />
        </View>
      </OptionCard>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
