import { StyleSheet, View } from 'react-native';

import { useWidgetPreview } from './useWidgetPreview';
import WidgetIcon from './WidgetIcon';
import WidgetSlot from './WidgetSlot';
import WidgetTarget from './WidgetTarget';
import WidgetText from './WidgetText';
import { RADII } from '../../theme/metrics';

export default function StepperLayout({ model: { body, buttons } }) {
  const { colors, isLockScreen } = useWidgetPreview();

  if (isLockScreen) {
    return (
      <View style={styles.row}>
        <WidgetSlot element={buttons.down} iconSize={28} />
        <WidgetTarget element={body} isCentered style={styles.lockDetails}>
          <WidgetText size={28} isBold>
            {body.value}
          </WidgetText>
          <WidgetText size={11} isCentered lineCount={2}>
            {body.caption}
          </WidgetText>
        </WidgetTarget>
        <WidgetSlot element={buttons.up} iconSize={28} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <WidgetTarget element={body} style={styles.homeDetails}>
        <WidgetText size={13} color="secondaryText">
          {body.overline}
        </WidgetText>
        <WidgetText size={body.value.length > 2 ? 38 : 46} isBold color="accent">
          {body.value}
        </WidgetText>
        <WidgetText size={13} color="secondaryText" lineCount={2}>
          {body.caption}
        </WidgetText>
      </WidgetTarget>
      <View style={styles.buttons}>
        {[buttons.up, buttons.down].map((button) => (
          <WidgetTarget
            key={button.command.direction}
            element={button}
            isCentered
            style={[styles.button, { backgroundColor: colors.accentFill }]}
          >
            <WidgetIcon icon={button.icon} size={26} tileSize={26} />
          </WidgetTarget>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  lockDetails: { width: 84 },
  homeDetails: { flex: 1, justifyContent: 'center' },
  buttons: { width: 50, gap: 6 },
  button: { flex: 1, borderRadius: RADII.card },
});
