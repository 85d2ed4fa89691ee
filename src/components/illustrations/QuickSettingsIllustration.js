import { StyleSheet, View } from 'react-native';

import Bubble from './Bubble';
import LockScreenClock from './LockScreenClock';
import PhoneFrame from './PhoneFrame';
import { useMessages } from '../../hooks/useMessages';
import { STATUS_MESSAGES } from '../../locales/statusMessages';

const SYSTEM_TILE_ICON_NAMES = ['wifi', 'bluetooth', 'flashlight'];

export default function QuickSettingsIllustration() {
  const { addItem } = useMessages(STATUS_MESSAGES);
  return (
    <View aria-hidden>
      <PhoneFrame>
        <LockScreenClock />
        <View style={styles.systemTiles}>
          {SYSTEM_TILE_ICON_NAMES.map((iconName) => (
            <Bubble key={iconName} iconName={iconName} style={styles.systemTile} />
          ))}
        </View>
        <Bubble iconName="plus" text={addItem} isHighlighted />
      </PhoneFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  systemTiles: { alignSelf: 'stretch', flexDirection: 'row', gap: 8, marginTop: 16 },
  systemTile: { flex: 1, justifyContent: 'center' },
});
