import { View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useMessages } from '../../hooks/useMessages';
import { STORAGE_MESSAGES } from '../../locales/storageMessages';
import { FIXED_BAR_MAX_FONT_SCALE } from '../../theme/typography';
import RetryBanner from '../RetryBanner';

export default function SaveErrorBanner() {
  const messages = useMessages(STORAGE_MESSAGES);
  const hasSaveFailed = useAppStore((store) => store.hasSaveFailed && store.loadStatus === 'ready');
  const loadSnapshot = useAppStore((store) => store.loadSnapshot);
  const contentPadding = useContentPadding();

  if (!hasSaveFailed) return null;
  return (
    <View style={contentPadding}>
      <RetryBanner
        title={messages.saveErrorTitle}
        description={messages.saveErrorDescription}
        onRetry={loadSnapshot}
        maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
      />
    </View>
  );
}
