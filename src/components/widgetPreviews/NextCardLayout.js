import { StyleSheet } from 'react-native';

import WidgetCornerButton from './WidgetCornerButton';
import WidgetIcon from './WidgetIcon';
import WidgetTarget from './WidgetTarget';
import WidgetText from './WidgetText';

export default function NextCardLayout({ model: { body, buttons } }) {
  return (
    <>
      <WidgetTarget element={body} style={styles.content}>
        <WidgetText size={13}>{body.overline}</WidgetText>
        <WidgetIcon icon={body.icon} size={56} />
        <WidgetText size={18} isBold lineCount={2}>
          {body.title}
        </WidgetText>
      </WidgetTarget>
      <WidgetCornerButton element={buttons.skip} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'flex-start', justifyContent: 'space-between', paddingTop: 2 },
});
