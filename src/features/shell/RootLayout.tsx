import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createNoticeStore } from '../../state/noticeStore';
import { NoticeContext } from '../../state/useNotice';
import { useServices } from '../../state/useServices';
import { FONT_SOURCES } from '../../ui/fonts';
import { NoticeHost } from '../../ui/modals/NoticeHost';
import { COLORS } from '../../ui/tokens';
import { RootStack } from './RootStack';
import { RuntimeProvider } from './RuntimeProvider';
import { StartupScreen } from './StartupScreen';
import { useStartup } from './useStartup';

export function RootLayout(): ReactNode {
  const services = useServices();
  const [noticeStore] = useState(() => createNoticeStore(services.hostClock));
  const { startup, retryStartup } = useStartup(noticeStore.getState().showNotice);
  const [hasLoadedFonts, fontError] = useFonts(FONT_SOURCES);
  // After a font error, text renders in the system font.
  const isLoadingFonts = !hasLoadedFonts && fontError === null;
  const isStarting = isLoadingFonts || startup.status === 'loading';

  useEffect(() => {
    if (!isStarting) services.hideSplashScreen();
  }, [isStarting, services]);

  if (isLoadingFonts) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <NoticeContext value={noticeStore}>
          {startup.status === 'ready' ? (
            <RuntimeProvider runtime={startup.runtime}>
              <RootStack />
              <NoticeHost />
            </RuntimeProvider>
          ) : (
            <StartupScreen status={startup.status} onRetry={retryStartup} />
          )}
        </NoticeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
});
