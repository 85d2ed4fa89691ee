import { StyleSheet, View } from 'react-native';

import { version } from '../../package.json';
import AppText from '../components/AppText';
import Card from '../components/Card';
import ChipGroup from '../components/ChipGroup';
import Icon from '../components/Icon';
import Screen from '../components/layout/Screen';
import ScreenHeader from '../components/layout/ScreenHeader';
import ScreenScrollView from '../components/layout/ScreenScrollView';
import MenuCard from '../components/MenuCard';
import ReturnDelayCard from '../components/ReturnDelayCard';
import SectionTitle from '../components/SectionTitle';
import { APPEARANCES } from '../core/state';
import { useRecords, useSubmitCommand } from '../hooks/useAppStore';
import { useHelpTopics } from '../hooks/useHelpTopics';
import { useMessages } from '../hooks/useMessages';
import { COMMON_MESSAGES } from '../locales/commonMessages';
import { SETTINGS_MESSAGES } from '../locales/settingsMessages';

export default function SettingsScreen({ navigation }) {
  const messages = useMessages(SETTINGS_MESSAGES);
  const { screenTitles } = useMessages(COMMON_MESSAGES);
  const submitCommand = useSubmitCommand();
  const { appearance } = useRecords('settings');

  const helpEntries = useHelpTopics().map(({ topicKey, iconName, title }) => ({
    iconName,
    label: title,
    onPress: () => navigation.navigate('Help', { topicKey }),
  }));
  const guideEntry = {
    iconName: 'book-open-outline',
    label: messages.reopenGuide,
    onPress: () => navigation.navigate('Guide'),
  };
  const aboutEntry = {
    iconName: 'information-outline',
    label: screenTitles.About,
    value: version,
    onPress: () => navigation.navigate('About'),
  };

  return (
    <Screen header={<ScreenHeader title={screenTitles.Settings} onBack={navigation.goBack} />}>
      <ScreenScrollView>
        <SectionTitle>{messages.returnDelay}</SectionTitle>
        <ReturnDelayCard />
        <SectionTitle>{messages.help}</SectionTitle>
        <MenuCard entries={[...helpEntries, guideEntry]} />
        <SectionTitle>{messages.appearance}</SectionTitle>
        <Card>
          <ChipGroup
            groupLabel={messages.appearance}
            values={APPEARANCES}
            labels={messages.appearances}
            selectedValue={appearance}
            onSelect={(value) =>
              submitCommand({ type: 'updateSettings', changes: { appearance: value } })
            }
          />
        </Card>
        <SectionTitle>{messages.app}</SectionTitle>
        <MenuCard entries={[aboutEntry]} />
        <View style={styles.privacyNote}>
          <Icon name="lock-outline" size={16} color="secondaryText" />
          <AppText variant="label" color="secondaryText" style={styles.privacyText}>
            {messages.privacyNote}
          </AppText>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingTop: 20,
    paddingBottom: 4,
  },
  privacyText: { flexShrink: 1 },
});
