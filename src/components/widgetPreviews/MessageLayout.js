import { StyleSheet, View } from 'react-native';

import { useWidgetPreview } from './useWidgetPreview';
import WidgetCornerButton from './WidgetCornerButton';
import WidgetIcon from './WidgetIcon';
import WidgetSlot from './WidgetSlot';
import WidgetTarget from './WidgetTarget';
import WidgetText from './WidgetText';

const METRICS_BY_SIZE = {
  circular: { titleSize: 10, captionSize: 10 },
  rectangular: { titleSize: 15, captionSize: 12 },
  small: { titleSize: 16, captionSize: 13, tileSize: 52 },
  medium: { titleSize: 20, captionSize: 14, tileSize: 68 },
  large: { titleSize: 24, captionSize: 15, tileSize: 96 },
};

export default function MessageLayout({ model: { size, body, buttons } }) {
  const { isLockScreen } = useWidgetPreview();
  const { titleSize, captionSize, tileSize } = METRICS_BY_SIZE[size];
  const isCentered = size !== 'medium';
  const texts = (
    <View style={styles.texts}>
      <WidgetText size={titleSize} isBold isCentered={isCentered} lineCount={2}>
        {body.title}
      </WidgetText>
      <WidgetText size={captionSize} color="secondaryText" isCentered={isCentered} lineCount={2}>
        {body.caption}
      </WidgetText>
    </View>
  );

  if (isLockScreen) {
    return (
      <View style={styles.row}>
        <WidgetTarget element={body} isCentered style={styles.lockBody}>
          {texts}
        </WidgetTarget>
        <WidgetSlot element={buttons.add} isNarrow />
      </View>
    );
  }
  return (
    <>
      <WidgetTarget element={body} isCentered style={[styles.homeBody, !isCentered && styles.row]}>
        <WidgetIcon icon={body.icon} size={tileSize * 0.56} tileSize={tileSize} isRound />
        {texts}
      </WidgetTarget>
      <WidgetCornerButton element={buttons.add} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  lockBody: { flex: 1, padding: 4 },
  homeBody: { flex: 1, gap: 12 },
  texts: { flexShrink: 1, gap: 2 },
});
