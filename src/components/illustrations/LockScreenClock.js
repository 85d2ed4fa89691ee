import { StyleSheet, View } from 'react-native';

import { useRenderOptions } from '../../hooks/useAppStore';
import { formatDate } from '../../utils/formatTime';
import AppText from '../AppText';
import Icon from '../Icon';

export default function LockScreenClock() {
  const renderOptions = useRenderOptions();
  const patternKey = renderOptions.uses24HourClock ? 'clock24Pattern' : 'lockScreenClock12Pattern';
  return (
    <View aria-hidden style={styles.clock}>
      <Icon name="lock" size={16} color="onHeader" />
      <AppText variant="label" color="onHeader" style={styles.date}>
        {formatDate(renderOptions.now, 'longDatePattern', renderOptions)}
      </AppText>
      <AppText variant="display" color="onHeader" style={styles.time}>
        {formatDate(renderOptions.now, patternKey, renderOptions)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center' },
  date: { marginTop: 8 },
  time: { fontSize: 62, lineHeight: 72 },
});
