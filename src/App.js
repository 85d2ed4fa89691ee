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

const RootStack = createStackNavigator();

// A screen's modules are evaluated when it first opens, not at launch.
const SCREEN_LOADERS = {
  Checklist: () => require('./screens/ChecklistScreen').default,
  Guide: () => require('./screens/GuideScreen').default,
  AddItem: () => require('./screens/AddItemScreen').default,
  EditItem: () => require('./screens/EditItemScreen').default,
  IconPicker: () => require('./screens/IconPickerScreen').default,
  Counters: () => require('./screens/CountersScreen').default,
  History: () => require('./screens/HistoryScreen').default,
  Settings: () => require('./screens/SettingsScreen').default,
  Help: () => require('./screens/HelpScreen').default,
  About: () => require('./screens/AboutScreen').default,
  Licenses: () => require('./screens/LicensesScreen').default,
  ErrorLog: () => require('./screens/ErrorLogScreen').default,
};

function buildLinkingConfig({ getInitialUrl, WidgetChooserScreen }) {
  const screens = { AddItem: ADD_ITEM_PATH };
  // Only Android has this adapter; iOS configures a widget in a system sheet.
  if (WidgetChooserScreen) screens.WidgetChooser = CHOOSER_PATH_PATTERN;
  return {
    prefixes: [LINK_PREFIX],
    config: { initialRouteName: 'Checklist', screens },
    getInitialURL: getInitialUrl,
    // Any app can open a link, so its query string must not become route parameters.
    getStateFromPath: (path, config) => getStateFromPath(path.split('?')[0], config),
  };
}

function AppNavigator() {
  const adapters = useAdapters();
  const { WidgetChooserScreen } = adapters;
  const palette = usePalette();
  const shouldReduceMotion = useReduceMotion();
  const isOnboarded = useAppStore((store) => store.visibleState.settings.onboarded);

  return (
    <NavigationContainer
      linking={buildLinkingConfig(adapters)}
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
        {Object.entries(SCREEN_LOADERS).map(([name, loadScreen]) => (
          <RootStack.Screen key={name} name={name} getComponent={loadScreen} />
        ))}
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
