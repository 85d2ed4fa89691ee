import { StyleSheet, View } from 'react-native';

import LICENSES from '../assets/licenses.json';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Screen from '../components/layout/Screen';
import ScreenHeader from '../components/layout/ScreenHeader';
import ScreenScrollView from '../components/layout/ScreenScrollView';
import SectionTitle from '../components/SectionTitle';
import { useMessages } from '../hooks/useMessages';
import { COMMON_MESSAGES } from '../locales/commonMessages';

export default function LicensesScreen({ navigation }) {
  const { screenTitles } = useMessages(COMMON_MESSAGES);
  return (
    <Screen header={<ScreenHeader title={screenTitles.Licenses} onBack={navigation.goBack} />}>
      <ScreenScrollView tabIndex={0}>
        {LICENSES.map(({ licenseId, notices, text }) => (
          <View key={licenseId}>
            <SectionTitle>{licenseId}</SectionTitle>
            <Card style={styles.card}>
              {notices.map(({ packageNames, copyright }) => (
                <View key={packageNames[0]}>
                  <AppText variant="labelBold">{packageNames.join(', ')}</AppText>
                  <AppText variant="caption" color="secondaryText">
                    {copyright}
                  </AppText>
                </View>
              ))}
              <AppText variant="caption" color="secondaryText">
                {text}
              </AppText>
            </Card>
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
