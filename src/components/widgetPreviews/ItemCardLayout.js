import { StyleSheet, View } from 'react-native';

import WidgetIcon from './WidgetIcon';
import WidgetTarget from './WidgetTarget';
import WidgetText from './WidgetText';

export default function ItemCardLayout({ model: { body } }) {
  return (
    <WidgetTarget element={body} style={styles.content}>
      <View style={styles.icons}>
        <WidgetIcon icon={body.icon} size={28} tileSize={50} />
        <WidgetIcon icon={body.statusIcon} size={17} tileSize={28} isRound />
      </View>
      <WidgetText size={11} color="secondaryText" lineCount={2}>
        {body.overline}
      </WidgetText>
      <WidgetText size={18} isBold>
        {body.title}
      </WidgetText>
      <WidgetText size={13} isBold={Boolean(body.statusIcon)} color="secondaryText" lineCount={2}>
        {body.caption}
      </WidgetText>
    </WidgetTarget>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  icons: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
});
