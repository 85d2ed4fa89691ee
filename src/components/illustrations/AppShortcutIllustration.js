import { Image, StyleSheet, View } from 'react-native';

import appLogo from '../../assets/images/logo.png';
import { useMessages } from '../../hooks/useMessages';
import { COMMON_MESSAGES } from '../../locales/commonMessages';
import { STATUS_MESSAGES } from '../../locales/statusMessages';
import AppText from '../AppText';
import Bubble from './Bubble';
import PhoneFrame from './PhoneFrame';

export default function AppShortcutIllustration() {
  const { appName } = useMessages(COMMON_MESSAGES);
  const { addItem } = useMessages(STATUS_MESSAGES);
  return (
    <View aria-hidden>
      <PhoneFrame>
        <Bubble iconName="plus" text={addItem} isHighlighted style={styles.menu} />
        <Image source={appLogo} style={styles.logo} />
        <AppText variant="label" color="onHeader">
          {appName}
        </AppText>
      </PhoneFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { marginTop: 56, marginBottom: 8 },
  logo: { width: 76, height: 76 },
});
