import { StyleSheet, View } from 'react-native';

import { useMessages } from '../../hooks/useMessages';
import { usePalette } from '../../hooks/usePalette';
import { GUIDE_MESSAGES } from '../../locales/guideMessages';

export default function PageDots({ pageIndex, pageCount }) {
  const palette = usePalette();
  const messages = useMessages(GUIDE_MESSAGES);
  const currentDotStyle = [styles.dot, styles.currentDot, { backgroundColor: palette.primary }];
  const otherDotStyle = [styles.dot, { backgroundColor: palette.outline }];
  return (
    <View
      accessible
      role="img"
      aria-label={messages.pageLabel(pageIndex + 1, pageCount)}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={index === pageIndex ? currentDotStyle : otherDotStyle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { alignSelf: 'center', flexDirection: 'row', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  currentDot: { width: 24 },
});
