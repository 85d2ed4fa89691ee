import { memo } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { MAX_COUNTER_VALUE } from '../../core/limits';
import { useAdapters } from '../../hooks/useAdapters';
import { useRenderOptions, useSubmitCommand } from '../../hooks/useAppStore';
import { useMessages } from '../../hooks/useMessages';
import { COUNTER_MESSAGES } from '../../locales/counterMessages';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { formatCount } from '../../utils/formatCount';
import { formatTimestamp } from '../../utils/formatTime';
import { joinLabels } from '../../utils/joinLabels';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';

/** `onOpenDialog` takes `{ type, counter }`, where `type` is 'edit' or 'reset'. */
function CounterCard({ counter, onOpenDialog }) {
  const { haptics } = useAdapters();
  const messages = useMessages(COUNTER_MESSAGES);
  const submitCommand = useSubmitCommand();
  const { id: counterId, name, value } = counter;
  const updatedText = messages.updated(formatTimestamp(counter.updatedAt, useRenderOptions()));

  function stepCounter(step) {
    submitCommand({ type: step > 0 ? 'incrementCounter' : 'decrementCounter', counterId });
    haptics.playTap();
    AccessibilityInfo.announceForAccessibility(formatCount(value + step));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppPressable
          aria-label={joinLabels(messages.renameLabel(name), updatedText)}
          onPress={() => onOpenDialog({ type: 'edit', counter })}
          style={styles.nameButton}
        >
          <View style={styles.nameRow}>
            <AppText variant="heading" style={styles.name}>
              {name}
            </AppText>
            <Icon name="pencil-outline" size={16} color="secondaryText" />
          </View>
          <AppText variant="label" color="secondaryText" isTabular>
            {updatedText}
          </AppText>
        </AppPressable>
        <AppText
          variant="display"
          color="primary"
          isTabular
          allowFontScaling={false}
          style={styles.value}
        >
          {formatCount(value)}
        </AppText>
      </View>
      <View style={styles.row}>
        <Button
          variant="outlined"
          isCompact
          label={messages.reset}
          aria-label={messages.resetLabel(name)}
          disabled={value === 0}
          onPress={() => onOpenDialog({ type: 'reset', counter })}
        />
        <View style={styles.stepButtons}>
          <Button
            variant="tonal"
            isCompact
            iconName="minus"
            aria-label={messages.decrementLabel(name)}
            disabled={value === 0}
            onPress={() => stepCounter(-1)}
          />
          <Button
            variant="tonal"
            isCompact
            iconName="plus"
            aria-label={messages.incrementLabel(name)}
            disabled={value === MAX_COUNTER_VALUE}
            onPress={() => stepCounter(1)}
          />
        </View>
      </View>
    </Card>
  );
}

export default memo(CounterCard);

const styles = StyleSheet.create({
  card: { gap: 8, marginBottom: 10, paddingVertical: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  nameButton: { flexGrow: 1, flexBasis: 150, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flexShrink: 1 },
  value: { marginLeft: 'auto', fontSize: 36, lineHeight: 44 },
  stepButtons: { marginLeft: 'auto', flexDirection: 'row', gap: 8 },
});
