import { StyleSheet, View } from 'react-native';

import { useMessages } from '../../hooks/useMessages';
import { COMMON_MESSAGES } from '../../locales/commonMessages';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import AppText from '../AppText';
import HeaderGradient from './HeaderGradient';

/** The header of a root screen: the app's name, then `buttons`, with `children` below. */
export default function AppHeader({ buttons, children }) {
  const { appName } = useMessages(COMMON_MESSAGES);
  return (
    <HeaderGradient>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant="display"
          color="onHeader"
          allowFontScaling={false}
          style={styles.appName}
        >
          {appName}
        </AppText>
        {buttons}
      </View>
      {children}
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8 },
  appName: { flex: 1, paddingLeft: 4 },
});
