import { StyleSheet } from 'react-native';

import { useMessages } from '../../hooks/useMessages';
import { COMMON_MESSAGES } from '../../locales/commonMessages';
import { FIXED_BAR_MAX_FONT_SCALE } from '../../theme/typography';
import AppText from '../AppText';
import HeaderButton from './HeaderButton';
import HeaderGradient from './HeaderGradient';

/** Shows a Close button with `onClose`, and a Back button with `onBack`. `children` follow `title`. */
export default function ScreenHeader({ title, onBack, onClose, children }) {
  const messages = useMessages(COMMON_MESSAGES);
  return (
    <HeaderGradient style={styles.header}>
      {onClose ? (
        <HeaderButton iconName="close" label={messages.close} onPress={onClose} />
      ) : (
        <HeaderButton iconName="chevron-left" label={messages.back} onPress={onBack} />
      )}
      <AppText
        role="heading"
        variant="title"
        color="onHeader"
        maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
