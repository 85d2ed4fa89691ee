import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_FONT } from './Icon';
import { useAdapters } from '../hooks/useAdapters';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppStore } from '../hooks/useAppStore';
import { useMessages } from '../hooks/useMessages';
import { useStoreReloads } from '../hooks/useStoreReloads';
import { STORAGE_MESSAGES } from '../locales/storageMessages';
import LoadErrorScreen from '../screens/LoadErrorScreen';

/**
 * Keeps the store loaded, and renders `children` once data and fonts are ready. After a later
 * failed load they stay mounted behind the error, so that a draft survives Retry.
 */
export default function LoadBoundary({ children }) {
  const { hideSplashScreen } = useAdapters();
  const messages = useMessages(STORAGE_MESSAGES);
  const loadStatus = useAppStore((store) => store.loadStatus);
  const hasState = useAppStore((store) => store.visibleState !== null);
  const hasSaveFailed = useAppStore((store) => store.hasSaveFailed);
  const [isFontLoaded, fontError] = useFonts(ICON_FONT);
  const isSettled = loadStatus !== 'loading' && (isFontLoaded || fontError !== null);

  useStoreReloads();
  useAnnouncement(hasSaveFailed ? messages.saveErrorTitle : null);
  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [hideSplashScreen, isSettled]);

  if (!isSettled) return null;
  return (
    <>
      {loadStatus === 'failed' && <LoadErrorScreen />}
      {hasState && (
        <View style={loadStatus === 'failed' ? styles.hidden : styles.visible}>{children}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
