import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { usePalette } from '../hooks/usePalette';

/** A tinted rounded square with either `glyphName` or `letter` on it. */
export default function IconTile({ glyphName, letter, tintName, size = 46, style }) {
  const { fill, glyph } = usePalette().tints[tintName];
  const shape = { width: size, height: size, borderRadius: size * 0.29, backgroundColor: fill };
  const letterStyle = { color: glyph, fontSize: size * 0.44, lineHeight: size * 0.6 };
  return (
    <View aria-hidden style={[styles.tile, shape, style]}>
      {glyphName ? (
        <Icon name={glyphName} size={Math.round(size * 0.56)} style={{ color: glyph }} />
      ) : (
        <AppText variant="title" allowFontScaling={false} style={letterStyle}>
          {letter}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
