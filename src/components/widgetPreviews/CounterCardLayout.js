import { StyleSheet, View } from 'react-native';

import WidgetBadge from './WidgetBadge';
import WidgetTarget from './WidgetTarget';
import WidgetText from './WidgetText';

export default function CounterCardLayout({ model: { body } }) {
  return (
    <WidgetTarget element={body} style={styles.content}>
      <WidgetText size={15} isBold>
        {body.title}
      </WidgetText>
      <WidgetText size={body.value.length > 3 ? 30 : 56} isBold color="accent">
        {body.value}
      </WidgetText>
      <View style={styles.footer}>
        <WidgetText size={13} color="secondaryText" lineCount={2} style={styles.caption}>
          {body.caption}
        </WidgetText>
        <WidgetBadge>{body.badge}</WidgetBadge>
      </View>
    </WidgetTarget>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'space-between' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  caption: { flex: 1 },
});
