import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createPreviewDevice } from './createPreviewDevice';
import DevicePanel from './DevicePanel';
import App from '../src/App';
import boldFont from '../src/assets/fonts/Pretendard-Bold.otf';
import mediumFont from '../src/assets/fonts/Pretendard-Medium.otf';
import AppProviders from '../src/components/AppProviders';
import { ICON_FONT } from '../src/components/Icon';
import QuickAddRoot from '../src/QuickAddRoot';
import { createAppStore } from '../src/store/createAppStore';
import { FONT_FAMILIES } from '../src/theme/typography';
import WidgetChooserRoot from '../src/WidgetChooserRoot';

const DEVICE_PANEL_MIN_WINDOW_WIDTH = 800;

const device = createPreviewDevice();
const store = createAppStore(device.adapters);

// The phone builds embed the text fonts. Each loadAsync call makes a browser fetch all fonts again.
loadAsync({ [FONT_FAMILIES.medium]: mediumFont, [FONT_FAMILIES.bold]: boldFont, ...ICON_FONT });

/** `?root=quickAdd`, `chooseItem` or `chooseCounter` selects one of Android's other activities. */
function PhoneRoot() {
  const rootName = new URLSearchParams(window.location.search).get('root');
  const openApp = () => device.openUrl('app://?os=android');
  const rootProps = { store, adapters: device.adapters };
  const chooserProps = { ...rootProps, widgetId: 1, onSaved: openApp, onCancel: openApp };

  if (rootName === 'quickAdd') return <QuickAddRoot {...rootProps} onClose={openApp} />;
  if (rootName === 'chooseItem')
    return <WidgetChooserRoot {...chooserProps} widgetKind="singleItem" />;
  if (rootName === 'chooseCounter')
    return <WidgetChooserRoot {...chooserProps} widgetKind="counter" />;
  return <App {...rootProps} />;
}

function Preview() {
  const hasDevicePanel = useWindowDimensions().width >= DEVICE_PANEL_MIN_WINDOW_WIDTH;
  return (
    <View style={styles.window}>
      <View role="main" style={hasDevicePanel ? styles.phone : styles.fill}>
        <PhoneRoot />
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
