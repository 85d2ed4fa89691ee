import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import AppText from '../AppText';
import IllustrationCanvas from '../illustrations/IllustrationCanvas';
import HeaderGradient from '../layout/HeaderGradient';

/** The height of everything but the illustration: Skip, the texts, the dots and the button. */
const RESERVED_HEIGHT = 400;
const MIN_ILLUSTRATION_HEIGHT = 170;
const MAX_TITLE_FONT_SCALE = 1.6;

export default function GuidePage({ Illustration, title, description, isCurrent, headerButton }) {
  const { height: windowHeight } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const illustrationHeight = Math.max(
    MIN_ILLUSTRATION_HEIGHT,
    windowHeight - top - bottom - RESERVED_HEIGHT,
  );

  return (
    <View aria-hidden={!isCurrent} style={styles.page}>
      <ScrollView bounces={false}>
        <HeaderGradient style={styles.header}>
          <View style={styles.buttonRow}>{headerButton}</View>
          <IllustrationCanvas height={illustrationHeight}>
            <Illustration />
          </IllustrationCanvas>
        </HeaderGradient>
        <View style={styles.texts}>
          <AppText
            role="heading"
            variant="display"
            isCentered
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText color="secondaryText" isCentered>
            {description}
          </AppText>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { paddingBottom: 24 },
  buttonRow: { height: MIN_TOUCH_SIZE, flexDirection: 'row', justifyContent: 'flex-end' },
  texts: { gap: 10, paddingTop: 24, paddingHorizontal: 20 },
});
