import { StyleSheet } from 'react-native';

import { useGalleryWidgets } from '../../hooks/useGalleryWidgets';
import { useMessages } from '../../hooks/useMessages';
import { ILLUSTRATION_MESSAGES } from '../../locales/illustrationMessages';
import AppText from '../AppText';
import SectionTitle from '../SectionTitle';
import WidgetGallery from '../widgetPreviews/WidgetGallery';

export default function WidgetExamples() {
  const messages = useMessages(ILLUSTRATION_MESSAGES);
  const { buildModel, runCommand, resetGallery } = useGalleryWidgets();
  return (
    <>
      <SectionTitle>{messages.examplesTitle}</SectionTitle>
      <AppText variant="label" color="secondaryText" style={styles.note}>
        {messages.examplesNote}
      </AppText>
      <WidgetGallery buildModel={buildModel} onCommand={runCommand} onOpenUrl={resetGallery} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4, paddingBottom: 12 },
});
