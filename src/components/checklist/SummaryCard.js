import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEarlyCheckDate, summarizeChecklist } from '../../core/checklist';
import { describeCompletionTime } from '../../core/describeCheckTime';
import { useRenderOptions } from '../../hooks/useAppStore';
import { useMessages } from '../../hooks/useMessages';
import { usePalette } from '../../hooks/usePalette';
import { CHECKLIST_MESSAGES } from '../../locales/checklistMessages';
import { STATUS_MESSAGES } from '../../locales/statusMessages';
import { RADII } from '../../theme/metrics';
import { FIXED_BAR_MAX_FONT_SCALE } from '../../theme/typography';
import { formatStandaloneTime, formatTimestamp } from '../../utils/formatTime';
import AppText from '../AppText';
import Icon from '../Icon';
import ScaleIn from '../ScaleIn';
import ProgressRing from './ProgressRing';

function SummaryCard({ items, cycle }) {
  const palette = usePalette();
  const messages = useMessages(CHECKLIST_MESSAGES);
  const statusMessages = useMessages(STATUS_MESSAGES);
  const renderOptions = useRenderOptions();
  const { allDoneAt } = cycle;
  const checklist = summarizeChecklist({ items, cycle });
  const { status, remainingItems, doneItems, completedAt } = checklist;
  const isAllChecked = status === 'allChecked';
  const itemCount = remainingItems.length + doneItems.length;

  function getSubtitle() {
    if (isAllChecked && getEarlyCheckDate(checklist)) {
      return describeCompletionTime(checklist, renderOptions);
    }
    if (isAllChecked) return formatStandaloneTime(completedAt, renderOptions);
    if (allDoneAt) return messages.lastAllChecked(formatTimestamp(allDoneAt, renderOptions));
    return messages.gestureHint;
  }

  if (status === 'empty') return null;
  return (
    <View
      accessible
      style={[
        styles.card,
        { backgroundColor: palette.headerCardFill, borderColor: palette.headerOutline },
      ]}
    >
      <ProgressRing progress={isAllChecked ? 1 : doneItems.length / itemCount}>
        <ScaleIn isVisible={isAllChecked}>
          <Icon name="check-bold" size={26} color="onHeader" />
        </ScaleIn>
        {!isAllChecked && (
          <AppText
            aria-hidden
            variant={itemCount < 10 ? 'bodyBold' : 'captionBold'}
            color="onHeader"
            isTabular
            allowFontScaling={false}
          >
            {`${doneItems.length}/${itemCount}`}
          </AppText>
        )}
      </ProgressRing>
      <View style={styles.texts}>
        <AppText variant="title" color="onHeader" maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}>
          {isAllChecked
            ? statusMessages.allChecked
            : statusMessages.leftToCheck(remainingItems.length)}
        </AppText>
        <AppText variant="label" color="onHeader" maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}>
          {getSubtitle()}
        </AppText>
      </View>
    </View>
  );
}

export default memo(SummaryCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    marginTop: 12,
    marginBottom: 2,
    padding: 14,
    borderWidth: 1,
    borderRadius: RADII.summaryCard,
  },
  texts: { flex: 1, gap: 2 },
});
