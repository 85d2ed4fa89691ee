import { StyleSheet, View } from 'react-native';

import { summarizeChecklist } from '../../core/checklist';
import { useAppStore } from '../../hooks/useAppStore';
import { useMessages } from '../../hooks/useMessages';
import { CHECKLIST_MESSAGES } from '../../locales/checklistMessages';
import { STATUS_MESSAGES } from '../../locales/statusMessages';
import Button from '../Button';
import IconTile from '../IconTile';
import ScreenScrollView from '../layout/ScreenScrollView';
import StatusMessage from '../StatusMessage';
import { BOTTOM_BAR_HEIGHT } from './BottomBar';

export default function EmptyChecklist({ onAdd, footer }) {
  const messages = useMessages(CHECKLIST_MESSAGES);
  const { nothingToCheck } = useMessages(STATUS_MESSAGES);
  const status = useAppStore(({ visibleState }) => summarizeChecklist(visibleState).status);
  const illustration = (
    <View style={styles.tiles}>
      <IconTile glyphName="fire" tintName="orange" size={66} style={styles.leftTile} />
      <IconTile glyphName="door-open" tintName="blue" size={92} />
      <IconTile glyphName="lightbulb" tintName="amber" size={66} style={styles.rightTile} />
    </View>
  );

  return (
    <ScreenScrollView bottomMargin={BOTTOM_BAR_HEIGHT} contentContainerStyle={styles.content}>
      <View>
        <StatusMessage
          illustration={illustration}
          title={status === 'allChecked' ? messages.nothingLeft : nothingToCheck}
          description={messages.emptyDescription}
        >
          <Button iconName="plus" label={messages.add} onPress={onAdd} />
        </StatusMessage>
        {footer}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  tiles: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  leftTile: { marginBottom: 2, transform: [{ rotate: '-10deg' }] },
  rightTile: { marginBottom: 2, transform: [{ rotate: '10deg' }] },
});
