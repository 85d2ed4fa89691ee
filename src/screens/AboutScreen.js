import { Image, StyleSheet, View } from 'react-native';

import { version } from '../../package.json';
import appLogo from '../assets/images/logo.png';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Screen from '../components/layout/Screen';
import ScreenHeader from '../components/layout/ScreenHeader';
import ScreenScrollView from '../components/layout/ScreenScrollView';
import MenuCard from '../components/MenuCard';
import SectionTitle from '../components/SectionTitle';
import { useMessages } from '../hooks/useMessages';
import { ABOUT_MESSAGES } from '../locales/aboutMessages';
import { COMMON_MESSAGES } from '../locales/commonMessages';

const DETAIL_LINKS = [
  { routeName: 'Licenses', iconName: 'file-document-outline' },
  { routeName: 'ErrorLog', iconName: 'text-box-search-outline' },
];

export default function AboutScreen({ navigation }) {
  const messages = useMessages(ABOUT_MESSAGES);
  const { appName, screenTitles } = useMessages(COMMON_MESSAGES);
  const detailEntries = DETAIL_LINKS.map(({ routeName, iconName }) => ({
    iconName,
    label: screenTitles[routeName],
    onPress: () => navigation.navigate(routeName),
  }));

  return (
    <Screen header={<ScreenHeader title={screenTitles.About} onBack={navigation.goBack} />}>
      <ScreenScrollView>
        <View style={styles.identity}>
          <Image aria-hidden source={appLogo} style={styles.logo} />
          <AppText variant="display">{appName}</AppText>
          <AppText color="secondaryText" isCentered>
            {messages.tagline}
          </AppText>
          <AppText variant="label" color="secondaryText">
            {messages.version(version)}
          </AppText>
        </View>
        <SectionTitle>{messages.privacy}</SectionTitle>
        <Card style={styles.privacyCard}>
          <AppText variant="bodyBold">{messages.privacyTitle}</AppText>
          <AppText color="secondaryText">{messages.privacyPromise}</AppText>
          <AppText color="secondaryText">{messages.backupNote}</AppText>
        </Card>
        <SectionTitle>{messages.details}</SectionTitle>
        <MenuCard entries={detailEntries} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 2, paddingTop: 28, paddingBottom: 4 },
  logo: { width: 84, height: 84, marginBottom: 10 },
  privacyCard: { gap: 8 },
});
