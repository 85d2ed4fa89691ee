import { View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useMessages } from '../../hooks/useMessages';
import { STORAGE_MESSAGES } from '../../locales/storageMessages';
import { FIXED_BAR_MAX_FONT_SCALE } from '../../theme/typography';
import AppText from '../AppText';
import Banner from '../Banner';

export default function SaveErrorBanner() {
  const messages = useMessages(STORAGE_MESSAGES);
  const hasSaveFailed = useAppStore((store) => store.hasSaveFailed && store.loadStatus === 'ready');
  const loadSnapshot = useAppStore((store) => store.loadSnapshot);
  const contentPadding = useContentPadding();

  if (!hasSaveFailed) return null;
  return (
    <View style={contentPadding}>
      <Banner
        variant="danger"
        iconName="alert-circle-outline"
        actionLabel={messages.retry}
        onAction={loadSnapshot}
      >
        <AppText
          role="alert"
          variant="labelBold"
          color="danger"
          maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
        >
          {messages.saveErrorTitle}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}>
          {messages.saveErrorDescription}
        </AppText>
      </Banner>
    </View>
  );
}
