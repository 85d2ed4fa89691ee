import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AdaptersContext } from '../hooks/useAdapters';
import { StoreContext } from '../hooks/useAppStore';
import { ColorSchemeContext } from '../hooks/usePalette';
import { createPressTracker, PressTrackerContext } from '../hooks/usePressTracker';
import { ReduceMotionContext, useSystemReduceMotion } from '../hooks/useReduceMotion';

/** Provides the store, the adapters and the theme to one React root. */
export default function AppProviders({ store, adapters, children }) {
  const appearance = useStore(
    store,
    ({ visibleState }) => visibleState?.settings.appearance ?? 'system',
  );
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const shouldReduceMotion = useSystemReduceMotion();
  const [pressTracker] = useState(createPressTracker);

  useEffect(() => {
    adapters.setNativeAppearance(appearance);
  }, [adapters, appearance]);

  return (
    <StoreContext value={store}>
      <AdaptersContext value={adapters}>
        <ColorSchemeContext value={appearance === 'system' ? systemColorScheme : appearance}>
          <ReduceMotionContext value={shouldReduceMotion}>
            <GestureHandlerRootView style={styles.root}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <StatusBar style="light" />
                <PressTrackerContext value={pressTracker}>{children}</PressTrackerContext>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ReduceMotionContext>
        </ColorSchemeContext>
      </AdaptersContext>
    </StoreContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
