import { DefaultTheme, getStateFromPath, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';

import AppProviders from './components/AppProviders';
import NoticeDialog from './components/dialogs/NoticeDialog';
import LoadBoundary from './components/LoadBoundary';
import { CHOOSER_PATH_PATTERN } from './core/chooserLinks';
import { ADD_ITEM_PATH, LINK_PREFIX } from './core/links';
import { useAdapters } from './hooks/useAdapters';
import { useAppStore } from './hooks/useAppStore';
import { usePalette } from './hooks/usePalette';
import { useReduceMotion } from './hooks/useReduceMotion';
import AboutScreen from './screens/AboutScreen';
import AddItemScreen from './screens/AddItemScreen';
import ChecklistScreen from './screens/ChecklistScreen';
import CountersScreen from './screens/CountersScreen';
import EditItemScreen from './screens/EditItemScreen';
import ErrorLogScreen from './screens/ErrorLogScreen';
import GuideScreen from './screens/GuideScreen';
import HelpScreen from './screens/HelpScreen';
import HistoryScreen from './screens/HistoryScreen';
import IconPickerScreen from './screens/IconPickerScreen';
import LicensesScreen from './screens/LicensesScreen';
import SettingsScreen from './screens/SettingsScreen';

const RootStack = createStackNavigator();

const LINKING_CONFIG = {
  prefixes: [LINK_PREFIX],
  config: { initialRouteName: 'Checklist', screens: { AddItem: ADD_ITEM_PATH } },
  // Any app can open a link, so its query string must not become route parameters.
  getStateFromPath: (path, config) => getStateFromPath(path.split('?')[0], config),
};

// Only Android has the `WidgetChooserScreen` adapter; iOS configures a widget in a system sheet.
const LINKING_CONFIG_WITH_CHOOSER = {
  ...LINKING_CONFIG,
  config: {
    ...LINKING_CONFIG.config,
    screens: {
      ...LINKING_CONFIG.config.screens,
      WidgetChooser: CHOOSER_PATH_PATTERN,
    },
  },
};

function AppNavigator() {
  const { getInitialUrl, WidgetChooserScreen } = useAdapters();
  const linkingConfig = WidgetChooserScreen ? LINKING_CONFIG_WITH_CHOOSER : LINKING_CONFIG;
  const palette = usePalette();
  const shouldReduceMotion = useReduceMotion();
  const isOnboarded = useAppStore((store) => store.visibleState.settings.onboarded);

  return (
    <NavigationContainer
      linking={{ ...linkingConfig, getInitialURL: getInitialUrl }}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: palette.background },
      }}
    >
      <RootStack.Navigator
        initialRouteName={isOnboarded ? 'Checklist' : 'Guide'}
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: shouldReduceMotion ? 'none' : undefined,
        }}
      >
        <RootStack.Screen name="Checklist" component={ChecklistScreen} />
        <RootStack.Screen name="Guide" component={GuideScreen} />
        <RootStack.Screen name="AddItem" component={AddItemScreen} />
        <RootStack.Screen name="EditItem" component={EditItemScreen} />
        <RootStack.Screen name="IconPicker" component={IconPickerScreen} />
        <RootStack.Screen name="Counters" component={CountersScreen} />
        <RootStack.Screen name="History" component={HistoryScreen} />
        <RootStack.Screen name="Settings" component={SettingsScreen} />
        <RootStack.Screen name="Help" component={HelpScreen} />
        <RootStack.Screen name="About" component={AboutScreen} />
        <RootStack.Screen name="Licenses" component={LicensesScreen} />
        <RootStack.Screen name="ErrorLog" component={ErrorLogScreen} />
        {WidgetChooserScreen && (
          <RootStack.Screen name="WidgetChooser" component={WidgetChooserScreen} />
        )}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}

export default function App({ store, adapters }) {
  return (
    <AppProviders store={store} adapters={adapters}>
      <LoadBoundary>
        <AppNavigator />
        <NoticeDialog />
      </LoadBoundary>
    </AppProviders>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
