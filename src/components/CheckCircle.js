import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import ScaleIn from './ScaleIn';
import { usePalette } from '../hooks/usePalette';

const SIZE = 28;

export default function CheckCircle({ isChecked }) {
  const palette = usePalette();
  return (
    <View style={[styles.circle, { borderColor: palette.outline }, !isChecked && styles.unchecked]}>
      <ScaleIn isVisible={isChecked}>
        <View style={[styles.circle, { backgroundColor: palette.checkedFill }]}>
          <Icon name="check-bold" size={17} color="onCheckedFill" />
        </View>
      </ScaleIn>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unchecked: { borderWidth: 2 },
});
