import { StyleSheet, View } from 'react-native';

import { useMessages } from '../../hooks/useMessages';
import { usePalette } from '../../hooks/usePalette';
import { STATUS_MESSAGES } from '../../locales/statusMessages';
import Icon from '../Icon';
import Bubble from './Bubble';
import LockScreenClock from './LockScreenClock';
import PhoneFrame from './PhoneFrame';

export default function ActionButtonIllustration() {
  const palette = usePalette();
  const { addItem } = useMessages(STATUS_MESSAGES);
  return (
    <View aria-hidden>
      <PhoneFrame>
        <LockScreenClock />
        <Bubble iconName="plus" text={addItem} isHighlighted style={styles.prompt} />
      </PhoneFrame>
      <View style={styles.pointer}>
        <Icon name="chevron-right" size={40} color="headerAccent" />
        <View style={[styles.sideButton, { backgroundColor: palette.headerAccent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { marginTop: 24 },
  pointer: { position: 'absolute', top: 60, left: -48, flexDirection: 'row' },
  sideButton: { width: 8, height: 40, borderTopLeftRadius: 4, borderBottomLeftRadius: 4 },
});
