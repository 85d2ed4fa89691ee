import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createPreviewDevice } from './createPreviewDevice';
import DevicePanel from './DevicePanel';
import App from '../src/App';
import boldFont from '../src/assets/fonts/Pretendard-Bold.otf';
import mediumFont from '../src/assets/fonts/Pretendard-Medium.otf';
import AppProviders from '../src/components/AppProviders';
import { createAppStore } from '../src/store/createAppStore';
import { FONT_FAMILIES } from '../src/theme/typography';

const DEVICE_PANEL_MIN_WINDOW_WIDTH = 800;

const device = createPreviewDevice();
const store = createAppStore(device.adapters);

// The phone builds embed these fonts, and break Korean lines between words.
loadAsync({ [FONT_FAMILIES.medium]: mediumFont, [FONT_FAMILIES.bold]: boldFont });
document.body.style.wordBreak = 'keep-all';

function Preview() {
  const hasDevicePanel = useWindowDimensions().width >= DEVICE_PANEL_MIN_WINDOW_WIDTH;
  return (
    <View style={styles.window}>
      <View role="main" style={hasDevicePanel ? styles.phone : styles.fill}>
        <App store={store} adapters={device.adapters} />
      </View>
      {hasDevicePanel && (
        <AppProviders store={store} adapters={device.adapters}>
          <DevicePanel device={device} />
        </AppProviders>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  phone: { width: 390, overflow: 'hidden' },
  fill: { flex: 1 },
});

registerRootComponent(Preview);
