import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import AppText from '../components/AppText';
import HelpSection from '../components/help/HelpSection';
import WidgetExamples from '../components/help/WidgetExamples';
import IllustrationCanvas from '../components/illustrations/IllustrationCanvas';
import Screen from '../components/layout/Screen';
import ScreenHeader from '../components/layout/ScreenHeader';
import ScreenScrollView from '../components/layout/ScreenScrollView';
import { useHelpTopics } from '../hooks/useHelpTopics';
import { usePalette } from '../hooks/usePalette';
import { RADII } from '../theme/metrics';

const ILLUSTRATION_HEIGHT = 250;

export default function HelpScreen({ navigation, route }) {
  const { topicKey } = route.params;
  const palette = usePalette();
  const { title, summary, sections, Illustration } = useHelpTopics().find(
    (topic) => topic.topicKey === topicKey,
  );

  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      <ScreenScrollView tabIndex={0}>
        <LinearGradient
          colors={[palette.headerEnd, palette.headerStart]}
          style={styles.illustration}
        >
          <IllustrationCanvas height={ILLUSTRATION_HEIGHT}>
            <Illustration />
          </IllustrationCanvas>
        </LinearGradient>
        <AppText style={styles.summary}>{summary}</AppText>
        {sections.map((section) => (
          <HelpSection key={section.title} {...section} />
        ))}
        {topicKey === 'widgets' && <WidgetExamples />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: {
    marginVertical: 16,
    paddingVertical: 16,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  summary: { paddingHorizontal: 4 },
});
