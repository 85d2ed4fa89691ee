import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { RADII } from '../../theme/metrics';
import Icon from '../Icon';
import PhoneFrame from './PhoneFrame';

export default function BackTapIllustration() {
  const palette = usePalette();
  const translucentFill = { backgroundColor: palette.lockWidgetFill };
  const lensStyle = [styles.lens, { backgroundColor: palette.phoneFrame }];
  return (
    <View aria-hidden>
      <PhoneFrame>
        <View style={[styles.camera, translucentFill]}>
          <View style={lensStyle} />
          <View style={lensStyle} />
        </View>
        <View style={[styles.ripple, translucentFill]}>
          <View style={[styles.ripple, translucentFill]}>
            <View style={[styles.ripple, { backgroundColor: palette.headerAccent }]}>
              <Icon name="gesture-double-tap" size={48} color="onCheckedFill" />
            </View>
          </View>
        </View>
      </PhoneFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  camera: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: 8,
    marginBottom: 36,
    padding: 8,
    borderRadius: RADII.pill,
  },
  lens: { width: 30, height: 30, borderRadius: 15 },
  ripple: { padding: 18, borderRadius: RADII.pill },
});
