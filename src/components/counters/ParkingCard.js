import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { MAX_FLOOR, MIN_FLOOR } from '../../core/limits';
import { describeFloor, formatFloor, getAdjacentFloor } from '../../core/parking';
import { useAdapters } from '../../hooks/useAdapters';
import { useRecords, useRenderOptions, useSubmitCommand } from '../../hooks/useAppStore';
import { useMessages } from '../../hooks/useMessages';
import { COUNTER_MESSAGES } from '../../locales/counterMessages';
import { STATUS_MESSAGES } from '../../locales/statusMessages';
import { formatTimestamp } from '../../utils/formatTime';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';

export default function ParkingCard() {
  const { haptics } = useAdapters();
  const messages = useMessages(COUNTER_MESSAGES);
  const statusMessages = useMessages(STATUS_MESSAGES);
  const renderOptions = useRenderOptions();
  const submitCommand = useSubmitCommand();
  const { floor, updatedAt } = useRecords('parking');

  function stepFloor(direction) {
    submitCommand({ type: 'stepParkingFloor', direction });
    haptics.playTap();
    AccessibilityInfo.announceForAccessibility(
      describeFloor(getAdjacentFloor(floor, direction), renderOptions.language),
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.details}>
        <AppText
          role="heading"
          aria-label={describeFloor(floor, renderOptions.language)}
          variant="display"
          color="primary"
          isTabular
          allowFontScaling={false}
          style={styles.floor}
        >
          {formatFloor(floor)}
        </AppText>
        <AppText variant="label" color="secondaryText" isTabular>
          {updatedAt
            ? messages.saved(formatTimestamp(updatedAt, renderOptions))
            : statusMessages.noFloor}
        </AppText>
        <Button
          variant="outlined"
          isCompact
          label={messages.clear}
          aria-label={messages.clearFloorLabel}
          disabled={floor === null}
          onPress={() => submitCommand({ type: 'clearParkingFloor' })}
          style={styles.clearButton}
        />
      </View>
      <View style={styles.stepButtons}>
        <Button
          variant="tonal"
          iconName="chevron-up"
          aria-label={statusMessages.floorUp}
          disabled={floor === MAX_FLOOR}
          onPress={() => stepFloor(1)}
          style={styles.stepButton}
        />
        <Button
          variant="tonal"
          iconName="chevron-down"
          aria-label={statusMessages.floorDown}
          disabled={floor === MIN_FLOOR}
          onPress={() => stepFloor(-1)}
          style={styles.stepButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12 },
  details: { flex: 1, alignItems: 'flex-start' },
  floor: { fontSize: 60, lineHeight: 68 },
  clearButton: { minWidth: 80, marginTop: 8 },
  stepButtons: { width: 76, gap: 8 },
  stepButton: { flex: 1 },
});
