import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppPressable from '../components/AppPressable';
import AppText from '../components/AppText';
import Button from '../components/Button';
import GuidePage from '../components/guide/GuidePage';
import PageDots from '../components/guide/PageDots';
import ChecklistIllustration from '../components/illustrations/ChecklistIllustration';
import LockScreenIllustration from '../components/illustrations/LockScreenIllustration';
import QuickSettingsIllustration from '../components/illustrations/QuickSettingsIllustration';
import RepeatIllustration from '../components/illustrations/RepeatIllustration';
import VoiceIllustration from '../components/illustrations/VoiceIllustration';
import { useAdapters } from '../hooks/useAdapters';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useSubmitCommand } from '../hooks/useAppStore';
import { useContentPadding } from '../hooks/useContentPadding';
import { useMessages } from '../hooks/useMessages';
import { GUIDE_MESSAGES } from '../locales/guideMessages';
import { FIXED_BAR_MAX_FONT_SCALE } from '../theme/typography';

const PAGE_KEYS = {
  ios: ['items', 'repeat', 'iosWidgets', 'siri'],
  android: ['items', 'repeat', 'androidWidgets', 'quickSettings'],
};

const ILLUSTRATIONS = {
  items: ChecklistIllustration,
  repeat: RepeatIllustration,
  iosWidgets: LockScreenIllustration,
  androidWidgets: LockScreenIllustration,
  siri: VoiceIllustration,
  quickSettings: QuickSettingsIllustration,
};

export default function GuideScreen({ navigation }) {
  const { Pager, platformName } = useAdapters();
  const messages = useMessages(GUIDE_MESSAGES);
  const contentPadding = useContentPadding();
  const submitCommand = useSubmitCommand();
  const [pageIndex, setPageIndex] = useState(0);
  const pageKeys = PAGE_KEYS[platformName];
  const isLastPage = pageIndex === pageKeys.length - 1;

  useAnnouncement(messages.pages[pageKeys[pageIndex]].title);

  function finishGuide() {
    submitCommand({ type: 'updateSettings', changes: { onboarded: true } });
    navigation.popTo('Checklist');
  }

  const skipButton = (
    <AppPressable onPress={finishGuide} style={styles.skipButton}>
      <AppText variant="bodyBold" color="onHeader" maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}>
        {messages.skip}
      </AppText>
    </AppPressable>
  );

  return (
    <>
      <Pager pageIndex={pageIndex} onPageIndexChange={setPageIndex}>
        {pageKeys.map((pageKey, index) => (
          <GuidePage
            key={pageKey}
            Illustration={ILLUSTRATIONS[pageKey]}
            isCurrent={index === pageIndex}
            headerButton={index < pageKeys.length - 1 && skipButton}
            {...messages.pages[pageKey]}
          />
        ))}
      </Pager>
      <View style={[styles.footer, contentPadding]}>
        <PageDots pageIndex={pageIndex} pageCount={pageKeys.length} />
        <Button
          label={isLastPage ? messages.start : messages.next}
          onPress={isLastPage ? finishGuide : () => setPageIndex(pageIndex + 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  skipButton: { justifyContent: 'center', paddingHorizontal: 8 },
  footer: { gap: 20, paddingTop: 12 },
});
