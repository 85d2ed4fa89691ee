import { StyleSheet, View } from 'react-native';

import LockScreenClock from './LockScreenClock';
import PhoneFrame from './PhoneFrame';
import { useGalleryWidgets } from '../../hooks/useGalleryWidgets';
import { useMessages } from '../../hooks/useMessages';
import { usePalette } from '../../hooks/usePalette';
import { ILLUSTRATION_MESSAGES } from '../../locales/illustrationMessages';
import AppText from '../AppText';
import WidgetPreview from '../widgetPreviews/WidgetPreview';

export default function LockScreenIllustration() {
  const palette = usePalette();
  const messages = useMessages(ILLUSTRATION_MESSAGES);
  const { buildModel, runCommand, resetGallery } = useGalleryWidgets();
  const model = buildModel('lockChecklist', 'rectangular');
  return (
    <PhoneFrame>
      <LockScreenClock />
      <View style={[styles.highlight, { borderColor: palette.headerAccent }]}>
        <WidgetPreview model={model} onCommand={runCommand} onOpenUrl={resetGallery} />
      </View>
      <AppText variant="label" color="onHeader" isCentered>
        {model.status === 'allChecked' ? messages.tryAgainHint : messages.tryHint}
      </AppText>
    </PhoneFrame>
  );
}

const styles = StyleSheet.create({
  highlight: { padding: 3, borderWidth: 2, borderRadius: 19 },
});
