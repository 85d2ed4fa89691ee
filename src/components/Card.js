import { StyleSheet, View } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { RADII } from '../theme/metrics';

export default function Card({ style, ...viewProps }) {
  const palette = usePalette();
  const colors = { backgroundColor: palette.card, boxShadow: `0 2px 8px ${palette.shadow}` };
  return <View style={[styles.card, colors, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: 16, borderRadius: RADII.card },
});
