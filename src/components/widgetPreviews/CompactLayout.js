import { StyleSheet, View } from 'react-native';

import WidgetIcon from './WidgetIcon';
import WidgetTarget from './WidgetTarget';
import WidgetText from './WidgetText';

export default function CompactLayout({ model: { body } }) {
  return (
    <WidgetTarget element={body} isCentered style={styles.content}>
      <View style={styles.icons}>
        <WidgetIcon icon={body.icon} size={body.statusIcon ? 20 : 30} />
        <WidgetIcon icon={body.statusIcon} size={20} />
      </View>
      <WidgetText size={body.value?.length > 3 ? 15 : 26} isBold>
        {body.value}
      </WidgetText>
      <WidgetText size={9} isBold>
        {body.title}
      </WidgetText>
      <WidgetText size={10} isCentered lineCount={body.statusIcon ? 2 : 1} style={styles.caption}>
        {body.caption}
      </WidgetText>
    </WidgetTarget>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  icons: { flexDirection: 'row' },
  caption: { maxWidth: 56 },
});
